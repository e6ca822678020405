import {test} from 'node:test';
import {expect} from 'expect';
import {put, withChanges} from '../../domain/household.js';
import {
  DAILY_LIMITS,
  LIMITS,
  MOST_NOTICES,
  MOST_OPENINGS,
} from '../../domain/limits.js';
import {review} from '../../domain/review.js';
import {DAY, HOUR, SECOND, toSeconds} from '../../domain/time.js';
import {Home} from '../support/home.js';
import {medicineWith} from '../support/medicines.js';

const TWELVE_TIMES = Array.from({length: 12}, (_, hour) => `${hour + 7}`);

const add = (home, medicineId, fields = {}) =>
  home.write('addMedicine', {medicineId, medicine: medicineWith(fields)});
const edit = (home, medicineId, changes) =>
  home.write('editMedicine', {medicineId, changes});

/** Repeats a write until it is refused. */
function fill(write) {
  for (let count = 0; count < 5000; count++) {
    try {
      write(count);
    } catch ({code, message}) {
      expect(code).toBe('tooMany');
      return {count, message};
    }
  }
  throw new Error('It was never refused');
}

const refusedAfter = (count, text) => ({
  count,
  message: expect.stringContaining(text),
});

test('current medicines have a limit, which starting one again cannot pass', () => {
  const home = new Home();
  expect(fill(n => add(home, `m${n}`))).toEqual(
    refusedAfter(40, 'At most 40 medicines'),
  );
  edit(home, 'm0', {active: false});
  add(home, 'another');
  expect(() => edit(home, 'm0', {active: true})).toThrow('At most 40');
  expect(fill(n => add(home, `s${n}`, {active: false}))).toEqual(
    refusedAfter(LIMITS.medicines - 41, 'with the stopped ones'),
  );
});

test('doses a day have a limit, for a planned change too', () => {
  const home = new Home();
  add(home, 'once');
  expect(fill(n => add(home, `m${n}`, {times: TWELVE_TIMES}))).toEqual(
    refusedAfter(4, 'at most 60 doses a day'),
  );
  add(home, 'twice', {times: ['8', '20']});
  expect(() =>
    home.write('editMedicine', {
      medicineId: 'once',
      changes: {schedule: {times: TWELVE_TIMES}},
      startsOn: '2027-03-01',
    }),
  ).toThrow('at most 60 doses a day');
});

test('changes of zone count as changes, and when those are full a medicine is still taken and stopped', () => {
  const home = new Home();
  for (let n = 0; n < 40; n++) add(home, `m${n}`);
  const {count, message} = fill(n => {
    home.now += SECOND;
    const timezone = n % 2 ? 'Europe/Berlin' : 'Europe/Paris';
    home.write('editProfile', {changes: {timezone}});
  });
  expect(message).toContain('is full, at 600 KB');
  expect(count * 40).toBeGreaterThan(1500);
  expect(count * 40).toBeLessThan(2000);
  home.go('08:00').take();
  edit(home, 'm1', {active: false});
  expect(home.household.medicines.m0.recordedDoses).toBe(1);
});

test('a household that was stored past the limits can do all but grow', () => {
  const home = new Home();
  add(home, 'm', {times: TWELVE_TIMES});
  const {m} = home.household.medicines;
  for (let n = 0; n < 50; n++) {
    const copy = {...m, id: `m${n}`, prescriptions: [...m.prescriptions]};
    home.household = put(home.household, 'medicines', copy);
  }
  home.go('20:00').notices();
  home.take();
  edit(home, 'm1', {strength: '5 mg'});
  edit(home, 'm2', {schedule: {times: ['8']}});
  home.write('takeExtraDose', {medicineId: 'm3'});
  expect(() => add(home, 'more')).toThrow('At most 40');
  expect(() => edit(home, 'm2', {schedule: {times: ['8', '9']}})).toThrow(
    'doses a day',
  );
});

const GROWING = {
  'milestones in two years': [
    LIMITS.milestones,
    (n, now) => [
      'saveMilestone',
      {entryId: `s${n}`, milestone: {title: 'Walked', at: now - n * DAY}},
    ],
  ],
  'coming appointments': [
    LIMITS.appointments,
    (n, now) => [
      'saveAppointment',
      {
        entryId: `a${n}`,
        appointment: {
          title: 'Eyes',
          kind: 'check',
          remindMin: 0,
          at: now + n * DAY,
        },
      },
    ],
  ],
  'outings at once': [
    LIMITS.outings,
    (n, now) => [
      'takeAlong',
      {
        outingId: `o${n}`,
        until: now + HOUR,
        items: [{medicineId: 'gone', from: now, amount: 1}],
      },
    ],
  ],
  'extra doses in one day': [
    DAILY_LIMITS.doses,
    () => ['takeExtraDose', {medicineId: 'm'}],
  ],
  'refills and counts in one day': [
    DAILY_LIMITS.moves,
    () => ['moveStock', {medicineId: 'm', kind: 'refill', amount: 1}],
  ],
  'pauses that end on one day': [
    DAILY_LIMITS.pauses,
    (n, now) => [
      'addPause',
      {pauseId: `p${n}`, from: now - 2 * HOUR, until: now - HOUR},
    ],
  ],
};

for (const [things, [most, writeAt]] of Object.entries(GROWING)) {
  test(`${things} stop at ${most}, and a due dose is still recorded`, () => {
    const home = new Home();
    add(home, 'm');
    home.write('pairBox', {serial: 'B1', firmware: '1'});
    expect(fill(n => home.write(...writeAt(n, home.now)))).toEqual(
      refusedAfter(most, `${most} ${things}`),
    );
    home.go('08:00').take({id: 'm_2027-02-01_0800'});
    expect(home.household.doses['m_2027-02-01_0800'].report.state).toBe(
      'taken',
    );
  });
}

test('readings stop at 2,000 in 90 days, and one can still be corrected', () => {
  const home = new Home();
  const save = (entryId, value1) =>
    home.write('saveReading', {
      entryId,
      reading: {type: 'pulse', value1, at: home.now},
    });
  save('r', 70);
  const copies = Array.from({length: LIMITS.readings - 1}, (_, n) => {
    const data = {...home.household.readings.r, id: `r${n}`};
    return {kind: 'readings', id: data.id, data};
  });
  home.household = withChanges(home.household, copies);
  expect(() => save('more', 70)).toThrow('2000 readings in 90 days');
  save('r', 71);
  home.now += 91 * DAY;
  save('more', 70);
});

test('what a box confirms cannot grow without end', () => {
  const home = new Home();
  home.write('pairBox', {serial: 'B1', firmware: '1'});
  const slot = n => [`dose1@${toSeconds(home.now) + n}`, {rev: 1, value: 1}];
  const confirm = count =>
    home.write('confirmSlots', {
      serial: 'B1',
      seenAt: home.now,
      held: Object.fromEntries(
        Array.from({length: 50}, (_, n) => slot(count * 50 + n)),
      ),
    });
  expect(fill(confirm)).toEqual(refusedAfter(20, '1000 settings'));
});

test('a lid that rattles all morning is never refused, and its next dose is recorded', () => {
  const home = new Home();
  add(home, 'm', {times: ['20'], compartment: 1, stock: 2000});
  home.write('pairBox', {serial: 'B1', firmware: '1', counts: true});
  for (let hour = 7; hour < 12; hour++) {
    const t = toSeconds(home.go(`${hour}:00`.padStart(5, '0')).now);
    const events = Array.from({length: 80}, (_, n) => ({
      ev: 'opened',
      c: 1,
      t: t - 30 * n,
      out: 1,
    }));
    home.write('hearBoxEvents', {events});
  }
  expect(home.go('20:00').open(1, {out: 1}).verdict).toBe('dose');
  const {openings, doses, medicines} = home.household;
  expect([openings, doses].map(all => Object.keys(all).length)).toEqual([
    MOST_OPENINGS,
    MOST_OPENINGS + 1,
  ]);
  expect(medicines.m.stock).toBe(2000 - 401);
});

test('of a day’s notices, the latest are kept', () => {
  const home = new Home();
  add(home, 'm');
  home.go('09:30');
  for (let round = 0; round < MOST_NOTICES / 2 + 5; round++) {
    for (const step of ['skip', 'undo']) {
      home.now += SECOND;
      home[step]();
      home.notices();
    }
  }
  const times = home.notices().map(({at}) => at);
  expect([times.length, Math.max(...times)]).toEqual([MOST_NOTICES, home.now]);
});

test('an old write makes a review look back only 15 days, and a long silence all the way', () => {
  const home = new Home();
  add(home, 'm');
  const since = home.now;
  const told = dueAt => {
    const now = since + 300 * DAY;
    const {household} = review(home.household, {now, since, dueAt});
    return Object.values(household.notices)[0].doses.length;
  };
  expect([told(), told(since)]).toEqual([15, 300]);
});
