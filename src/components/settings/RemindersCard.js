import {useState} from 'react';
import {remindsByDefault} from '../../../domain/reminders';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useSignal} from '../../hooks/useSignal';
import {SettingsProblem} from '../today/ReminderProblem';
import Button from '../ui/Button';
import Card from '../ui/Card';
import SwitchRow from '../ui/SwitchRow';
import Text from '../ui/Text';

function RingSwitch({copy}) {
  const {t} = useWords();
  const {user, reminds, remember} = useAccount();
  const {household} = useSignal(copy.state);
  if (!household.profile) return null;
  const {id, name} = household.profile;
  return (
    <SwitchRow
      icon="bell"
      title={t('settings.reminds', {name})}
      value={reminds[id] ?? remindsByDefault(household, user?.id)}
      onChange={on => remember({reminds: {...reminds, [id]: on}})}
    />
  );
}

export default function RemindersCard() {
  const {t} = useWords();
  const {reminders, choosePreferences} = useRuntime();
  const {user, seniors} = useAccount();
  const showProblem = useShowProblem();
  const [isTesting, setTesting] = useState(false);
  return (
    <Card title={t('settings.notifications')}>
      <SettingsProblem />
      {reminders.notifier.hasMuteSwitch && (
        <Text muted>{t('reminders.muteSwitch.text')}</Text>
      )}
      {seniors.map(({id, copy}) => (
        <RingSwitch key={id} copy={copy} />
      ))}
      <SwitchRow
        icon="email"
        title={t(user?.email ? 'settings.byEmail' : 'settings.byText')}
        value={Boolean(user?.alertsByMessage)}
        onChange={alertsByMessage => choosePreferences({alertsByMessage})}
      />
      <Button
        tone="info"
        icon="bell-ring"
        label={t('settings.test')}
        onPress={() =>
          reminders.sendTest().then(() => setTesting(true), showProblem)
        }
      />
      {isTesting && <Text role="status">{t('settings.testSent')}</Text>}
    </Card>
  );
}
