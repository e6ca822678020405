import {after, before, beforeEach, describe, test} from 'node:test';
import {expect} from 'expect';
import {HOUR, MINUTE} from '../../domain/time.js';
import {
  addFamily,
  addMedicine,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

// A box's messages passed to the real server. Lid 3 holds 30 pills, 2 due at 08:00.

let server;
let rose;
let tom;
let medicine;
before(async () => void (server = await startTestServer({withMail: true})));
after(() => server.stop());
beforeEach(async () => {
  server.clock.set(MONDAY_MORNING);
  rose = await signUp(server, 'senior');
  tom = await addFamily(server, rose);
  medicine = await addMedicine(rose, {compartment: 3, pillsPerDose: 2});
  await rose.put(`${rose.home}/box`, {id: 'PB-1', firmware: '1'});
});

const at = time => Date.parse(`2027-02-01T${time}:00+01:00`);
const go = time => server.clock.set(at(time));
const notices = async person => (await person.get('/notices')).body.items;
const kinds = async person =>
  (await notices(person)).map(({kind}) => kind).sort();
const mails = person => server.mailbox.alertsTo(person.contact);
const write = (...writes) => sendWrites(rose, server.clock.now(), ...writes);

async function pass(...events) {
  const {status} = await rose.post(`${rose.home}/box/events`, {events});
  expect(status).toBe(200);
}
const opened = (time, fields) => ({
  ev: 'opened',
  c: 3,
  t: at(time) / 1000,
  ...fields,
});
const status = (batt, count = 30) => ({
  ev: 'status',
  batt,
  counts: [0, 0, count, 0, 0, 0, 0],
});

async function outcome() {
  const doses = await listOf(
    rose,
    'doses?from=2027-02-01T00:00:00Z&to=2027-02-01T22:00:00Z',
  );
  const own = doses.filter(({medicineId}) => medicineId === medicine.id);
  const {stock} = (await listOf(rose, 'medicines')).find(
    ({id}) => id === medicine.id,
  );
  const taken = own.filter(({state}) => state === 'taken');
  return {
    taken: taken.map(({scheduleId, source, amount}) =>
      scheduleId ? source : `extra ${amount}`,
    ),
    stock,
    told: await kinds(tom),
  };
}

const handle = () => write({type: 'startHandling', lids: [3], purpose: 'fill'});
const stop = () => rose.patch(`/medicines/${medicine.id}`, {active: false});
async function tapTaken() {
  const [{id}] = await listOf(rose, 'doses');
  await rose.post(`/doses/${id}/reports`, {state: 'taken'});
}

// Each row is what happens at each time, an opening's fields or something else, and the result.
const COUNTED = {
  'while pills are handled': [{'08:00': handle, '08:01': {out: 2}}, [], 30, []],
  'pills going in': [{'08:01': {out: -5}}, [], 30, []],
  'a surplus that goes back in': [
    {'08:01': {out: 5}, '08:02': {out: -3}},
    ['box'],
    28,
    ['corrected', 'tooMuch'],
  ],
  'nothing out': [{'08:01': {out: 0}}, [], 30, []],
  'the dose': [{'08:01': {out: 2}}, ['box'], 28, []],
  'fewer than the dose': [{'08:01': {out: 1}}, ['box'], 29, []],
  'more than the dose': [{'08:01': {out: 8}}, ['box'], 22, ['tooMuch']],
  'the first after Taken': [
    {'08:00': tapTaken, '08:20': {out: 2}},
    ['app'],
    28,
    [],
  ],
  'a stopped medicine': [
    {'07:10': stop, '08:01': {out: 2, due: at('08:00') / 1000}},
    ['extra 2'],
    28,
    ['tooMuch'],
  ],
  'pills at any other time': [
    {'07:10': {out: 3}},
    ['extra 3'],
    27,
    ['tooMuch'],
  ],
};
const UNCOUNTED = {
  'a repeat': [
    {'08:01': {}, '08:30': {t: at('08:01') / 1000}},
    ['box'],
    28,
    [],
  ],
  'a second look within 2 minutes': [
    {'08:01': {}, '08:03': {}},
    ['box'],
    28,
    [],
  ],
  'a second opening in the window': [
    {'08:01': {}, '08:04': {}},
    ['box'],
    28,
    ['openedAgain'],
  ],
  'an opening at any other time': [{'07:10': {}}, [], 30, []],
  'a forced lid': [{'07:10': {forced: true}}, [], 30, ['lidForced']],
};

function testRows(rows, open) {
  for (const [name, [steps, taken, stock, told]] of Object.entries(rows)) {
    test(name, async () => {
      for (const [time, step] of Object.entries(steps)) {
        go(time);
        await (typeof step === 'function' ? step() : open(opened(time, step)));
      }
      const found = await outcome();
      // A box that only the API feeds never confirms a change, which is told apart from this.
      found.told = found.told.filter(kind => kind !== 'boxBehind');
      expect(found).toEqual({taken, stock, told});
    });
  }
}

describe('with no count', () => testRows(UNCOUNTED, pass));
describe('with `out`', () => testRows(COUNTED, pass));
describe('with `out` arriving after the opening', () =>
  testRows(COUNTED, async ({out, ...opening}) => {
    await pass(opening);
    await pass({...opening, out});
  }));

test('a count that is no whole number is refused', async () => {
  for (const out of [1.5, '2', 100_000]) {
    const {status: code} = await rose.post(`${rose.home}/box/events`, {
      events: [opened('07:00', {out})],
    });
    expect(code).toBe(400);
  }
});

test('a wrong lid reaches family by e-mail after 10 minutes, with no further call', async () => {
  await addMedicine(rose, {name: 'Statin', compartment: 4, times: ['21:00']});
  go('08:05');
  await pass(opened('08:05', {c: 4}));
  expect(await kinds(tom)).toEqual([]);
  go('08:15');
  await eventually(() =>
    expect(mails(tom)).toMatchObject([
      {subject: 'Rose opened the wrong compartment'},
    ]),
  );
});

test('a lid that never closes is judged by the server after 10 minutes', async () => {
  go('08:05');
  await pass(opened('08:00'), opened('08:05', {open: true}));
  expect(await kinds(tom)).toEqual([]);
  go('08:15');
  await eventually(async () =>
    expect(await kinds(tom)).toEqual(['openedAgain']),
  );
});

test('eight pills at once reach the senior and family by e-mail', async () => {
  go('08:01');
  await pass(opened('08:01', {out: 8}), status(90, 22));
  for (const person of [rose, tom]) {
    await eventually(() =>
      expect(mails(person)).toMatchObject([
        {
          subject: 'Rose may have taken too much',
          text: expect.stringContaining('8 pills came out'),
        },
      ]),
    );
  }
});

test('missing pills reach family once', async () => {
  for (const count of [30, 22, 22, 21]) {
    server.clock.advance(MINUTE);
    await pass(status(90, count));
  }
  await eventually(() =>
    expect(mails(tom)).toMatchObject([
      {text: expect.stringContaining('holds 8 pills of Aspirin fewer')},
    ]),
  );
  expect([await notices(tom), await notices(rose)]).toMatchObject([
    [{kind: 'tooMuch', loss: {no: 3, amount: 8}}],
    [],
  ]);
});

const greet = (memory, number = 1) =>
  write({
    type: 'greetBox',
    serial: 'PB-1',
    memory,
    number,
    phoneId: `p${number}`,
  });
const setUpAgain = () =>
  write({
    type: 'confirmSlots',
    serial: 'PB-1',
    seenAt: server.clock.now(),
    held: Object.fromEntries(
      [1, 2, 3, 4, 5, 6, 7].map(no => [`plan${no}`, {rev: 0, value: 1}]),
    ),
  });

// What causes each trouble, what mends it, and words from each of its two messages.
const TROUBLES = {
  lowBattery: [
    () => pass(status(15)),
    () => pass(status(90)),
    'at 15%',
    'has been charged',
  ],
  flatBattery: [
    () => pass(status(3)),
    () => pass(status(90)),
    'every lock is open',
    'its locks hold again',
  ],
  reset: [
    () => greet('a2'),
    setUpAgain,
    'does not ring or lock',
    'has been set up again',
  ],
  noPhone: [
    () => write({type: 'unpairPhone', serial: 'PB-1', phoneId: 'p1'}),
    () => greet('a1', 2),
    'No phone is paired',
    'A phone is paired',
  ],
  silent: [
    () => server.clock.advance(24 * HOUR),
    () => pass(status(90)),
    'not been heard from for 24 hours',
    'heard from again',
  ],
};
for (const [trouble, [cause, mend, found, mended]] of Object.entries(
  TROUBLES,
)) {
  test(`${trouble} is e-mailed to both once, and once when it is mended`, async () => {
    const expected = [];
    await greet('a1');
    for (const [step, subject, words] of [
      [cause, 'Rose’s pill box needs attention', found],
      [mend, 'Good news of Rose’s pill box', mended],
    ]) {
      expected.push({subject, text: expect.stringContaining(words)});
      for (let repeat = 0; repeat < 2; repeat++) {
        server.clock.advance(MINUTE);
        await step();
        for (const person of [rose, tom]) {
          await eventually(() =>
            expect(
              mails(person).filter(mail => /pill box/.test(mail.subject)),
            ).toMatchObject(expected),
          );
        }
      }
    }
    const told = (await notices(tom)).filter(({kind}) => kind === 'boxTrouble');
    expect(told).toMatchObject([
      {trouble, isMended: true},
      {trouble, isMended: false},
    ]);
  });
}
