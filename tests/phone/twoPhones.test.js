import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {possibleDoubles} from '../../domain/medicines/namesakes.js';
import {planReminders} from '../../domain/reminders.js';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {createFamily} from '../support/family.js';
import {medicineWith} from '../support/medicines.js';
import {startTestServer} from '../support/server.js';

// Real phones and the real server. A phone is offline until it is told to sync.

let backend;
before(async () => {
  const server = await startTestServer();
  backend = {...server, api: createHttpApi(server.url)};
});
after(() => backend.stop());

async function twoPhones(tag) {
  const family = await createFamily({backend, tag});
  const {rose} = family;
  await family.add('a');
  const tom = await family.addTom();
  return {
    ...family,
    tom,
    edit: (phone, changes) =>
      phone.write('editMedicine', {
        medicineId: 'a',
        changes,
        version: phone.household.medicines.a.version,
      }),
    refusals: () =>
      rose.senior.copy.state.get().refusals.map(({message}) => message),
    /** Tom's writes arrive first. */
    async meet() {
      for (const phone of [tom, rose, tom]) await phone.sync();
      expect(tom.household).toEqual(rose.household);
    },
  };
}

test('Monday’s offline 3 pills lose to Wednesday’s 1, and their author is told', async () => {
  const {rose, tom, go, edit, meet, doses, refusals} = await twoPhones('stale');
  await edit(rose, {pillsPerDose: 2});
  await meet();
  await edit(rose, {pillsPerDose: 3, schedule: {times: ['08:00', '20:00']}});
  await go('06:00', 2);
  await edit(tom, {pillsPerDose: 1});
  await tom.sync();
  await go('06:00', 4);
  await meet();
  expect(
    [0, 1, 2, 3, 4].flatMap(day => doses(day)).map(({amount}) => amount),
  ).toEqual([2, 2, 1, 1, 1]);
  expect(refusals()).toEqual([
    expect.stringMatching(/by Tom.*1 pill.*You had.*3 pills/s),
  ]);
});

test('edits in a row on one phone all land, beside another’s edit of another part', async () => {
  const {rose, tom, edit, meet, doses, refusals} = await twoPhones('parts');
  for (const pillsPerDose of [2, 3]) await edit(rose, {pillsPerDose});
  await edit(tom, {instructions: 'With food'});
  await meet();
  expect([doses(), refusals()]).toMatchObject([
    [{amount: 3, instructions: 'With food'}],
    [],
  ]);
});

test('one medicine added on two offline phones is questioned, on screen and in its reminder', async () => {
  const {rose, tom, clock, meet} = await twoPhones('double');
  for (const phone of [rose, tom]) {
    await phone.write('addMedicine', {
      medicineId: phone.name,
      medicine: medicineWith({times: ['07:00']}),
    });
  }
  await meet();
  const doubts = () => [
    possibleDoubles(rose.household, clock.now()).length,
    /on the list twice/.test(planReminders([rose], clock.now())[0].body),
  ];
  expect(doubts()).toEqual([1, true]);
  await tom.write('keepBoth', {medicineIds: ['Rose', 'Tom']});
  await meet();
  expect(doubts()).toEqual([0, false]);
});

test('an offline Taken stands against a later Skip that arrives first', async () => {
  const {rose, tom, go, meet, doses} = await twoPhones('skip');
  const doseId = doses()[0].id;
  await go('08:05');
  await rose.write('reportDose', {doseId, state: 'taken'});
  await go('08:30');
  await tom.write('reportDose', {doseId, state: 'skipped'});
  await meet();
  expect([doses()[0].report.state, tom.household.medicines.a.stock]).toEqual([
    'taken',
    29,
  ]);
});

test('a dose is recorded as it was shown, though it was changed, moved or paused elsewhere', async () => {
  const {rose, tom, go, at, edit, meet, doses, refusals} =
    await twoPhones('shown');
  await edit(tom, {pillsPerDose: 2});
  await go('06:00', 1);
  await edit(tom, {schedule: {times: ['20:00']}});
  await tom.write('addPause', {
    pauseId: 'p',
    from: at('00:00', 2),
    until: at('00:00', 3),
  });
  for (const day of [0, 1, 2]) {
    await go('08:05', 2);
    const [shown] = doses(day);
    await rose.write('reportDose', {
      doseId: shown.id,
      state: 'taken',
      takenAt: shown.dueAt,
      shown,
    });
  }
  await meet();
  expect([0, 1, 2].flatMap(day => doses(day))).toMatchObject(
    Array(3).fill({time: '08:00', amount: 1, report: {state: 'taken'}}),
  );
  expect([rose.household.medicines.a.stock, refusals()]).toEqual([27, []]);
});

test('a phone that must be updated says so, and keeps its queue', async () => {
  const {rose, edit} = await twoPhones('old');
  await edit(rose, {pillsPerDose: 2});
  rose.api.faults.refuse = 'updateApp';
  await rose.sync();
  expect([
    rose.app.state.get().link,
    rose.senior.copy.state.get().waiting,
  ]).toEqual(['updateApp', 1]);
});
