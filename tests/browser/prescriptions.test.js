import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {expect} from 'expect';
import {dischargeList} from '../../scripts/dischargeList.mjs';
import {stageForTests} from '../support/browser.js';
import {addFamily, addMedicine, listOf} from '../support/client.js';
import {seniorWithDischargeList} from '../support/dischargeList.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

const often = choice => [/^How often: /, choice];

// A name is a tap, and an object is fields to fill in.
// prettier-ignore
const LABELS = [
  [{Name: 'Levothyroxine', Strength: '75 mcg', Instructions: 'Before food', Time: '6:30', 'In stock': '56'}, 'Compartment 1'],
  [{Name: 'Metformin', Strength: '500 mg', Instructions: 'With meals', Time: '8', Amount: '2'}, 'Add another time', {'Time 2': '6 pm', 'Amount 2': '1', 'In stock': '120'}, 'Compartment 2'],
  [{Name: 'Metoprolol', Strength: '25 mg', Time: '8', Amount: 'half a tablet'}, 'Add another time', {'Time 2': '18', 'In stock': '42'}, 'Compartment 3'],
  [{Name: 'Lisinopril', Strength: '10 mg', Time: '8', 'In stock': '56'}, 'Compartment 4'],
  [{Name: 'Atorvastatin', Strength: '40 mg', Time: '9 pm', 'In stock': '56'}, 'Compartment 5'],
  [{Name: 'Warfarin', Strength: '2.5 mg'}, ...often('An amount for each weekday'), {Time: '18', Monday: '2', Wednesday: '2', Friday: '2', 'In stock': '60'}, 'Compartment 6'],
  [{Name: 'Alendronate', Strength: '70 mg', Instructions: 'Stay upright'}, ...often('Some days of the week'), 'Sunday', {Time: '6:30', 'In stock': '8'}, 'Compartment 7'],
  [{Name: 'Furosemide', Strength: '40 mg'}, ...often('Every few days'), {Time: '8', 'In stock': '28'}],
  [{Name: 'Prednisone', Strength: '10 mg'}, ...often('In steps'), {Time: '8', 'Step 1 amount': '4', 'Step 1 days': '3', 'Step 2 amount': '3', 'Step 3 amount': '2', 'Step 4 amount': '1', 'In stock': '30'}],
  [{Name: 'Paracetamol', Strength: '500 mg'}, ...often('As needed'), {'Hours between doses': '4', 'Most in 24 hours': '6', 'In stock': '24'}],
  [{Name: 'Latanoprost'}, /^Taken as: /, 'Drops', {Time: '21'}],
  [{Name: 'Insulin glargine', Strength: '100 units/mL', Time: '21', Amount: '12 units'}],
  [{Name: 'Vitamin B12'}, /^Taken as: /, 'Doses', ...often('Every month, or few months'), {Time: '10'}],
];

/** What a medicine gives, however its schedules are ordered. */
const meaningOf = medicine => ({
  name: medicine.name,
  strength: medicine.strength ?? '',
  unit: medicine.unit ?? 'pill',
  instructions: medicine.instructions ?? '',
  stock: medicine.stock ?? null,
  compartment: medicine.compartment ?? null,
  asNeeded: medicine.asNeeded ?? null,
  schedules: (medicine.schedules ?? [])
    .map(one =>
      [
        one.times,
        one.amount ?? 1,
        one.everyDays ?? '',
        one.everyMonths ?? '',
        one.days?.length < 7 ? one.days : '',
        one.startDate,
        one.endDate ?? '',
      ].join(' '),
    )
    .sort(),
});

async function withDischargeList() {
  const {account, find} = await seniorWithDischargeList(stage);
  return {account, find, rose: await stage.arrive(account)};
}

test('the discharge list goes in as 13 medicines, in at most 110 taps and fields', async t => {
  const account = await stage.senior();
  const rose = await stage.arrive(account);
  const steps = [
    'Medicines',
    'Add medicine',
    ...LABELS.flatMap(label => [
      ...label,
      label === LABELS.at(-1) ? 'Save medicine' : 'Save and add another',
    ]),
  ].flatMap(step =>
    step.constructor === Object ? Object.entries(step) : step,
  );
  for (const [index, step] of steps.entries()) {
    if (Array.isArray(step)) await rose.type(...step);
    else await rose.tap(step);
    if (step !== 'Save and add another') continue;
    const [, name] = steps.slice(0, index).findLast(one => one[0] === 'Name');
    await rose.sees(`${name} is saved`);
  }
  t.diagnostic(`${steps.length} taps and fields`);
  expect(steps.length).toBeLessThanOrEqual(110);
  await rose.sees('13 medicines are being taken');
  await eventually(async () =>
    expect((await listOf(account, 'medicines')).map(meaningOf)).toEqual(
      dischargeList('2027-02-01').map(meaningOf),
    ),
  );
  await rose.sees(/12 units at 21:00, every day/, 'current');
  await rose.sees(/½ pill at 0?8:00 and 18:00/, 'current');
});

test('warfarin is changed in one edit from a later day, read back first, and can be called off', async () => {
  const {rose, find} = await withDischargeList();
  await rose.tap('Medicines');
  await rose.onMedicine('Warfarin', 'Edit');
  await rose.type('Wednesday', '1,5');
  await rose.type('Thursday', '0');
  await rose.tap('Start this change on a later day');
  await rose.type('The change starts on', 'Feb 3');
  await rose.sees(
    /From Wednesday,? 3 February, Warfarin.*1½ pills at 18:00, on Wednesday/,
    'read-back',
  );
  expect(await rose.part('read-back').innerText()).toMatch(
    /2 February\s+1 pill at 18:00.*3 February\s+1½ pills at 18:00.*4 February\s+None/s,
  );
  await rose.tap('Save medicine');
  await rose.sees('A change is planned');
  await eventually(async () =>
    expect((await find('Warfarin')).plannedChange.startsOn).toBe('2027-02-03'),
  );
  await rose.onMedicine('Warfarin', 'Edit');
  await rose.tap('Call off the planned change');
  await rose.tap('Yes, call it off');
  await eventually(async () =>
    expect((await find('Warfarin')).plannedChange).toBeNull(),
  );
});

test('an open form does not put back a time that was changed elsewhere', async () => {
  const {account, rose, find} = await withDischargeList();
  const tom = await addFamily(stage.server, account);
  await rose.tap('Medicines');
  await rose.onMedicine('Lisinopril', 'Edit');
  const {id} = await find('Lisinopril');
  await tom.patch(`/medicines/${id}`, {schedule: {times: ['09:15']}});
  await rose.page
    .getByText(/1 pill at 0?9:15/)
    .first()
    .waitFor({state: 'attached'});
  await rose.tap('Set a first or last day');
  await rose.type('Last day', 'March 5');
  await rose.tap('Save medicine');
  await rose.sees(
    /changed by Tom.*It now says: .*9:15.*You had: .*8:00, every day until 5 March/s,
  );
  await rose.tap('Keep it as it is now');
  await rose.sees(/1 pill at 0?9:15, every day\./, 'current');
});

test('a ringing 9 AM that is corrected to 9 PM asks, and gives tonight’s dose', async () => {
  const account = await stage.senior();
  await addMedicine(account, {times: ['09:00']});
  const rose = await stage.arrive(account);
  await stage.jumpTo('09:10');
  await rose.tap('Medicines');
  await rose.onMedicine('Aspirin', 'Edit');
  await rose.type('Time', '9 pm');
  await rose.tap('Save medicine');
  await rose.tap('It was not taken. Take it today at 21:00 instead');
  await rose.sees('1 pill at 21:00', 'current');
  await rose.tap('Back');
  await rose.sees('Today at 21:00', 'next-dose');
  await rose.seesNo(/^0?9:00/, 'today');
});

test('any one time can be removed, and the others keep their amounts', async () => {
  const {rose, find} = await withDischargeList();
  await stage.jumpTo('12:30');
  await rose.tap('Medicines');
  await rose.onMedicine('Metformin', 'Edit');
  await rose.tap('Remove time 1');
  await rose.tap('Save medicine');
  await eventually(async () =>
    expect((await find('Metformin')).schedules).toMatchObject([
      {times: ['18:00'], amount: 1},
    ]),
  );
});

test('a medicine added just after its time offers today’s dose, and one never taken can be deleted', async () => {
  const account = await stage.senior();
  const rose = await stage.arrive(account);
  await stage.jumpTo('09:01');
  await rose.addMedicine({time: '9'});
  await rose.tap(/9:00 · Aspirin/, 'passed');
  await rose.tap(/^On time, today at 0?9:00/);
  await rose.sees('29 pills left', 'current');
  await rose.tap('Back');
  await rose.openRound('9:00');
  await rose.tap('Undo');
  await rose.tap('Medicines');
  await rose.onMedicine('Aspirin', 'Edit');
  await rose.tap('Delete this medicine');
  await rose.tap('Yes, delete it');
  await rose.sees('None yet');
  await eventually(async () =>
    expect(await listOf(account, 'medicines')).toEqual([]),
  );
});

test('an as-needed dose past its limit is warned against, recorded, and told to family', async () => {
  const {account, rose, find} = await withDischargeList();
  const tom = await addFamily(stage.server, account);
  const take = async () => {
    await rose.tap(/^Paracetamol/);
    await rose.type('Amount', '2');
    await rose.tap('Record it as taken');
  };
  await take();
  await rose.sees(
    /2 pills in the last 24 hours\. The next is allowed today at 11:00/,
    'as-needed',
  );
  await stage.jumpTo('07:20');
  await take();
  await rose.sees('This is too close to another dose');
  await rose.tap('It was taken. Record it');
  await eventually(async () => {
    expect((await find('Paracetamol')).stock).toBe(20);
    expect((await tom.get('/notices')).body.items).toMatchObject([
      {kind: 'tooMuch'},
    ]);
  });
});

test('a pause silences a ringing round, shows on Today, and can be moved and ended', async () => {
  const {rose} = await withDischargeList();
  await stage.jumpTo('08:10');
  await rose.sees('Due now', 'doses-now');
  await rose.tap('Medicines');
  await rose.tap('Pause all medicines');
  await rose.type('Start again on', 'Feb 4');
  await rose.tap('Save the pause');
  await rose.sees('All medicines are paused');
  await rose.tap('Back');
  await rose.seesNo('Due now');
  await rose.tap('Move the end');
  await rose.type('Start again on', '20 March');
  await rose.tap('Save');
  await rose.sees('at most 30 days from now');
  await rose.type('Start again on', '6 Feb');
  await rose.tap('Save');
  await rose.sees(/6 February at 0?6:30|6 February at 0?8:00/, 'next-dose');
  await rose.tap('End the pause now');
  await rose.tap('Yes, go on');
  await rose.sees('Today at 10:00', 'next-dose');
});

test('a dose from six days ago is marked at its own time, which can be corrected', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await stage.jumpTo('08:02', 6);
  await rose.tap('History');
  await rose.tap(/^Monday,? 1 February/, 'days');
  await rose.tap(/^0?8:00/, 'history-day');
  await rose.tap('I did take it');
  await rose.tap(/^On time, Monday,? 1 February/);
  await rose.tap('Correct the time');
  await rose.type('Time', '10:15');
  await rose.tap('Save this time');
  await rose.sees('Taken late', 'history-day');
  await rose.tap('Close');
  await rose.tap('Back');
  await rose.tap(/^Aspirin/, 'doses-now');
  await rose.sees(/Last taken Monday,? 1 February at 10:15/);
});

test('a finished course is listed apart, and Start again asks for its dates', async () => {
  const account = await stage.senior();
  await addMedicine(account, {endDate: '2027-02-03', stock: 3, refillAt: 5});
  const rose = await stage.arrive(account);
  await rose.sees('Aspirin', 'today');
  await rose.seesNo('Time to refill');
  await stage.jumpTo('07:00', 5);
  await rose.tap('Medicines');
  await rose.sees('Finished', 'past');
  await rose.onMedicine('Aspirin', 'Start again');
  await rose.sees('Give its new dates');
  await rose.tap('Start again');
  await rose.sees('No last day?');
  await rose.tap('Cancel');
  await rose.type('Last day', 'Feb 8');
  await rose.tap('Start again');
  await rose.sees('every day until 8 February', 'current');
});

test('a medicine that two phones each added is asked about on Today', async () => {
  const account = await stage.senior();
  for (const name of ['Digoxin', 'digoxin '])
    await addMedicine(account, {name});
  const rose = await stage.arrive(account);
  await rose.sees(/is on the list twice/, 'double');
  await rose.tap('Stop the second');
  await rose.tap('Yes, stop it');
  await rose.seesNo(/is on the list twice/);
  await rose.sees('Digoxin · 1 pill', 'today');
});

test('with a spare at home, Today tells filling from ordering', async () => {
  const account = await stage.senior();
  await addMedicine(account, {stock: 2, refillAt: 3, spare: 20});
  const rose = await stage.arrive(account);
  await rose.openToDos();
  await rose.sees('Top up Aspirin from the spare');
  await rose.tap('Refill Aspirin');
  await rose.type('How much did you add?', '4');
  await rose.tap('Add to stock');
  await rose.seesNo('Top up');
  const [{id}] = await listOf(account, 'medicines');
  await eventually(async () =>
    expect((await listOf(account, 'medicines'))[0].spare).toBe(16),
  );
  await account.patch(`/medicines/${id}`, {spare: 0});
  await rose.sees('Order more Aspirin');
  await rose.tap('Add a delivery of Aspirin');
  await rose.type('How much came?', '28');
  await rose.tap('Add to the spare at home');
  await rose.seesNo('Order more');
});

test('a browser that holds format 1 opens it, with its queued write', async () => {
  const {storage} = JSON.parse(
    readFileSync(new URL('../formats/phone-v1.json', import.meta.url)),
  );
  const rose = await stage.visitor();
  await rose.sees('Welcome');
  await rose.page.evaluate(rows => Object.assign(localStorage, rows), storage);
  await rose.page.reload();
  await rose.tap('Medicines');
  await rose.sees('39 pills left', 'current');
});
