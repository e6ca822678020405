import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';

const stage = stageForTests();

/** Counts the notes that the page plays. */
function countNotes() {
  const {start} = OscillatorNode.prototype;
  window.notesPlayed = 0;
  OscillatorNode.prototype.start = function (...times) {
    window.notesPlayed += 1;
    start.apply(this, times);
  };
}

test('a due dose rings the box, an opening takes it, and it all outlasts a restart', async () => {
  const rose = await stage.visitor();
  await rose.register();
  await rose.page.evaluate(countNotes);
  rose.taps = 0;
  await rose.addMedicine({time: '7.05', stock: '28', compartment: 3});
  expect(rose.taps).toBeLessThanOrEqual(6);
  await rose.tap('Back');
  await rose.pairBox();
  await rose.tap('Lock all');
  await rose.sees('Open for its dose', 'compartment-3');
  await rose.tap('Back');
  expect(await rose.page.evaluate(() => window.notesPlayed)).toBe(0);

  await stage.jumpTo('07:05:01');
  await rose.sees('Ringing', 'lid-3');
  await rose.page.waitForFunction(() => window.notesPlayed > 0);
  await rose.takeFromBox(3);
  await rose.sees('All done for now');
  await rose.sees('Locked', 'lid-3');

  await stage.server.restart();
  await rose.page.reload();
  const elsewhere = await stage.arrive(rose);
  for (const person of [rose, elsewhere]) {
    await person.seesInRound('7:05', /Box opened today at 0?7:05/);
    await person.tap('Pill box');
    await person.sees('27 left', 'compartment-3');
    await person.sees(/^Locked until tomorrow 0?6:35/, 'compartment-3');
  }
  await rose.sees(/^Connected/);
  await rose.sees('27 pills', 'lid-3');
});
