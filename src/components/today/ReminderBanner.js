import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useSignal} from '../../hooks/useSignal';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

/** A browser's stand-in for a notification. Today shows the same by itself. */
export default function ReminderBanner() {
  const {t} = useTranslation();
  const {reminders} = useRuntime();
  const {shown: reminder} = useSignal(reminders.state);
  const {id} = useSenior();
  const navigation = useContext(NavigationContainerRefContext);
  const route = useSyncExternalStore(
    changed => navigation.addListener('state', changed),
    () => (navigation.isReady() ? navigation.getCurrentRoute().name : 'Tabs'),
  );
  const isOnShow =
    ['Tabs', 'Today'].includes(route) && reminder?.seniorId === id;
  if (!reminder || isOnShow) return null;

  async function open() {
    await reminders.receive({action: 'open', reminder});
    if (reminder.seniorId)
      navigation.navigate('Tabs', {screen: 'Today'}, {pop: true});
  }

  return (
    <Callout role="alert" tone="info" icon="bell-ring" title={reminder.title}>
      <Button
        label={t(reminder.seniorId ? 'reminders.show' : 'common.ok')}
        onPress={open}
      />
    </Callout>
  );
}
