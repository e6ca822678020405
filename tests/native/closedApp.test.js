import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {MINUTE} from '../../domain/time';
import {createHttpApi} from '../../src/services/api/httpApi';
import {createRuntime} from '../../src/services/runtime';
import '../../src/text';
import {createFamily} from '../support/family';
import {calendar} from './fakes/calendar';
import {notifications} from './fakes/notifications';
import {resetSystem, system} from './fakes/system';

// The app as the phone starts it, with no screen: its real runtime, over the
// libraries' own JavaScript.

jest.mock('../../src/services/api/httpApi');

let family;
let tom;
let app;
let lifeEnds = () => {};

const pass = length => jest.advanceTimersByTimeAsync(length);

async function launch() {
  let isOver = false;
  lifeEnds = () => (isOver = true);
  const {api} = family.rose;
  const whileAlive = name => [
    name,
    (...parts) => (isOver ? new Promise(() => {}) : api[name](...parts)),
  ];
  createHttpApi.mockReturnValue(
    Object.fromEntries(Object.keys(api).map(whileAlive)),
  );
  app = createRuntime();
  await app.started;
  await pass(1000);
  expect(app.device.get().failure).toBeNull();
}

function close() {
  lifeEnds();
  jest.clearAllTimers();
  notifications.closeApp();
}

function ringsUntil(time, days) {
  jest.setSystemTime(family.at(time, days));
  family.clock.set(Date.now());
  notifications.deliver();
  return notifications.rung.splice(0);
}

/** Rose has signed in, has a medicine at 08:00, and has closed the app. */
beforeEach(async () => {
  resetSystem();
  await AsyncStorage.clear();
  family = await createFamily();
  await family.add('A', {times: ['08:00']});
  await family.rose.sync();
  tom = await family.addTom();
  family.rose.kill();
  jest.useFakeTimers({now: family.clock.now()});
  AppState.currentState = 'active';
  notifications.reset(() => Date.now());
  await launch();
  const contact = 'senior@example.com';
  await app.api.requestCode({contact});
  await app.signIn({contact, code: '123456'});
  await pass(1000);
  close();
});

afterEach(() => {
  close();
  jest.useRealTimers();
});

const doseThatTomSees = async () => {
  await tom.sync();
  return Object.values(tom.household.doses)[0];
};

test('Taken on a reminder starts the app, which records the dose once and tells the server', async () => {
  ringsUntil('08:02');
  await notifications.press('Taken');
  await launch();
  close();
  await launch();
  expect((await doseThatTomSees()).report).toMatchObject({state: 'taken'});
  expect([
    tom.household.medicines.A.stock,
    notifications.presented.size,
    ringsUntil('23:00'),
  ]).toEqual([29, 0, []]);
});

test('Snooze on a reminder starts the app, and it rings in ten minutes with the app closed again', async () => {
  ringsUntil('08:02');
  await notifications.press('Snooze 10 min');
  await launch();
  close();
  expect(notifications.presented.size).toBe(0);
  const minutes = ringsUntil('08:19').map(({at}) =>
    Math.round((at - family.at('08:00')) / MINUTE),
  );
  expect([minutes, (await doseThatTomSees()).snoozes]).toEqual([[12], 1]);
});

test('with no network, the background check plans more reminders', async () => {
  const last = () =>
    Math.max(...[...notifications.pending.values()].map(({at}) => at));
  const before = last();
  family.rose.api.faults.fail = 'request';
  AppState.currentState = 'background';
  await launch();
  ringsUntil('06:00', 2);
  const [check] = system.tasks.values();
  await check();
  expect([app.phone.state.get().link, last() - before]).toEqual([
    'offline',
    2 * 24 * 60 * MINUTE,
  ]);
});

test('the calendar follows an edit and a deletion that family makes', async () => {
  const starts = () =>
    [...calendar.events.values()].map(({startDate}) => Date.parse(startDate));
  async function tomWrites(type, fields) {
    await tom.write(type, {entryId: 'eyes', ...fields});
    await tom.sync();
    await app.phone.refresh();
    await pass(1000);
  }
  await launch();
  const at = family.at('10:00', 1);
  await tomWrites('saveAppointment', {
    appointment: {title: 'Eyes', kind: 'check', remindMin: 60, at},
  });
  const [senior] = app.phone.seniors;
  await app.calendar.add(senior, senior.copy.household.appointments.eyes);
  await tomWrites('editAppointment', {changes: {at: family.at('11:00', 1)}});
  expect(starts()).toEqual([family.at('11:00', 1)]);
  await tomWrites('deleteAppointment');
  expect(starts()).toEqual([]);
});
