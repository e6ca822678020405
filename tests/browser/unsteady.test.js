import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addMedicine} from '../support/client.js';
import {seniorWithDischargeList} from '../support/dischargeList.js';

const stage = stageForTests();

async function roseAtEight() {
  const account = await stage.senior();
  await addMedicine(account, {times: ['08:00', '20:00']});
  const rose = await stage.arrive(account);
  await stage.jumpTo('08:02');
  return rose;
}

/** Taps `first`, and at once `second`, as if that had come under the finger. */
async function doubleTap(person, first, second) {
  const {clock} = person.context;
  await person.control(first).click({trial: true});
  await clock.pauseAt(await person.page.evaluate(() => Date.now() + 5000));
  await person.control(first).dispatchEvent('click');
  await clock.runFor(400);
  await person.control(second).dispatchEvent('click');
  await clock.resume();
}

/** Leaves the clock paused, so that what the taps opened can be counted. */
async function twiceInHaste({page, context: {clock}}, tap) {
  await clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  for (let taps = 0; taps < 2; taps++) {
    await tap();
    await clock.runFor(400);
  }
}

test('a second tap does not undo the first', async () => {
  const rose = await roseAtEight();
  await doubleTap(rose, 'I took it', 'Undo');
  await rose.sees('All done for now');
  await rose.openRound('20:00');
  await doubleTap(rose, 'Skip', 'Undo');
  await rose.sees('Skipped by Rose');
  await rose.tap('Close');

  await rose.pairBox();
  await rose.openLid(1);
  await doubleTap(rose, 'Lock', 'Unlock');
  await rose.tap('Close');
  await rose.sees('Locked', 'lid-1');
});

test('a second tap does not answer the sheet that the first opened', async () => {
  const rose = await roseAtEight();
  await doubleTap(rose, /^20:00/, 'I took it early');
  await rose.sees('I took it early');
  await rose.tap('Close');

  await rose.tap('Settings');
  await doubleTap(rose, 'Delete my account', /delete/i);
  await rose.tap('Cancel');
  await rose.tap('Today');
  await rose.sees('Due now', 'today');
});

test('a control that waits out a second tap keeps the keyboard’s focus', async () => {
  const rose = await roseAtEight();
  const snooze = rose.control('Snooze 10 minutes');
  await snooze.click({trial: true});
  await snooze.press('Enter');
  await rose.sees('Snoozed until');
  expect(
    await rose
      .control(/^Snoozed until/, 'doses-now')
      .evaluate(button => button.matches(':focus')),
  ).toBe(true);
});

test('a second tap opens nothing where the first one’s button was', async () => {
  const {account} = await seniorWithDischargeList(stage);
  const rose = await stage.arrive(account, {
    viewport: {width: 390, height: 844},
  });
  await stage.jumpTo('18:01');
  const {page, context} = rose;
  const {x, y} = await rose.control('I took these 3').boundingBox();
  const tapThere = () => page.mouse.click(x + 100, y + 60);
  await twiceInHaste(rose, tapThere);
  expect(await page.getByTestId('sheet').count()).toBe(0);
  await context.clock.resume();
  await tapThere();
  await rose.part('sheet').waitFor();
});

test('a second tap opens nothing on the screen that the first one led to', async () => {
  const {account} = await seniorWithDischargeList(stage);
  const rose = await stage.arrive(account, {
    viewport: {width: 390, height: 844},
  });
  const {page, context} = rose;
  await rose.control('Medicines').click({trial: true});
  const {x, y, height} = await rose.control('Medicines').boundingBox();
  const tapThere = () => page.mouse.click(x + 40, y + height - 10);
  await twiceInHaste(rose, tapThere);
  expect(await rose.field('Name').count()).toBe(0);
  await context.clock.resume();
  await rose.sees('Levothyroxine', 'current');
  await tapThere();
  await rose.field('Name').waitFor();
});
