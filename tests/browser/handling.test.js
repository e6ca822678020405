import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addFamily, listOf} from '../support/client.js';
import {seniorWithDischargeList} from '../support/dischargeList.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

/** Ends on Today, with every lid locked. */
async function withLockedBox() {
  const {account, find} = await seniorWithDischargeList(stage);
  const rose = await stage.arrive(account);
  await rose.pairBox();
  await rose.tap('Lock all');
  await rose.sees('Locked', 'lid-7');
  await rose.tap('Back');
  const holds = (name, fields) =>
    eventually(async () => expect(await find(name)).toMatchObject(fields));
  return {account, rose, holds};
}

const recorded = async account =>
  (await listOf(account, 'doses')).filter(({actedAt}) => actedAt);

test('seven lids are loaded and locked in at most 12 taps besides the counts', async t => {
  const {account, find} = await seniorWithDischargeList(stage);
  const rose = await stage.arrive(account);
  await stage.jumpTo('13:00');
  await rose.pairBox();
  rose.taps = 0;
  await rose.tap('Load the box');
  await rose.tap('Refill: unlock');
  for (const no of [1, 2, 3, 4, 5, 6, 7]) {
    await rose.sees(`Lid ${no} is unlocked and lit`);
    await rose.takeFromBox(no, 0);
    await rose.field('How many pills are in it now?').fill(`${20 + no}`);
    await rose.tap('Next');
  }
  await rose.tap('Lock all');
  t.diagnostic(`${rose.taps} taps`);
  expect(rose.taps).toBeLessThanOrEqual(12);
  for (const no of [1, 4, 7])
    await rose.sees(new RegExp(`Locked\\s*2${no} pills`), `lid-${no}`);
  await eventually(async () =>
    expect((await find('Alendronate')).stock).toBe(27),
  );
  expect(await recorded(account)).toEqual([]);
});

test('a round is taken along in at most 4 taps, the box stays silent, and the rest goes back', async t => {
  const {account, rose, holds} = await withLockedBox();
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await stage.jumpTo('13:00');
  rose.taps = 0;
  await rose.tap('Away');
  await rose.tap(/^Until today at 20:00/);
  await rose.tap('Refill: unlock');
  await rose.sees('Lid 6: pack 2 pills of Warfarin');
  await rose.sees('Also pack, from outside the box: Vitamin B12.');
  await rose.takeFromBox(2, 1);
  await rose.takeFromBox(3, 1);
  await rose.takeFromBox(6, 2);
  await rose.tap('I have them');
  t.diagnostic(`${rose.taps} taps`);
  expect(rose.taps).toBeLessThanOrEqual(4);
  await holds('Warfarin', {stock: 58});
  await tom.sees('Doses are taken along until today at 20:00');

  await stage.jumpTo('18:01');
  await rose.sees('taken along', 'doses-now');
  await rose.sees('Locked', 'lid-6');
  await rose.tap(/^Warfarin/, 'doses-now');
  await rose.tap('Mark as taken');
  await rose.tap('Close');
  await rose.tap('Put unused pills back');
  await rose.tap('Refill: unlock');
  await rose.sees('Lid 2: put back 1 pill of Metformin');
  await rose.takeFromBox(2, -1);
  await rose.tap('They are back');
  await holds('Metformin', {stock: 120});
  await holds('Warfarin', {stock: 58});
  await rose.sees(/Lit|Ringing/, 'lid-2');
});

test('a stopped medicine stays locked until it is emptied, and another is moved in near its dose', async () => {
  const {account, rose, holds} = await withLockedBox();
  await stage.jumpTo('20:40');
  await rose.tap('Medicines');
  await rose.onMedicine('Alendronate', 'Edit');
  await rose.tap('Stop this medicine');
  await rose.tap('Yes, stop it');
  await rose.tap('Back');
  await rose.tap('Pill box');
  await rose.sees('Still holds Alendronate', 'compartment-7');
  await rose.sees('Locked', 'lid-7');
  await rose.tap('Empty it');
  await rose.tap('Refill: unlock');
  await rose.sees('Take all the Alendronate');
  await rose.takeFromBox(7, 2);
  await rose.tap('It is empty');
  await rose.sees('No medicine', 'compartment-7');
  await rose.tap('Back');

  await rose.tap('Medicines');
  await rose.onMedicine('Atorvastatin', 'Edit');
  await rose.tap('Compartment 7');
  await rose.tap('Save medicine');
  await rose.tap('Save, and move them next');
  await holds('Atorvastatin', {compartment: 5});
  await rose.tap('Move the pills');
  await rose.tap('Refill: unlock');
  await rose.sees('Lids 5, 7 are unlocked and lit');
  await rose.takeFromBox(5, 3);
  await rose.takeFromBox(7, -3);
  await rose.tap('They are moved');
  await holds('Atorvastatin', {compartment: 7, stock: 56});
  await stage.jumpTo('21:00:01');
  await rose.sees('Ringing', 'lid-7');
  await rose.sees('Shut', 'lid-5');
  expect(await recorded(account)).toEqual([]);
});

test('out of range, the flow says to open nothing until the box has confirmed it', async () => {
  const {rose} = await withLockedBox();
  await rose.tap('Near the box');
  await rose.tap('Pill box');
  await rose.onLid(5, 'Refill');
  await rose.sees('Do not open anything yet');
  await rose.seesNo('How many pills');
  await rose.tap('Near the box');
  await rose.sees('Lid 5 is unlocked and lit');
  await stage.jumpTo('07:20');
  await rose.sees('The time is up');
  await rose.sees('Locked', 'lid-5');
  await rose.tap('Unlock again');
  await rose.sees('Lit', 'lid-5');
});

test('giving a compartment to another medicine first asks to empty it', async () => {
  const {rose} = await withLockedBox();
  await rose.tap('Medicines');
  await rose.onMedicine('Furosemide', 'Edit');
  await rose.tap('Compartment 3');
  await rose.tap('Save medicine');
  await rose.sees('Compartment 3 holds Metoprolol');
});
