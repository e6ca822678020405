import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addFamily, addMedicine, listOf} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {layoutFaults} from '../support/layout.js';

const stage = stageForTests({withMail: true});

async function seniorWith(medicine, options) {
  const account = await stage.senior();
  await addMedicine(account, medicine);
  return {account, rose: await stage.arrive(account, options)};
}

const stockOf = async account => (await listOf(account, 'medicines'))[0].stock;
const firstDose = async account => (await listOf(account, 'doses'))[0];

test('acceptance 1: a new medicine has a dose tomorrow at 08:00', async () => {
  await stage.jumpTo('12:00');
  const rose = await stage.visitor();
  await rose.register();
  await rose.sees('Nothing scheduled');
  await rose.addMedicine({time: '08:00', stock: '10', Amount: '2'});
  await rose.tap('Back');
  await rose.sees(/tomorrow at 0?8:00/, 'next-dose');
  await rose.sees('Aspirin · 2 pills', 'next-dose');
  await rose.tap(/^Tomorrow from 0?8:00/);
  await rose.sees('Aspirin · 2 pills', 'tomorrow');
});

test('acceptance 2: one tap takes a due dose and lowers the stock', async () => {
  const {account, rose} = await seniorWith({stock: 10, pillsPerDose: 2});
  await stage.jumpTo('08:01');
  await rose.sees('Due now', 'doses-now');
  await rose.tap('I took it');
  await rose.sees('All done for now');
  await rose.seesInRound('8:00', /today at 0?8:01. Marked by Rose/);
  await eventually(async () => expect(await stockOf(account)).toBe(8));
  expect(await firstDose(account)).toMatchObject({
    state: 'taken',
    source: 'app',
    actedBy: account.user.id,
  });
});

test('acceptance 3: a dose at the threshold gives a refill reminder', async () => {
  const {account, rose} = await seniorWith({
    stock: 8,
    refillAt: 8,
    pillsPerDose: 2,
  });
  await stage.jumpTo('08:01');
  await rose.tap('I took it');
  await rose.sees('Time to refill Aspirin', 'to-do');
  await rose.openToDos();
  await rose.sees('6 pills left', 'refill-reminder');
  await eventually(async () => expect(await stockOf(account)).toBe(6));
  expect((await account.get('/notices')).body.items).toMatchObject([
    {kind: 'refill', stock: 6},
  ]);
});

test('acceptance 4: a dose 61 minutes late is missed, and family is told', async () => {
  const {account, rose} = await seniorWith();
  const family = await addFamily(stage.server, account);
  const tom = await stage.arrive(family);
  await tom.sees('Aspirin', 'today');
  await tom.tap('Settings');
  await stage.jumpTo('09:01');
  await rose.sees('Missed', 'today');
  await tom.sees('Rose may have missed a dose');
  await tom.tap('Show me');
  await tom.sees(/8:00 not recorded/, 'status');
  await tom.openToDos();
  await tom.sees(/Aspirin, 1 pill, due .*8:00.*nothing recorded/, 'notice');
  const alerts = () => stage.server.mailbox.alertsTo(family.contact);
  await eventually(() =>
    expect(alerts()).toMatchObject([{subject: 'Rose may have missed a dose'}]),
  );

  await rose.tap('I took the 8:00 dose');
  await tom.sees('Nothing is waiting');
  await tom.tap('Back');
  await tom.sees('All is well', 'status');
  await tom.sees('Taken late', 'today');
});

test('acceptance 5: pairing asks for Bluetooth, lists the box and takes its code', async () => {
  const {account, rose} = await seniorWith();
  await rose.tap('Bluetooth');
  rose.taps = 0;
  await rose.tap('Pill box');
  await rose.sees('Bluetooth is off');
  await rose.tap('Turn on Bluetooth');
  await rose.sees('Strong signal');
  await rose.enterBoxCode();
  expect(rose.taps).toBeLessThanOrEqual(3);
  await eventually(async () =>
    expect((await account.get(`${account.home}/box`)).body.battery).toBe(90),
  );
});

test('acceptance 6: an opening of compartment 3 takes its dose, with source box', async () => {
  const {account, rose} = await seniorWith({compartment: 3});
  await rose.pairBox();
  await rose.tap('Back');
  await stage.jumpTo('08:02');
  await rose.takeFromBox(3);
  await rose.seesInRound('8:00', /Box opened today at 0?8:02/);
  await eventually(async () =>
    expect(await firstDose(account)).toMatchObject({
      state: 'taken',
      source: 'box',
    }),
  );
});

test('acceptance 7: a lock asked for out of range waits, and is sent once', async () => {
  const {rose} = await seniorWith();
  await rose.pairBox();
  await rose.tap('Near the box');
  await rose.onLid(2, 'Lock');
  await rose.sees('Box not connected. Changes will sync when nearby');
  await rose.tap('Close');
  await rose.sees('Waiting for the box: lock', 'compartment-2');
  await rose.sees(/^Unlocked$/, 'compartment-2');
  await rose.tap('Near the box');
  await rose.sees(/^Locked$/, 'compartment-2');
  await rose.tap('Near the box');
  await rose.tap('Near the box');
  await rose.sees(/^Connected/);
  expect((await rose.boxCommands()).filter(line => /ock/.test(line))).toEqual([
    'Lock 2',
  ]);
});

test('acceptance 12: at 160% text the next dose is not clipped', async () => {
  const name = 'Hydrochlorothiazide and triamterene extended release capsule';
  const {rose} = await seniorWith(
    {name},
    {viewport: {width: 320, height: 640}},
  );
  await rose.tap('Settings');
  await rose.tap('160%');
  await rose.tap('Today');
  const [, ending] = name.split(' extended ');
  const size = await rose
    .text(ending, 'next-dose')
    .evaluate(text => getComputedStyle(text).fontSize);
  expect(size).toBe('29px');
  expect(await layoutFaults(rose.page)).toEqual([]);

  await stage.jumpTo('08:01');
  await rose.sees('Due now', 'doses-now');
  expect(await layoutFaults(rose.page)).toEqual([]);
  const button = await rose.control('I took it').boundingBox();
  const tabs = await rose.page.getByRole('tablist').boundingBox();
  expect(button.y + 56).toBeLessThanOrEqual(tabs.y);
});
