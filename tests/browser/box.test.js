import {test} from 'node:test';
import {stageForTests} from '../support/browser.js';
import {addFamily, addMedicine} from '../support/client.js';

const stage = stageForTests();

async function roseWithBox({isBasic} = {}) {
  const account = await stage.senior();
  await addMedicine(account, {compartment: 3});
  await addMedicine(account, {
    name: 'Statin',
    compartment: 4,
    times: ['21:00'],
  });
  const rose = await stage.arrive(account);
  if (isBasic) await rose.tap('Basic model (resets the box)');
  await rose.pairBox();
  return {account, rose};
}

test('pairing leads to the settings when denied, and names a wrong code', async () => {
  const rose = await stage.arrive(await stage.senior());
  await rose.tap('Bluetooth permission');
  await rose.tap('Pill box');
  await rose.tap('Open phone settings');
  await rose.tap(/Practice box PB-/);
  const code = await rose.part('practice-code').first().innerText();
  await rose.type('Box code', code === '111111' ? '222222' : '111111');
  await rose.sees('That is not the code on the box');
});

test('an early unlock is refused, and Refill guides the count and locks again', async () => {
  const {rose} = await roseWithBox();
  await rose.tap('Lock compartment 4');
  await rose.tap('Unlock compartment 4');
  await rose.sees('It opens for its next dose today at 20:30');
  await rose.tap('Refill');
  await rose.sees('Compartment 4 is unlocked and lit');
  await rose.sees('Lit', 'lid-4');
  await rose.takeFromBox(4, 0);
  await rose.type('How many pills are in it now?', '56');
  await rose.tap('Finish refill');
  await rose.sees('56 pills left', 'compartment-4');
  await rose.sees(/Locked\s*56 pills/, 'lid-4');
  await rose.sees('During a refill', 'box-history');
});

test('a refill while a dose is due ends by asking, and counts the dose once', async () => {
  const {rose} = await roseWithBox();
  await stage.jumpTo('08:10');
  await rose.tap('Refill Aspirin');
  await rose.sees('unlocked and lit');
  await rose.takeFromBox(3);
  await rose.type('How many pills are in it now?', '40');
  await rose.tap('Finish refill');
  await rose.sees(/Did you take the 0?8:00 dose of Aspirin/);
  await rose.tap('Yes');
  await rose.sees('40 pills left', 'compartment-3');
  await rose.tap('Back');
  await rose.sees('Marked by Rose', 'today');
});

test('Today asks about an early opening, a wrong one and a second one', async () => {
  const {rose} = await roseWithBox();
  await rose.tap('Back');
  await stage.jumpTo('07:10');
  await rose.takeFromBox(3, 0);
  await rose.sees(/Compartment 3 was opened today at 0?7:10/);
  await rose.tap('No');
  await stage.jumpTo('08:02');
  await rose.takeFromBox(4, 0);
  await rose.sees('You opened 4, but 3 is due. Did you take anything from 4?');
  await rose.tap('No');
  await rose.takeFromBox(3);
  await stage.jumpTo('08:30');
  await rose.takeFromBox(3);
  await rose.sees(/This dose was already recorded at 0?8:02/);
  await rose.sees('The box counts 28 in compartment 3, and the app has 29');
});

test('family far away sees a lock wait for the box, until the near phone confirms it', async () => {
  const {account, rose} = await roseWithBox();
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await rose.tap('Near the box');
  await tom.tap('Pill box');
  await tom.tap('Lock compartment 4');
  await tom.sees('Waiting for the box: lock', 'compartment-4');
  await tom.sees(/Last heard from today/);
  await rose.tap('Near the box');
  await tom.sees(/^Locked$/, 'compartment-4');
  await tom.seesNo('Waiting for the box');
});

test('a low battery, a power cut, a reset and forgetting are each explained', async () => {
  const {rose} = await roseWithBox();
  await rose.tap('Lock compartment 4');
  await rose.tap('15%');
  await rose.sees('Charge the pill box');
  await rose.tap('Cut the power for a moment');
  await rose.sees('The box lost its memory', 'box-history');
  await rose.sees('Locked', 'lid-4');
  await rose.tap('Factory reset');
  await rose.tap('Pair again');
  await rose.enterBoxCode();
  await rose.sees('Locked', 'lid-4');

  await rose.tap('Near the box');
  await rose.tap('Forget this box');
  await rose.sees('cannot be unlocked or cleared now');
  await rose.tap('Yes, forget it');
  await rose.sees('has not been unlocked and cleared yet');
  await rose.tap('Near the box');
  await rose.sees('Shut', 'lid-4');
});

test('a basic box warns before locking, and offers Unlock on the due dose', async () => {
  const {rose} = await roseWithBox({isBasic: true});
  await rose.tap('Lock compartment 3');
  await rose.sees('This box cannot unlock itself');
  await rose.tap('Lock it anyway');
  await rose.tap('Back');
  await stage.jumpTo('08:01');
  await rose.tap('Unlock compartment 3');
  await rose.sees('Compartment 3 is unlocked');
  await rose.takeFromBox(3);
  await rose.sees('Box opened', 'today');
  await rose.sees('Locked', 'lid-3');
});

test('giving a compartment to another medicine first asks to empty it', async () => {
  const {rose} = await roseWithBox();
  await rose.tap('Back');
  await rose.tap('Medicines');
  await rose.onMedicine('Statin', 'Edit');
  await rose.tap('Compartment 3');
  await rose.tap('Save medicine');
  await rose.sees('Compartment 3 holds Aspirin');
  await rose.tap('It is empty now');
  await rose.tap('I will move them');
  await rose.sees('0 pills', 'lid-4');
});

test('going back ends a refill, and an undone opening stays on the dose', async () => {
  const {rose} = await roseWithBox();
  await stage.jumpTo('07:57');
  await rose.tap('Refill Aspirin');
  await rose.sees('Lit', 'lid-3');
  await rose.tap('Back');
  await rose.sees('Shut', 'lid-3');
  await rose.tap('Back');
  await stage.jumpTo('08:02');
  await rose.takeFromBox(3);
  await rose.tap('Undo');
  await rose.sees(
    /Compartment 3 was opened today at 0?8:02. If you took this dose then/,
    'doses-now',
  );
});
