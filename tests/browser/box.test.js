import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addFamily, addMedicine, listOf} from '../support/client.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

/** Ends on the box screen. */
async function roseWithBox({model} = {}) {
  const account = await stage.senior();
  await addMedicine(account, {compartment: 3});
  await addMedicine(account, {
    name: 'Statin',
    compartment: 4,
    times: ['21:00'],
  });
  const rose = await stage.arrive(account);
  if (model) await rose.tap(model);
  await rose.pairBox();
  return {account, rose};
}

const aspirinLeft = (account, stock) =>
  eventually(async () =>
    expect((await listOf(account, 'medicines'))[0].stock).toBe(stock),
  );

test('pairing leads to the settings when denied, and one wrong code is one guess', async () => {
  const rose = await stage.arrive(await stage.senior());
  await rose.tap('Bluetooth permission');
  await rose.tap('Pill box');
  await rose.tap('Open phone settings');
  await rose.tap(/Practice box PB-/);
  const code = await rose.part('practice-code').first().innerText();
  await rose.type('Box code', code === '111111' ? '222222' : '111111');
  await rose.sees('That is not the code on the box');
  for (let taps = 0; taps < 6; taps++) await rose.tap('Pair');
  await rose.type('Box code', code);
  await rose.sees(/^Connected/);
});

test('an early unlock is refused, and Refill guides the count and locks again', async () => {
  const {rose} = await roseWithBox();
  await rose.onLid(4, 'Lock');
  await rose.tap('Unlock');
  await rose.sees('It opens for its next dose today at 20:30');
  await rose.tap('Refill');
  await rose.sees('Lid 4 is unlocked and lit');
  await rose.sees('Lit', 'lid-4');
  await rose.takeFromBox(4, 0);
  await rose.type('How many pills are in it now?', '56');
  await rose.tap('Finish refill');
  await rose.sees('56 left', 'compartment-4');
  await rose.sees(/Locked\s*56 pills/, 'lid-4');
  await rose.sees('During a refill', 'box-history');
});

test('a refill while a dose is due ends by asking, and counts the dose once', async () => {
  const {rose} = await roseWithBox({model: 'Full'});
  await stage.jumpTo('08:10');
  await rose.onLid(3, 'Refill');
  await rose.sees('unlocked and lit');
  await rose.takeFromBox(3, 1);
  await rose.type('How many pills are in it now?', '40');
  await rose.tap('Finish refill');
  await rose.tap(/The pill box has a question/);
  await rose.sees(/Did you take the Aspirin for today at 0?8:00/);
  await rose.tap('Yes');
  await rose.sees('40 left', 'compartment-3');
  await rose.tap('Back');
  await rose.seesInRound('8:00', 'Marked by Rose');
});

test('without counts, Today asks about an early opening, a wrong one and a second one', async () => {
  const {rose} = await roseWithBox({model: 'Full'});
  await rose.tap('Back');
  await stage.jumpTo('07:10');
  await rose.takeFromBox(3, 0);
  await rose.sees(/Compartment 3 was opened today at 0?7:10/);
  await rose.tap('No');
  await stage.jumpTo('08:02');
  await rose.takeFromBox(4, 0);
  await rose.sees('Compartment 3 was the one that was due');
  await rose.tap('No');
  await rose.takeFromBox(3);
  await stage.jumpTo('08:30');
  await rose.takeFromBox(3, 1);
  await rose.sees('That dose was already recorded');
  await rose.tap('No');
  await rose.openToDos();
  await rose.sees('The box counts 28 in compartment 3, and the app has 29');
});

test('with counts, an empty opening stays lit, and pills too many are put back', async () => {
  const {account, rose} = await roseWithBox();
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await rose.tap('Lock all');
  await rose.tap('Back');
  await stage.jumpTo('08:02');
  await rose.takeFromBox(3, 0);
  await rose.sees('No pill came out', 'question');
  await rose.sees(/Lit|Ringing/, 'lid-3');
  await rose.takeFromBox(3, 4);
  await rose.sees('Put 3 pills of Aspirin back', 'question');
  await rose.seesInRound('8:00', /Box opened .*\. 4 pills came out/);
  await aspirinLeft(account, 26);
  await tom.sees(/Rose.*too much/, 'status');

  await rose.tap('Put them back');
  await rose.tap('Refill: unlock');
  await rose.sees('Put 3 pills back in lid 3');
  await rose.takeFromBox(3, -3);
  await rose.tap('Done');
  await rose.sees('All done for now');
  await rose.sees('Locked', 'lid-3');
  await aspirinLeft(account, 29);
  await tom.sees('All is well', 'status');
});

test('distant family read of a wrong lid in the third person, and their OK leaves the question', async () => {
  const {account, rose} = await roseWithBox({model: 'Full'});
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await rose.tap('Back');
  await stage.jumpTo('08:02');
  await rose.takeFromBox(4, 0);
  await tom.sees('Rose opened the lid of Statin', 'status');
  await tom.openToDos();
  await tom.sees('Rose has not yet said whether any was taken', 'notice');
  await tom.tap('OK');
  await tom.seesNo('Rose opened the lid');
  await rose.tap('Yes', 'question');
  await rose.openRound('21:00');
  await rose.sees(/extra .*today at 0?8:02/i);
});

test('family far away sees a lock wait for the box, can take it back, and sees it confirmed', async () => {
  const {account, rose} = await roseWithBox();
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await rose.tap('Near the box');
  await tom.tap('Pill box');
  await tom.sees(/Last heard today/);
  await tom.onLid(4, 'Lock');
  await tom.sees('Waiting for the box: lock');
  await tom.tap('Unlock');
  await tom.seesNo('Waiting for the box');
  await tom.tap('Lock');
  await tom.tap('Close');
  await tom.sees('Waiting for the box: lock', 'compartment-4');
  await rose.tap('Near the box');
  await tom.sees('Locked until 20:30', 'compartment-4');
  await tom.seesNo('Waiting for the box');
});

test('a low battery, a power cut, a reset and forgetting are each explained', async () => {
  const {account, rose} = await roseWithBox();
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await rose.tap('Lock all');
  await rose.tap('15%');
  await rose.sees('Charge the pill box');
  await tom.sees('Charge the pill box', 'status');
  await rose.tap('Cut the power for a moment');
  await rose.sees('The box lost its memory', 'box-history');
  await rose.sees('Locked', 'lid-4');
  await rose.tap('Factory reset');
  await rose.sees('Lock not confirmed', 'compartment-4');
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
  const {rose} = await roseWithBox({model: 'Basic'});
  await rose.onLid(3, 'Lock');
  await rose.sees('This box cannot unlock itself');
  await rose.tap('Lock it anyway');
  await rose.tap('Close');
  await rose.tap('Back');
  await stage.jumpTo('08:01');
  await rose.tap('Unlock lid 3');
  await rose.sees('Lid 3 is unlocked');
  await rose.takeFromBox(3, 1);
  await rose.seesInRound('8:00', 'Box opened');
  await rose.sees('Locked', 'lid-3');
});

test('going back ends a refill, and an undone opening stays on the dose', async () => {
  const {rose} = await roseWithBox();
  await stage.jumpTo('07:57');
  await rose.onLid(3, 'Refill');
  await rose.sees('unlocked and lit');
  await rose.tap('Back');
  await rose.sees('Shut', 'lid-3');
  await rose.tap('Back');
  await stage.jumpTo('08:02');
  await rose.takeFromBox(3);
  await rose.openRound('8:00');
  await rose.tap('Undo');
  await rose.tap('Close');
  await rose.sees(
    /Compartment 3 was opened today at 0?8:02. If you took this dose then/,
    'doses-now',
  );
});
