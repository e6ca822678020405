import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import ReminderProblem from '../../src/components/today/ReminderProblem';
import {RuntimeProvider} from '../../src/context/RuntimeProvider';
import {SeniorProvider} from '../../src/context/SeniorProvider';
import {createNotifier} from '../../src/services/reminders/notifier';
import {Reminders} from '../../src/services/reminders/reminders';
import {createFamily} from '../support/family';
import {Providers, tap} from './screens';

test('only an iPhone is warned, once, that silent mode silences reminders', async () => {
  const family = await createFamily();
  await family.add('A');
  const parts = {phone: family.rose.app, now: family.clock.now};
  const reminders = new Reminders({...parts, notifier: createNotifier(parts)});
  jest.useFakeTimers();
  render(
    <RuntimeProvider value={{...parts, reminders}}>
      <SeniorProvider>
        <ReminderProblem />
      </SeniorProvider>
    </RuntimeProvider>,
    {wrapper: Providers},
  );
  const warnings = () => screen.queryAllByText(/In silent mode/);
  expect(warnings()).toHaveLength(Platform.select({ios: 1, android: 0}));
  if (Platform.OS === 'ios') await tap('OK');
  expect(warnings()).toHaveLength(0);
});
