import {AndroidAudioUsage, AndroidImportance} from 'expo-notifications';
import {Platform} from 'react-native';
import {DAY, MINUTE} from '../../domain/time';
import {createNotifier} from '../../src/services/reminders/notifier';
import {Reminders} from '../../src/services/reminders/reminders';
import '../../src/text';
import {createFamily} from '../support/family';
import {notifications} from './fakes/notifications';
import {resetSystem, system} from './fakes/system';

let family;
let reminders;

/** What the app does as it starts. */
async function launch(handset = family.rose) {
  notifications.closeApp();
  const {now} = family.clock;
  const notifier = createNotifier({now});
  reminders = new Reminders({phone: handset.app, notifier, now});
  await notifier.registerEndpoint();
  await notifier.onReceive(event => reminders.receive(event));
  await reminders.update({afresh: true});
}

/** Lets time pass, and returns what rang meanwhile. */
function ringsUntil(time, days) {
  family.clock.set(family.at(time, days));
  notifications.deliver();
  return notifications.rung.splice(0);
}

const minutesPastEight = rings =>
  rings.map(({at}) => (at - family.at('08:00')) / MINUTE);

beforeEach(async () => {
  resetSystem();
  family = await createFamily();
  notifications.reset(family.clock.now);
});

test('doses at one time share a reminder, which is repeated before they are missed', async () => {
  await family.add('Aspirin', {strength: '75 mg'});
  await family.add('Digoxin', {pillsPerDose: 2});
  await launch();
  const rings = ringsUntil('12:00');
  expect(minutesPastEight(rings)).toEqual([0, 20, 40]);
  expect(rings[0]).toMatchObject({
    title: 'Time for your 8:00\u00a0AM medicine',
    body: 'Aspirin 75\u00a0mg: 1 pill.\nDigoxin: 2 pills.',
  });
  const [request] = notifications.presented.values();
  expect(await notifications.behaviourInForeground(request)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

const DAYS_UNOPENED = Platform.select({android: 32, ios: 5});
const FOUR_ROUNDS = ['08:00', '12:00', '16:00', '20:00'];

test(`four rounds a day ring with their repeats for ${DAYS_UNOPENED} days unopened, and the last says to open the app`, async () => {
  await family.add('Weekly', {days: [3]});
  for (const name of ['A', 'B']) await family.add(name, {times: FOUR_ROUNDS});
  await launch();
  const rings = ringsUntil('00:00', 60);
  expect(rings.map(({at}) => at)).toEqual(
    [...Array(DAYS_UNOPENED).keys()].flatMap(day =>
      FOUR_ROUNDS.flatMap(time =>
        [0, 20, 40].map(minutes => family.at(time, day) + minutes * MINUTE),
      ),
    ),
  );
  expect(rings.filter(({body}) => /A: 1 pill.\nB: 1 pill/.test(body))).toEqual(
    rings,
  );
  expect(rings.filter(({title}) => /open the app/.test(title))).toEqual([
    rings.at(-1),
  ]);
});

test('the household hears how far the reminders reach, and when they are switched off', async () => {
  const {rose, at} = family;
  const reach = () => Object.values(rose.household.members)[0].reminders.until;
  await family.add('A', {times: FOUR_ROUNDS});
  await launch();
  const end = at('20:40', DAYS_UNOPENED - 1);
  expect(reach()).toBe(end);
  ringsUntil('06:00', 1);
  await reminders.update();
  expect(reach()).toBe(end + DAY);
  await rose.sync();
  await rose.restart();
  await launch();
  expect(rose.senior.copy.hasQueue).toBe(false);
  await rose.app.account.save({reminds: {[rose.senior.id]: false}});
  await reminders.update();
  expect(reach()).toBeNull();
});

test('doses have a sound of their own, which Android plays as an alarm', async () => {
  const {ALARM} = AndroidAudioUsage;
  // As the last release left it, with the phone's usual sound.
  notifications.channels.set('doses', {sound: 'default'});
  await family.add('A');
  const appointment = {
    title: 'Eyes',
    kind: 'check',
    remindMin: 60,
    at: family.at('08:00'),
  };
  await family.rose.write('saveAppointment', {entryId: 'a', appointment});
  await launch();
  const [visit, dose] = ringsUntil('08:00');
  if (Platform.OS === 'ios') {
    expect([visit.sound, dose.sound]).toEqual([true, 'dose.wav']);
  } else {
    expect([visit.channel, dose.channel]).toMatchObject([
      {sound: 'default', audioAttributes: {usage: ALARM}},
      {sound: 'dose.wav', audioAttributes: {usage: ALARM}},
    ]);
    expect(notifications.channels.has('doses')).toBe(false);
  }
});

test.each(
  Platform.select({
    android: [{importance: AndroidImportance.LOW}, {sound: null}],
    ios: [{}],
  }),
)('reminders set to silent are reported, and mended %j', async change => {
  await family.add('A');
  await launch();
  const {channel = {}} = ringsUntil('08:00')[0];
  const loud = {...channel};
  Object.assign(channel, change);
  notifications.allowsSound = false;
  await reminders.update({afresh: true});
  expect(reminders.state.get().problem).toBe('silent');
  system.onOpen = () => {
    Object.assign(channel, loud);
    notifications.allowsSound = true;
  };
  await reminders.mend();
  expect([system.opened, reminders.state.get().problem]).toEqual([
    Platform.select({
      android: ['android.settings.CHANNEL_NOTIFICATION_SETTINGS'],
      ios: ['app settings'],
    }),
    null,
  ]);
});

test('appointments ring at their offset, within what the phone holds', async () => {
  await family.add('A', {times: ['08:00', '12:00', '16:00', '20:00']});
  for (let day = 0; day < 6; day++) {
    const appointment = {
      title: 'Eyes',
      kind: 'check',
      remindMin: 180,
      at: family.at('14:00', day),
    };
    await family.rose.write('saveAppointment', {
      entryId: `a${day}`,
      appointment,
    });
  }
  await launch();
  expect(notifications.pending.size).toBe(
    Platform.select({android: 388, ios: 64}),
  );
  await family.rose.write('deleteAppointment', {entryId: 'a0'});
  await reminders.update();
  const rings = ringsUntil('23:00', 1).filter(({body}) => body === 'Eyes');
  expect(rings).toMatchObject([
    {at: family.at('11:00', 1), title: 'Appointment today at 2:00\u00a0PM'},
  ]);
});

test('an appointment that the phone hears of after its offset rings at once, and once', async () => {
  const tom = await family.addTom();
  await launch();
  const times = {Eyes: '14:00', Feet: '11:30'};
  for (const [title, time] of Object.entries(times)) {
    const appointment = {
      title,
      kind: 'check',
      remindMin: 180,
      at: family.at(time),
    };
    await tom.write('saveAppointment', {entryId: title, appointment});
  }
  await tom.sync();
  ringsUntil('12:00');
  await family.rose.sync();
  await reminders.update();
  await family.rose.restart();
  await launch();
  expect(ringsUntil('23:00')).toMatchObject([
    {at: family.at('12:00'), body: 'Eyes'},
  ]);
});

test('an appointment that rang on time does not ring again when the app opens', async () => {
  const appointment = {
    title: 'Eyes',
    kind: 'check',
    remindMin: 180,
    at: family.at('14:00'),
  };
  await family.rose.write('saveAppointment', {entryId: 'a', appointment});
  await launch();
  expect(ringsUntil('12:00')).toHaveLength(1);
  await family.rose.restart();
  await launch();
  expect(ringsUntil('23:00')).toEqual([]);
});

test('a moved or deleted appointment takes its reminder away, and a moved one rings anew', async () => {
  async function saveAt(time, remindMin) {
    const appointment = {
      title: 'Eyes',
      kind: 'check',
      remindMin,
      at: family.at(time),
    };
    await family.rose.write('saveAppointment', {entryId: 'a', appointment});
    await reminders.update();
    notifications.deliver();
  }
  const onShow = () =>
    [...notifications.presented.values()].map(({content}) => content.title);
  await launch();
  ringsUntil('07:00');
  await saveAt('09:30', 180);
  await saveAt('07:30', 60);
  expect(onShow()).toEqual(['Appointment today at 7:30\u00a0AM']);
  await family.rose.write('deleteAppointment', {entryId: 'a'});
  await reminders.update();
  expect(onShow()).toEqual([]);
});

test('Snooze and Taken work from the reminder', async () => {
  await family.add('A');
  await launch();
  ringsUntil('08:02');
  await notifications.press('Snooze 10 min');
  await reminders.update();
  expect(minutesPastEight(ringsUntil('08:15'))).toEqual([12]);
  await notifications.press('Taken');
  await reminders.update();
  expect([
    family.rose.household.medicines.A.stock,
    notifications.presented.size,
    ringsUntil('23:00'),
  ]).toEqual([29, 0, []]);
});

test('an answer that launched the app is acted on once', async () => {
  await family.add('A');
  await launch();
  ringsUntil('08:02');
  notifications.closeApp();
  await notifications.press('Snooze 10 min');
  await launch();
  await launch();
  expect(family.doses()[0].snoozes).toBe(1);
});

test('Taken on yesterday’s reminder records nothing', async () => {
  await family.add('A');
  await launch();
  ringsUntil('08:00');
  const [old] = notifications.presented.values();
  ringsUntil('08:05', 1);
  await notifications.press('Taken', old);
  expect(family.rose.household.medicines.A.stock).toBe(30);
});

test('reminders are withdrawn when the box or another phone records the dose', async () => {
  await family.add('A', {compartment: 1});
  await family.rose.pair();
  const tom = await family.addTom();
  await launch();
  expect(ringsUntil('08:01')[0].body).toMatch(
    /compartment 1. If it was already opened, do not take more/,
  );
  await family.takeFromBox(1);
  await reminders.update();
  expect([notifications.presented.size, ringsUntil('07:50', 1)]).toEqual([
    0,
    [],
  ]);

  await tom.write('reportDose', {
    doseId: family.doses(1)[0].id,
    state: 'taken',
  });
  for (const handset of [tom, family.rose]) await handset.sync();
  await reminders.update();
  // The box went unheard for that day, and only the end of that is still news.
  expect(ringsUntil('23:00', 1).map(({title}) => title)).toEqual([
    'Good news of Rose’s pill box',
  ]);
});

test('Reboot or force-stop: due 08:00, restarted at 08:05, it alerts again once', async () => {
  await family.add('A');
  await launch();
  ringsUntil('08:05');
  notifications.reboot();
  await family.rose.restart();
  await launch();
  await reminders.update({afresh: true});
  // Its reminder is swiped away, and the app starts once more.
  notifications.presented.clear();
  await family.rose.restart();
  await launch();
  expect(minutesPastEight(ringsUntil('08:19'))).toEqual([5]);
});

test('a phone that stays locked through a dose after a reboot rings for it, and goes on', async () => {
  await family.add('A');
  await launch();
  family.clock.set(family.at('08:45'));
  notifications.reboot();
  await family.rose.restart();
  await launch();
  expect(minutesPastEight(ringsUntil('23:00'))).toEqual([45]);
  notifications.closeApp();
  expect(ringsUntil('23:00', 3)).toHaveLength(9);
});

test.each([
  ['is still on show', () => {}],
  ['was tapped', () => notifications.tap()],
])('a restart does not ring a dose whose reminder %s', async (_, act) => {
  await family.add('A');
  await launch();
  ringsUntil('08:05');
  await act();
  await family.rose.restart();
  await launch();
  expect(minutesPastEight(ringsUntil('08:21'))).toEqual([20]);
});

test('with a full store, a stopped medicine falls silent and nothing rings twice', async () => {
  const {rose} = family;
  await family.add('A');
  await family.add('B', {times: ['08:10']});
  const tom = await family.addTom();
  await launch();
  await tom.write('editMedicine', {medicineId: 'B', changes: {active: false}});
  await tom.sync();
  await rose.sync();
  family.clock.set(family.at('08:05'));
  notifications.reboot();
  await rose.restart();
  rose.storage.capacity = 0;
  await launch();
  await reminders.update({afresh: true});
  expect(minutesPastEight(ringsUntil('08:19'))).toEqual([5]);
});

test('a damaged copy leaves its reminders standing until it is fetched again', async () => {
  const {rose} = family;
  await family.add('A');
  await rose.sync();
  await launch();
  const key = `v2/senior/${rose.senior.id}/copy`;
  rose.storage.rows.set(key, rose.storage.rows.get(key).slice(0, 99));
  await rose.restart();
  await launch();
  expect(rose.household.profile).toBeNull();
  expect(minutesPastEight(ringsUntil('23:00'))).toEqual([0, 20, 40]);
});

test('reminders are set by the phone’s own clock when that is wrong', async () => {
  await family.add('A');
  const {now} = family.clock;
  const notifier = createNotifier({now, toPhoneTime: at => at + DAY});
  await new Reminders({phone: family.rose.app, notifier, now}).update();
  const [first] = notifications.pending.values();
  expect([first.at, first.content.data.at]).toEqual([
    family.at('08:00', 1),
    family.at('08:00'),
  ]);
});

test('a dose that the phone hears of after its time rings at once', async () => {
  const tom = await family.addTom();
  await launch();
  const medicine = {name: 'A', stock: 9, schedule: {times: ['8']}};
  await tom.write('addMedicine', {medicineId: 'a', medicine});
  await tom.sync();
  ringsUntil('08:07');
  await family.rose.sync();
  await reminders.update();
  expect(minutesPastEight(ringsUntil('08:19'))).toEqual([7]);
});

test('family is told of a missed dose once, and is not rung for the doses', async () => {
  await family.add('A');
  const tom = await family.addTom();
  await launch(tom);
  expect(ringsUntil('09:00')).toEqual([]);
  await tom.sync();
  await reminders.update();
  await tom.restart();
  await launch(tom);
  expect(ringsUntil('10:00')).toMatchObject([
    {title: 'Rose may have missed a dose'},
  ]);
});

test('a reminder turns to its senior, but not while that would close an unsaved form', async () => {
  await family.add('A');
  const {app, senior} = family.rose;
  await app.addSenior({name: 'Albert', timezone: 'Europe/Berlin'});
  const chosenId = () => app.account.state.get().chosenId;
  const albert = chosenId();
  await launch();
  ringsUntil('08:02');
  reminders.unsavedForms.add('a form');
  await notifications.press('Snooze 10 min');
  expect([chosenId(), family.doses()[0].snoozes]).toEqual([albert, 1]);
  reminders.unsavedForms.clear();
  await notifications.press('Taken');
  expect(chosenId()).toBe(senior.id);
});

test('signing out clears every reminder', async () => {
  await family.add('A');
  await launch();
  ringsUntil('08:00');
  await family.rose.app.signOut();
  await reminders.update();
  expect([notifications.pending.size, notifications.presented.size]).toEqual([
    0, 0,
  ]);
});

test('a denied permission is reported, and mended in the phone’s settings', async () => {
  notifications.isWilling = false;
  await launch();
  expect(reminders.state.get().problem).toBe('denied');
  system.onOpen = () => (notifications.permission = {granted: true});
  await reminders.mend();
  expect([system.opened, reminders.state.get().problem]).toEqual([
    ['app settings'],
    null,
  ]);
});

test('exact alarms being off is a problem on Android alone', async () => {
  system.hasExactAlarms = false;
  await launch();
  expect(reminders.state.get().problem).toBe(
    Platform.select({android: 'inexact', ios: null}),
  );
});
