import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useRouteName} from '../../hooks/useRouteName';
import {useSignal} from '../../hooks/useSignal';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

const goHome = (navigation, role) =>
  navigation.navigate(
    'Tabs',
    {screen: role === 'caretaker' ? 'Home' : 'Today'},
    {pop: true},
  );

/**
 * Leads from a reminder to its dose. The banner stands in for a notification in
 * a browser, and over an unsaved form. Today shows the same by itself.
 */
export default function ReminderBanner() {
  const {t} = useWords();
  const {reminders} = useRuntime();
  const {shown} = useSignal(reminders.state);
  const {id} = useSenior();
  const {user} = useAccount();
  const navigation = useContext(NavigationContainerRefContext);
  const route = useRouteName();
  const isOnShow = one =>
    ['Tabs', 'Today', 'Home'].includes(route) &&
    /^(dose|notice)/.test(one.id) &&
    (one.seniorId ?? id) === id;
  useEffect(() => reminders.hide(isOnShow));
  const role = user?.role;
  useEffect(
    () =>
      reminders.visits.subscribe(
        () => role && navigation.isReady() && goHome(navigation, role),
      ),
    [reminders, navigation, role],
  );
  const reminder = shown.find(one => !isOnShow(one));
  if (!reminder || !user) return null;

  function open() {
    if (reminder.id !== 'test') {
      goHome(navigation, role);
      // A form with unsaved text asks first, and turning to another senior would close it.
      if (navigation.getRootState().routes.length > 1) return;
    }
    reminders.receive({action: 'open', reminder});
  }

  return (
    <Callout role="alert" tone="info" icon="bell-ring" title={reminder.title}>
      <Button
        label={t(reminder.id === 'test' ? 'common.ok' : 'reminders.show')}
        steady
        onPress={open}
      />
    </Callout>
  );
}
