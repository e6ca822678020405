import {test} from 'node:test';
import {expect} from 'expect';
import {dosesBetween, stateOf} from '../../domain/doses/timeline.js';
import {DAY, HOUR, MINUTE} from '../../domain/time.js';
import {boxedFamily, createFamily} from '../support/family.js';

const errorOf = ({app, now}) => app.clock.now() - now();
const reportsOf = ({household}) =>
  Object.values(household.doses)
    .filter(({report}) => report)
    .map(({id, report}) => [id, report.at]);

/** Taps Taken on the dose that the phone shows as due. */
function takeDue(phone) {
  const now = phone.app.clock.now();
  const [{id}] = dosesBetween(phone.household, now - HOUR, now + 1);
  return phone.write('reportDose', {doseId: id, state: 'taken'});
}

async function offline(phone, work) {
  phone.api.faults.fail = 'request';
  await work();
  phone.api.faults.fail = null;
}

test('a clock that is 16 days ahead for one sync costs no history', async () => {
  const {rose, go, add, doses, clock} = await createFamily();
  await add('a');
  await go('08:05');
  await takeDue(rose);
  await rose.sync();
  rose.clockError = 16 * DAY;
  await add('b');
  await expect(rose.senior.copy.sync()).rejects.toThrow(/clock differs/);
  await rose.sync();
  expect(rose.app.clock.state.get().offset).toBe(-16 * DAY);
  rose.clockError = 0;
  await rose.sync();
  await rose.restart();
  expect(stateOf(doses()[0], clock.now())).toBe('taken');
  expect(rose.app.clock.state.get()).toEqual({offset: 0, isBehind: false});
});

for (const error of [DAY, -30 * DAY, HOUR, -10 * MINUTE]) {
  test(`a clock that is off by ${error / MINUTE} minutes gives way to the server’s, also after a restart`, async () => {
    const {rose, go, add, at} = await createFamily();
    await add('a');
    rose.clockError = error;
    await rose.sync();
    await go('08:05');
    await rose.restart();
    await takeDue(rose);
    expect(reportsOf(rose)).toEqual([['a_2027-02-01_0800', at('08:05')]]);
    expect(rose.app.clock.toPhoneTime(at('08:00', 1))).toBe(
      at('08:00', 1) + error,
    );
    expect(rose.warnings).toEqual([]);
  });

  test(`putting right an error of ${error / MINUTE} minutes needs no server`, async () => {
    const {rose, clock} = await createFamily();
    rose.clockError = error;
    await rose.sync();
    clock.advance(30_000);
    rose.clockError = 0;
    await rose.restart();
    expect(errorOf(rose)).toBe(0);
  });
}

test('a reply that was held up while the phone slept does not move its clock', async () => {
  const {rose, clock} = await createFamily();
  const askedAt = clock.now();
  clock.advance(HOUR);
  expect(rose.app.clock.hear(askedAt, askedAt)).toBe(null);
  expect(errorOf(rose)).toBe(0);
});

test('a clock that has been set back is called wrong, with no server', async () => {
  const {rose} = await createFamily();
  rose.clockError = -30 * DAY;
  await rose.restart();
  expect(rose.app.clock.state.get().isBehind).toBe(true);
});

test('Taken offline a day ahead becomes today’s dose, and tomorrow’s still rings', async () => {
  const {rose, tom, go, at, reminders} = await boxedFamily({
    a: {compartment: 1},
  });
  await go('08:05');
  rose.clockError = DAY;
  await offline(rose, () => takeDue(rose));
  expect(reportsOf(rose)[0][0]).toBe('a_2027-02-02_0800');
  for (const phone of [rose, tom]) await phone.sync();
  expect(reportsOf(tom)).toEqual([['a_2027-02-01_0800', at('08:05')]]);
  expect(reminders().map(({at: ringsAt}) => ringsAt)).toContain(at('08:00', 1));
  expect(rose.warnings).toEqual([
    expect.stringMatching(/check these.*a taken/s),
  ]);
});

for (const [name, meanwhile] of Object.entries({
  'today’s is already taken': {isTaken: true, errorAtSync: DAY},
  'the clock was put right unseen': {isTaken: false, errorAtSync: 0},
})) {
  test(`Taken a day ahead is dropped aloud if ${name}`, async () => {
    const {rose, go, add} = await createFamily();
    await add('a');
    await go('08:05');
    if (meanwhile.isTaken) await takeDue(rose);
    await rose.sync();
    const before = reportsOf(rose);
    rose.clockError = DAY;
    await offline(rose, () => takeDue(rose));
    rose.clockError = meanwhile.errorAtSync;
    await rose.sync();
    await rose.restart();
    expect(reportsOf(rose)).toEqual(before);
    expect(rose.warnings).toEqual([
      expect.stringMatching(/not saved.*a taken/s),
    ]);
  });
}

test('a medicine added 30 days behind has no doses that never were', async () => {
  const {rose, add, addTom, clock} = await createFamily();
  const tom = await addTom();
  rose.clockError = -30 * DAY;
  await offline(rose, () => add('a', {times: ['08:00', '20:00']}));
  for (const phone of [rose, tom]) await phone.sync();
  const now = clock.now();
  expect(dosesBetween(tom.household, now - 31 * DAY, now)).toEqual([]);
  expect(dosesBetween(tom.household, now, now + DAY)).toHaveLength(2);
  expect(tom.household.notices).toEqual({});
});

for (const error of [16 * DAY + 3 * HOUR, -30 * DAY - 3 * HOUR, 20 * MINUTE]) {
  test(`a box that was set ${error / MINUTE} minutes wrong gets the true time, and rings by it`, async () => {
    const {rose, box, go, near, seen, takeFromBox, doses} = await boxedFamily({
      a: {compartment: 1},
    });
    rose.clockError = error;
    await offline(rose, async () => {
      await near(false);
      await near(true);
    });
    expect(box.data.clockError).toBe(error);
    await rose.sync();
    expect(box.data.clockError).toBe(0);
    await go('07:20');
    expect(seen(1)).toBe('locked');
    await go('07:50');
    expect(seen(1)).toBe('free');
    await go('08:01');
    expect(seen(1)).toBe('free, ringing');
    await takeFromBox(1);
    expect(doses()[0].report).toMatchObject({source: 'box'});
    expect([rose.warnings, rose.logged]).toEqual([[], []]);
  });
}
