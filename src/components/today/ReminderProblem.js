import {remindsByDefault} from '../../../domain/reminders';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useSignal} from '../../hooks/useSignal';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import UnreadNotices from './UnreadNotices';

/** What the phone's settings do to reminders, with the way to mend it. */
export function SettingsProblem() {
  const {t} = useWords();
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

/** No app can see the switch, so it is told of once, when there is a medicine to ring for. */
function MuteSwitchNote() {
  const {t} = useWords();
  const {notifier} = useRuntime().reminders;
  const {id, household} = useSenior();
  const {user, reminds} = useAccount();
  const isNeeded =
    notifier.hasMuteSwitch &&
    Object.keys(household.medicines).length > 0 &&
    (reminds[id] ?? remindsByDefault(household, user?.id));
  return (
    isNeeded && (
      <UnreadNotices
        source="phone"
        notices={[{id: 'muteSwitch'}]}
        lookOf={() => ({
          title: t('reminders.muteSwitch.title'),
          body: t('reminders.muteSwitch.text'),
        })}
      />
    )
  );
}

export default function ReminderProblem() {
  return (
    <>
      <SettingsProblem />
      <MuteSwitchNote />
    </>
  );
}
