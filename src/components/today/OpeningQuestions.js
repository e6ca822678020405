import {useTranslation} from 'react-i18next';
import {openQuestions} from '../../../domain/box/openings';
import {lookUpDose} from '../../../domain/doses/timeline';
import {useSenior} from '../../context/SeniorProvider';
import {useWrite} from '../../hooks/useWrite';
import {questionText} from '../../utils/openingText';
import Button, {ButtonRow} from '../ui/Button';
import Callout from '../ui/Callout';

export default function OpeningQuestions() {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const write = useWrite();
  return openQuestions(household, now).map(opening => {
    const dose = opening.doseId && lookUpDose(household, opening.doseId);
    const isWarning = opening.verdict === 'again';
    return (
      <Callout
        key={opening.id}
        tone={isWarning ? 'bad' : 'warn'}
        {...questionText(household, opening, dose, now)}>
        <ButtonRow>
          {(isWarning ? ['seen'] : ['yes', 'no']).map(answer => (
            <Button
              key={answer}
              grow
              tone="plain"
              label={t(`opening.answer.${answer}`)}
              steady
              onPress={() =>
                write('answerOpening', {
                  openingId: opening.id,
                  doseId: opening.doseId,
                  answer,
                })
              }
            />
          ))}
        </ButtonRow>
      </Callout>
    );
  });
}
