import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {DAY, MINUTE} from '../../domain/time.js';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {sealedRecords} from '../../src/services/sync/seals.js';
import {backUp} from '../support/backup.js';
import {eventually} from '../support/eventually.js';
import {boxedFamily} from '../support/family.js';
import {medicineWith} from '../support/medicines.js';
import {startTestServer} from '../support/server.js';
import {shapeFaults} from '../support/shapes.js';

let backend;
let families = 0;
before(async () => {
  const server = await startTestServer();
  backend = {...server, api: createHttpApi(server.url)};
});
after(() => backend.stop());

/** Rose's box holds `a` and `b`, due at 08:00, when the backup is made at 06:00. */
async function backedUp() {
  const family = await boxedFamily(
    {a: {compartment: 1, stock: 30}, b: {compartment: 2}},
    // Before this process began, so that the server counts as restarted.
    {backend, tag: ++families, date: '2024-02-05'},
  );
  await family.tom.sync();
  const restoreRows = await backUp(backend);
  async function restore() {
    await restoreRows();
    family.clock.advance(MINUTE);
  }
  return {...family, restore};
}

async function sync(...phones) {
  for (const phone of phones) await phone.sync();
}

async function signInAgain(phone) {
  await expect(phone.sync()).rejects.toThrow(/sign in again/);
  const {email: contact} = phone.app.account.user;
  await phone.api.requestCode({contact});
  await phone.app.signIn({contact, code: backend.codeFor(contact)});
  await phone.sync();
}

const stop = (phone, medicineId) =>
  phone.write('editMedicine', {medicineId, changes: {active: false}});
const refill = (phone, amount) =>
  phone.write('moveStock', {medicineId: 'a', kind: 'refill', amount});
const linesOf = phone =>
  phone.warnings.flatMap(text => text.split('\n• ').slice(1));
const namesIn = ({household}) =>
  Object.values(household.members)
    .map(({displayName}) => displayName)
    .sort();

test('one phone puts back everyone’s doses, stops, new medicines and removals', async () => {
  const {rose, tom, go, add, takeFromBox, restore, seen} = await backedUp();
  await stop(tom, 'b');
  await tom.sync();
  await go('08:05');
  await takeFromBox(1);
  await add('c', {times: ['20:00']});
  await rose.write('removeMember', {userId: tom.app.account.user.id});
  await rose.sync();
  const {medicines, doses, members} = rose.household;
  await restore();

  await rose.write('reportDose', {
    doseId: 'c_2024-02-05_2000',
    state: 'skipped',
  });
  await rose.sync();
  await rose.restart();
  expect(rose.household).toMatchObject({
    medicines: {a: medicines.a, b: medicines.b},
    doses: {...doses, 'c_2024-02-05_2000': {report: {state: 'skipped'}}},
  });
  expect(rose.household.members).toEqual(members);
  expect([seen(1), seen(2)]).toEqual(['locked', 'locked']);
  expect(rose.warnings).toEqual([expect.stringMatching(/restored.*are back/s)]);
  await tom.sync();
  expect(tom.app.seniors).toEqual([]);

  // An operator may well restore the same backup again.
  await restore();
  await rose.sync();
  expect(rose.household.members).toEqual(members);
});

test('a miss that the restored server announced is corrected', async () => {
  const {rose, tom, go, doses, report, restore, told, stock} = await backedUp();
  await go('08:05');
  for (const dose of doses()) await report('taken', dose);
  await go('09:30');
  await restore();
  const kinds = async () => {
    await tom.sync();
    return Object.values(tom.household.notices).map(({kind}) => kind);
  };
  await eventually(async () => {
    backend.clock.advance(10 * MINUTE);
    expect(await kinds()).toContain('missed');
  });
  await rose.sync();
  await eventually(async () => expect(await told()).toContain('corrected'));
  expect(tom.household.medicines.a.stock).toBe(29);
  expect([stock(), shapeFaults(tom.household)]).toEqual([29, []]);
});

test('a phone that is behind goes first and carries on, and a newer one adds the rest', async () => {
  const {rose, tom, go, doses, report, restore, edit} = await backedUp();
  await go('07:00');
  await refill(rose, 10);
  await sync(rose, tom);
  await go('08:05');
  await report('taken', doses()[0]);
  await edit('a', {instructions: 'With food'});
  await rose.write('setLock', {no: 1, on: false});
  await stop(rose, 'b');
  await rose.sync();
  await restore();

  await refill(tom, 100);
  await tom.write('resendToBox');
  await sync(tom, rose, tom);
  expect(tom.household.medicines).toEqual(rose.household.medicines);
  const {a, b} = tom.household.medicines;
  expect(a).toMatchObject({stock: 139, recordedDoses: 1});
  expect(a.prescriptions.at(-1).instructions).toBe('With food');
  expect(b.prescriptions.at(-1).active).toBe(false);
  expect(tom.household.box.compartments[0].lock.on).toBe(false);
  expect(shapeFaults(tom.household)).toEqual([]);
  expect(linesOf(rose)).toEqual([]);
});

test('what clashes with a change made since is named, and that change stands', async () => {
  const {rose, tom, go, add, doses, report, restore, edit} = await backedUp();
  await go('08:05');
  await report('taken', doses()[0]);
  await refill(rose, 10);
  await edit('b', {instructions: 'Lost'});
  await add('c', {compartment: 3});
  await rose.sync();
  await restore();

  await tom.write('reportDose', {doseId: doses()[0].id, state: 'taken'});
  await tom.write('editMedicine', {
    medicineId: 'b',
    changes: {form: 'capsule'},
  });
  const medicine = medicineWith({name: 'd', compartment: 3});
  await tom.write('addMedicine', {medicineId: 'd', medicine});
  await sync(tom, rose);
  expect(linesOf(rose).sort()).toEqual([
    'The stock of a needs counting again.',
    expect.stringMatching(/^a for .* may have been taken twice/),
    'b has been changed again since, and that change stands.',
    'c was not put back: compartment 3 now holds another medicine.',
  ]);
  expect(Object.keys(rose.household.medicines).sort()).toEqual(['a', 'b', 'd']);
});

test('someone who signed up and joined since signs in again, and keeps their queue', async () => {
  const {rose, go, signIn, restore, stock} = await backedUp();
  await go('07:00');
  const ann = await signIn('Ann', 'family', 'ann');
  await ann.app.join((await rose.app.invite(rose.senior.id, 'family')).code);
  await rose.sync();
  await restore();

  await refill(ann, 5);
  await rose.sync();
  expect(linesOf(rose)).toEqual([
    'Ann gets no alerts until they sign in again.',
  ]);
  await signInAgain(ann);
  await rose.sync();
  expect([namesIn(rose), stock()]).toEqual([['Ann', 'Rose', 'Tom'], 35]);
});

test('a household that was made since comes back whole, however long', async () => {
  const {go, signIn, restore} = await backedUp();
  await go('07:00');
  const al = await signIn('Al', 'senior', 'al');
  await al.sync();
  for (let entry = 0; entry < 500; entry++) {
    const reading = {
      type: 'pulse',
      value1: 70,
      at: al.now(),
      note: 'x'.repeat(400),
    };
    await al.write('saveReading', {entryId: `r${entry}`, reading});
  }
  await al.sync();
  const {household} = al;
  await restore();
  await signInAgain(al);
  expect(al.household).toEqual(household);
  expect(al.senior.copy.version).toBeGreaterThan(al.now() - MINUTE);
});

test('with a backup older than a phone’s history, the medicines come back and the gap is named', async () => {
  const {rose, tom, go, clock, restore} = await backedUp();
  await go('07:00');
  await stop(rose, 'b');
  await rose.sync();
  clock.advance(20 * DAY);
  await refill(rose, 1);
  await rose.sync();
  await restore();
  await sync(rose, tom);
  expect(tom.household.medicines.b.prescriptions.at(-1).active).toBe(false);
  expect(linesOf(rose)).toEqual([
    expect.stringMatching(/^Doses from before .* may be missing/),
  ]);
});

test('the server takes back only what it sealed, and only if it was lost', async () => {
  const {rose, tom, go, restore} = await backedUp();
  const {id} = tom.senior;
  const send = (copy, records) =>
    tom.app.account.call('putBack', id, {
      knownVersion: copy.version,
      seal: copy.seal,
      records,
    });
  const held = await tom.senior.storage.read('copy');
  await go('07:00');
  await refill(rose, 10);
  await sync(rose, tom);
  const lost = await tom.senior.storage.read('copy');
  expect(await send(lost, sealedRecords(lost, 0)[0])).toEqual({
    lostAfter: null,
    problems: [],
  });
  await restore();

  await expect(send({...held, version: lost.version}, [])).rejects.toThrow(
    /does not exist/,
  );
  lost.household.medicines.a.stock = 1;
  const records = sealedRecords(lost, 0)[0].filter(record => record.id === 'a');
  expect((await send(lost, records)).problems).toEqual([
    '1 entry could not be put back.',
  ]);
  await sync(rose);
  expect(rose.household.medicines.a.stock).toBe(40);
});
