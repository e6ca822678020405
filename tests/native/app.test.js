import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';
import {AppState, Platform} from 'react-native';
import {Hardware} from '../../src/services/practiceBox/hardware';
import {Room} from '../../src/services/practiceBox/room';
import '../../src/text';
import {blePlx} from './fakes/blePlx';
import {notifications} from './fakes/notifications';
import {system} from './fakes/system';

jest.mock('../../src/services/api/httpApi', () => {
  const {
    createMemoryServer,
    createStandInApi,
  } = require('../support/memoryApi');
  return {
    createHttpApi: () => ({
      ...createStandInApi(createMemoryServer({now: () => Date.now()})),
      // A new account has nothing from before what the phone keeps.
      allDoses: async () => ({items: []}),
    }),
  };
});

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({uri: 'file:///page.pdf'})),
}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn(async () => {})}));

const pass = length => act(() => jest.advanceTimersByTimeAsync(length));

async function tap(name) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
  await pass(300);
}

async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass(300);
}

test('the main job runs on the phone’s own modules, from sign-in to an opening', async () => {
  jest.useFakeTimers({now: Date.parse('2027-02-01T06:55:00Z')});
  AppState.currentState = 'active';
  notifications.reset(() => Date.now());
  const box = new Hardware({now: () => Date.now(), random: Math.random});
  const room = new Room(box);
  blePlx.attach(room);
  const App = require('../../App').default;
  render(<App />);

  await type('E-mail or phone number', 'rose@example.com');
  await tap('Send me a code');
  await type('6-digit code', '123456');
  await tap('I take medicines');
  await type('Your name', 'Rose');
  await tap('Start');
  expect([...system.keychain.keys()]).toEqual(['token']);

  await pass(300);
  await tap('Add schedule');
  await type('Name', 'Aspirin');
  await type('Time', '8');
  await type('In stock', '28');
  await tap('Set a first or last day');
  await tap('Choose on a calendar');
  fireEvent(
    screen.getByTestId('date-picker'),
    'valueChange',
    {},
    new Date(2027, 1, 20),
  );
  await screen.findByText('Saturday, February 20, 2027');
  await tap('3');
  await tap('Save medicine');

  await tap('Pill box');
  await tap(box.data.serial);
  await type('Box code', box.data.code);
  await screen.findByText(/^Connected/);
  expect([blePlx.isScanning, Boolean(system.service)]).toEqual([
    false,
    Platform.OS === 'android',
  ]);

  await pass(5 * 60_000);
  notifications.deliver();
  expect([box.isRinging(3), notifications.presented.size]).toEqual([true, 1]);

  // A tap on the reminder leads from the box's screen to the dose.
  expect(screen.queryByTestId('doses-now')).toBeNull();
  await act(() => notifications.tap());
  await pass(300);
  expect(screen.getByTestId('doses-now')).toBeVisible();
  expect(screen.queryByText('Back')).toBeNull();
  expect(system.serviceStarts).toBe(Platform.OS === 'android' ? 1 : 0);
  await pass(20 * 60_000);
  notifications.deliver();
  expect(notifications.presented.size).toBe(1);

  // Away and back: the link must come up again by itself.
  await act(async () => room.state.update({isNear: false}));
  box.openLid(3);
  box.movePills(3, -1);
  box.closeLid(3);
  await pass(60_000);
  await act(async () => room.state.update({isNear: true}));
  await pass(35_000);
  await screen.findByText('All done for now');
  await waitFor(() => expect(notifications.presented.size).toBe(0));

  await tap('History');
  await tap('Share with the doctor');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///page.pdf',
      expect.objectContaining({mimeType: 'application/pdf'}),
    ),
  );
  expect(printToFileAsync.mock.calls[0][0].html).toContain('Aspirin');

  const [backgroundCheck] = system.tasks.values();
  expect(await act(backgroundCheck)).toBe(1);
});
