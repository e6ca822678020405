import {useTranslation} from 'react-i18next';
import {timeText} from '../../../domain/wording/clock';
import {useShowProblem} from '../../context/ProblemProvider';
import {useSenior} from '../../context/SeniorProvider';
import Button from '../ui/Button';
import Card from '../ui/Card';

export default function RefillDoseQuestion({dose, onAnswered}) {
  const {t} = useTranslation();
  const {copy, household, zone} = useSenior();
  const showProblem = useShowProblem();
  const {name} = dose;

  async function answer(reply) {
    const asking = Object.values(household.openings).filter(
      opening => opening.doseId === dose.id && !opening.answer,
    );
    for (const {id} of asking)
      await copy.write('answerOpening', {
        openingId: id,
        doseId: dose.id,
        answer: reply,
      });
    if (reply === 'yes')
      await copy.write('reportDose', {doseId: dose.id, state: 'taken'});
    await onAnswered();
  }

  return (
    <Card
      title={t('opening.refill.title', {
        name,
        due: timeText(dose.dueAt, zone),
      })}>
      {['yes', 'no'].map(reply => (
        <Button
          key={reply}
          tone="info"
          label={t(`opening.answer.${reply}`)}
          steady
          onPress={() => answer(reply).catch(showProblem)}
        />
      ))}
    </Card>
  );
}
