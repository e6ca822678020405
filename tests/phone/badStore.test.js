import {test} from 'node:test';
import {expect} from 'expect';
import {LIMITS} from '../../domain/limits.js';
import {FORMAT, MOST_WRITES_AT_ONCE} from '../../domain/writes.js';
import {openStorage} from '../../src/services/storage.js';
import {upgradeStorage} from '../../src/services/upgradeStorage.js';
import {boxedFamily, createFamily} from '../support/family.js';
import {createStorageFake} from '../support/storage.js';

const stateOf = phone => phone.senior.copy.state.get();
const cutShort = ({rows}, key) => rows.set(key, rows.get(key).slice(0, -9));

/** Rose with a box, and two refills that have not been sent. */
async function withQueue() {
  const family = await boxedFamily({a: {compartment: 1, stock: 30}});
  await family.near(false);
  await family.rose.sync();
  for (const amount of [1, 10])
    await family.rose.write('moveStock', {
      medicineId: 'a',
      kind: 'refill',
      amount,
    });
  return family;
}

test('whichever stored value is cut short, the app starts, and says what it lost', async () => {
  const keys = [...(await withQueue()).rose.storage.rows.keys()];
  const outcomes = [];
  for (const key of keys) {
    const {rose, stock} = await withQueue();
    cutShort(rose.storage, key);
    await rose.restart();
    const {isLost} = stateOf(rose);
    await rose.sync();
    await rose.restart();
    expect(stateOf(rose)).toMatchObject({isLost: false, waiting: 0});
    const name = key.replace(/^v2\/(senior\/\w+\/)?|\/\d+$/g, '');
    const titles = rose.warnings.map(text => text.split('\n')[0]);
    outcomes.push(
      [name, stock(), ...titles, ...(isLost ? ['fetched'] : [])].join(': '),
    );
  }
  expect(outcomes.sort()).toEqual([
    'account/spare: 41',
    'account/state: 41',
    'clock/state: 41',
    'copy: 41: fetched',
    'pairing: 41: Please pair the pill box again',
    'write: 31: A change for Rose was lost',
    'write: 40: A change for Rose was lost',
  ]);
});

test('a read that fails for another reason gives nothing up', async () => {
  const {rose, stock} = await withQueue();
  const {multiGet} = rose.storage;
  rose.storage.multiGet = () => Promise.reject(new Error('Database is locked'));
  await expect(rose.restart()).rejects.toThrow('locked');
  rose.storage.multiGet = multiGet;
  await rose.start();
  expect([stock(), rose.warnings]).toEqual([41, []]);
});

test('a row that an earlier release made too long for Android is fetched again', async () => {
  const {rose, stock} = await withQueue();
  const key = [...rose.storage.rows.keys()].find(one => one.endsWith('/copy'));
  rose.storage.rows.set(key, rose.storage.rows.get(key).padEnd(3_000_000));
  await rose.restart();
  await rose.sync();
  expect(stock()).toBe(41);
});

test('a damaged value does not stop the upgrade', async () => {
  const storage = createStorageFake();
  storage.rows
    .set('v1/senior/s/copy', '{"version":')
    .set('v1/device/look', '{}');
  await upgradeStorage(storage);
  expect([...storage.rows.keys()]).toEqual([
    'v2/senior/s/copy',
    'v2/device/look',
  ]);
});

for (const [name, capacityOf] of Object.entries({
  'has no more room': storage => storage.size(),
  'takes nothing at all': () => 0,
})) {
  test(`a store that ${name} is named, and a stopped medicine rings no more`, async () => {
    const {rose, tom, add, reminders} = await boxedFamily({
      a: {compartment: 1},
    });
    rose.storage.capacity = capacityOf(rose.storage);
    await tom.sync();
    await tom.write('editMedicine', {
      medicineId: 'a',
      changes: {active: false},
    });
    await tom.sync();
    await rose.sync();
    expect([rose.app.state.get().link, stateOf(rose).isFull]).toEqual([
      'online',
      true,
    ]);
    expect(reminders()).toEqual([]);
    await rose.restart();
    expect(stateOf(rose).isLost || reminders().length === 0).toBe(true);
    await rose.sync();
    rose.storage.capacity = capacityOf(rose.storage);
    await expect(add('b')).rejects.toMatchObject({code: 'storageFull'});

    rose.storage.capacity = Infinity;
    await rose.sync();
    expect(stateOf(rose).isFull).toBe(false);
    await rose.restart();
    expect(Object.keys(rose.household.medicines)).toEqual(['a']);
  });
}

test('a value of any length is read back whole, and a failed save leaves the old one', async () => {
  const fake = createStorageFake();
  const reopen = () => openStorage(fake, 'x');
  const storage = reopen();
  const [first, second] = ['💊', '薬'].map(letter =>
    `.${letter}`.repeat(900_000),
  );
  await storage.save('copy', first);
  const size = fake.size();
  fake.capacity = 1.3 * size;
  await expect(storage.save('copy', second)).rejects.toThrow('storageFull');
  expect([(await reopen().read('copy')) === first, fake.size()]).toEqual([
    true,
    size,
  ]);

  fake.capacity = Infinity;
  await storage.save('copy', second);
  expect((await reopen().read('copy')) === second).toBe(true);
  expect(fake.size()).toBeLessThan(size);
  cutShort(fake, [...fake.rows.keys()].at(-1));
  expect(await reopen().read('copy')).toBe(null);
  await storage.save('copy', 'short');
  expect(fake.rows.size).toBe(1);
});

test('signing out works with a full store', async () => {
  const {rose, add} = await createFamily();
  await add('a');
  rose.storage.capacity = 0;
  await rose.app.signOut();
  await rose.restart();
  expect(rose.app.account.user).toBe(null);
});

test('a household at the limits is too long for a row, and opens offline', async () => {
  const {rose, add} = await createFamily();
  for (let index = 0; index < LIMITS.currentMedicines; index++)
    await add(`m${index}`);
  const at = rose.now();
  const reading = {type: 'pulse', value1: 70, at, note: '薬'.repeat(400)};
  for (let first = 0; first < LIMITS.readings; first += MOST_WRITES_AT_ONCE) {
    const writes = Array.from({length: MOST_WRITES_AT_ONCE}, (_, index) => {
      const id = `r${first + index}`;
      return {id, type: 'saveReading', at, entryId: id, reading};
    });
    await rose.app.account.call('sync', rose.senior.id, {
      format: FORMAT,
      writes,
    });
  }
  await rose.sync();
  const json = JSON.stringify(rose.household);
  expect(Buffer.byteLength(json)).toBeGreaterThan(2 ** 21);
  await rose.restart();
  expect(JSON.stringify(rose.household) === json).toBe(true);
});
