import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addFamily, addMedicine, listOf, sendWrites} from '../support/client.js';
import {seniorWithDischargeList} from '../support/dischargeList.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

const PHONE = {viewport: {width: 390, height: 844}};

/** Ends on the box screen. */
async function roseWithBox(options, look) {
  const {account} = await seniorWithDischargeList(stage);
  if (look) await account.patch('/me', look);
  const rose = await stage.arrive(account, options);
  await rose.pairBox();
  await rose.tap('Later');
  return {account, rose};
}

async function bottomOf(part) {
  const {y, height} = await part.boundingBox();
  return y + height;
}

const topOf = async part => (await part.boundingBox()).y;
const tabsTop = ({page}) => topOf(page.getByRole('tablist'));

test('seven lids fit one screen, as does a round of five, which takes one tap', async () => {
  const {account, rose} = await roseWithBox(PHONE);
  expect(await bottomOf(rose.part('compartment-7'))).toBeLessThan(844);
  await rose.tap('Back');
  await stage.jumpTo('08:01');
  const button = rose.control('I took these 5');
  expect(await bottomOf(button)).toBeLessThan(await tabsTop(rose));
  expect(await topOf(rose.control('Medicines'))).toBeGreaterThan(0);
  expect(await rose.part('doses-now').innerText()).toMatch(
    /Metformin.*2 pills · With meals.*Metoprolol.*½ pill.*Lisinopril.*Furosemide.*Prednisone.*4 pills/s,
  );
  await button.click();
  await rose.sees('All done for now');
  await eventually(async () =>
    expect(
      (await listOf(account, 'doses')).filter(({state}) => state === 'taken'),
    ).toHaveLength(5),
  );

  await rose.tap('Pill box');
  await rose.tap('Lock all');
  await rose.sees('Still open, but marked as taken', 'compartment-2');
  // Those pills never came out, so several counts now differ.
  await stage.jumpTo('13:00');
  await rose.sees('does not match, and 1 more', 'to-do');
  expect(await bottomOf(rose.part('compartment-6'))).toBeLessThan(844);
});

test('rows tick themselves as lids open', async () => {
  const {rose} = await roseWithBox();
  await rose.tap('Back');
  await stage.jumpTo('18:01');
  await rose.takeFromBox(2);
  await rose.sees('Box opened today at 18:01', 'doses-now');
  await rose.control('I took these 2').waitFor();
  await rose.takeFromBox(3);
  await rose.takeFromBox(6, 1);
  await rose.sees('1 pill of Warfarin still to take');
  await rose.seesNo('Next dose');
  await rose.takeFromBox(6, 1);
  await rose.sees('Next dose today at 21:00');
});

test('at 160% on a small phone, the first medicine, its amount and the button all show', async () => {
  const {rose} = await roseWithBox(
    {viewport: {width: 320, height: 568}},
    {textScale: 1.6},
  );
  await rose.tap('Back');
  await stage.jumpTo('08:01');
  const button = rose.control('I took these 5');
  expect(await bottomOf(button)).toBeLessThanOrEqual(await tabsTop(rose));
  expect(await bottomOf(rose.text('2 pills', 'doses-now').last())).toBeLessThan(
    await topOf(button),
  );
  for (const name of ['Medicines', 'Pill box'])
    expect(await topOf(rose.control(name))).toBeGreaterThan(0);
});

test('after three missed days Today is within two screens, and family’s alerts are one item', async () => {
  const {account, rose} = await roseWithBox(PHONE);
  await rose.tap('Back');
  await sendWrites(account, stage.server.clock.now(), {
    type: 'editProfile',
    changes: {phone: '+49 30 123456'},
  });
  const tom = await stage.arrive(await addFamily(stage.server, account), {
    ...PHONE,
    timezoneId: 'America/Chicago',
  });
  for (const days of [1, 2, 3]) await stage.jumpTo('08:05', days);
  await rose.sees('Due now', 'doses-now');
  await tom.sees('may have missed', 'to-do');
  for (const person of [rose, tom]) {
    expect(await bottomOf(person.part('next-appointment'))).toBeLessThan(
      2 * (await tabsTop(person)),
    );
  }
  await tom.sees(/6:30 in Berlin not recorded/, 'status');
  await tom.control('Call Rose').waitFor();
  await tom.openToDos();
  expect(await tom.part('notice').count()).toBe(1);
  await tom.sees(
    /\(.+\), .+ and .+\), due .+8:00.*: nothing recorded/,
    'notice',
  );
  await tom.tap('OK');
  await tom.sees('Nothing is waiting');
  await tom.tap('Back');
  await tom.tap('History');
  await tom.sees(/Missed: .*Warfarin/, 'days');
});

test('the switcher marks another senior’s trouble', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const family = await addFamily(stage.server, account);
  await family.post('/seniors', {name: 'Albert', timezone: 'Europe/Berlin'});
  const tom = await stage.arrive(family);
  await tom.tap('Albert');
  await stage.jumpTo('09:01');
  await tom.tap('Rose, needs attention');
  await tom.sees(/8:00 not recorded/, 'status');
});

test('History goes back past what the phone keeps, and the doctor’s page has 30 days, or 15 offline', async () => {
  const account = await stage.senior();
  await addMedicine(account, {name: '<b>Digoxin</b>'});
  await stage.jumpTo('08:05');
  const [{id}] = await listOf(account, 'doses');
  await account.post(`/doses/${id}/reports`, {state: 'taken'});
  await stage.jumpTo('07:00', 27);
  const rose = await stage.arrive(account);
  await rose.tap('History');
  for (let weeks = 0; weeks < 3; weeks++) await rose.tap('Earlier');
  await rose.tap(/^Monday,? 1 February/, 'days');
  await rose.sees('<b>Digoxin</b> · 1 pill · Taken', 'history-day');
  expect(await rose.control('Earlier').count()).toBe(0);

  const sheet = await rose.context.newPage();
  async function share() {
    const [download] = await Promise.all([
      rose.page.waitForEvent('download'),
      rose.tap('Share with the doctor'),
    ]);
    await sheet.setContent(await readFile(await download.path(), 'utf8'));
  }
  await share();
  const row = sheet.getByRole('row').filter({hasText: '<b>Digoxin</b>'});
  expect(await row.first().innerText()).toMatch(/1 pill at 0?8:00/);
  expect(await row.last().getByRole('cell').allInnerTexts()).toEqual([
    '<b>Digoxin</b>',
    '1',
    '0',
    '0',
    expect.stringMatching(/^26 \(…, 22 Feb/),
    '0',
  ]);

  await rose.context.setOffline(true);
  await share();
  expect(await sheet.locator('body').innerText()).toMatch(
    /had no connection.*1 pill at 0?8:00.*The last 15 days.*\s14 \(…/s,
  );
});
