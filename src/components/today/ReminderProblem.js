import {useTranslation} from 'react-i18next';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSignal} from '../../hooks/useSignal';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

export default function ReminderProblem() {
  const {t} = useTranslation();
  const {reminders} = useRuntime();
  const {problem} = useSignal(reminders.state);
  const showProblem = useShowProblem();
  return (
    problem && (
      <Callout
        tone="bad"
        icon="bell-off"
        title={t(`reminders.${problem}.title`)}
        text={t(`reminders.${problem}.text`)}>
        <Button
          label={t(`reminders.${problem}.mend`)}
          onPress={() => reminders.mend().catch(showProblem)}
        />
      </Callout>
    )
  );
}
