import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addFamily, listOf, recordAll} from '../support/client.js';
import {seniorWithDischargeList} from '../support/dischargeList.js';
import {eventually} from '../support/eventually.js';
import {axeFaults, layoutFaults, settled} from '../support/layout.js';

const stage = stageForTests();

const AT_SIX = ['Metformin', 'Metoprolol', 'Warfarin'];
const AT_NINE = ['Atorvastatin', 'Insulin glargine', 'Latanoprost'];

const hasTaken = (account, names) =>
  eventually(async () => {
    const doses = await listOf(account, 'doses');
    const taken = doses.filter(({state}) => state === 'taken');
    expect(taken.map(({name}) => name).sort()).toEqual(names);
  });

async function roseWithLargeText() {
  const {account} = await seniorWithDischargeList(stage);
  await account.patch('/me', {textScale: 1.6, highContrast: true});
  const viewport = {width: 320, height: 568};
  return {account, rose: await stage.arrive(account, {viewport})};
}

async function looksRight({page}) {
  await page.setViewportSize({width: 320, height: 5000});
  await settled(page);
  expect(await layoutFaults(page)).toEqual([]);
  expect(await axeFaults(page, {highContrast: true})).toEqual([]);
}

test('a missed round comes under the finished one, and Undo takes back only the last tap', async () => {
  const {account, rose} = await roseWithLargeText();
  await stage.jumpTo('21:01');
  await rose.control('Snooze 10 minutes').scrollIntoViewIfNeeded();
  await rose.tap('I took these 3');
  const {y} = await rose.text('21:00 · 3 taken', 'finished').boundingBox();
  expect(y).toBeGreaterThan(0);
  await looksRight(rose);
  await rose.tap('I took these 3 for 18:00', 'doses-now');
  await rose.sees('You marked Metformin and 2 more for 18:00');
  await rose.tap('Undo');
  await rose.sees('18:00 · Missed', 'doses-now');
  await rose.sees('21:00 · 3 taken', 'finished');
  await hasTaken(account, AT_NINE);
});

test('when a round takes the place of a late one, its button asks which was taken', async () => {
  const {account, rose} = await roseWithLargeText();
  await stage.jumpTo('20:58');
  await rose.control('I took these 3 for 18:00').click({trial: true});
  await stage.jumpTo('21:01');
  await rose.tap('I took these 3');
  await rose.sees('Which were taken?');
  await looksRight(rose);
  await rose.tap('18:00 · Metformin, Metoprolol and Warfarin');
  await rose.sees('18:00 · 3 taken late', 'finished');
  await rose.sees('Due now', 'doses-now');
  await hasTaken(account, AT_SIX);
});

test('yesterday’s insulin taken just now cautions tonight’s, and family sees the two', async () => {
  const {account} = await seniorWithDischargeList(stage);
  await stage.jumpTo('21:05');
  await recordAll(account, 'taken', ['Insulin glargine']);
  const left = (await listOf(account, 'doses')).find(
    ({state}) => state === 'due',
  );
  await stage.jumpTo('20:15', 1);
  await account.post(`/doses/${left.id}/reports`, {state: 'taken'});
  await stage.jumpTo('21:00', 1);
  const rose = await stage.arrive(account);
  await rose.sees('Another dose of it was taken today at 20:15', 'doses-now');
  await rose.tap('I took these 3');
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await tom.sees('Two doses of Insulin glargine close together', 'status');
});

test('family’s Today tells what is due or skipped, and offline calls nothing missed', async () => {
  const {account} = await seniorWithDischargeList(stage);
  await stage.jumpTo('08:01');
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await tom.sees('Due now: Metformin and 4 more', 'status');
  await recordAll(account, 'taken', ['Prednisone']);
  await recordAll(account, 'skipped');
  await tom.sees('8:00 skipped', 'status');

  await tom.context.setOffline(true);
  await stage.jumpTo('10:01');
  await tom.sees('Doses may have been taken since', 'status');
  await recordAll(account, 'taken');
  await stage.jumpTo('11:10');
  await tom.sees('No news yet', 'today');
  await tom.seesNo(/not recorded|missed/i);
  await tom.context.setOffline(false);
  await stage.jumpTo('11:12');
  await tom.sees('83%', 'figures');
});

async function roseAwayFromBox() {
  const {account} = await seniorWithDischargeList(stage);
  const rose = await stage.arrive(account);
  await rose.pairBox();
  await rose.tap('Later');
  await rose.tap('Back');
  await rose.tap(/Near the box/);
  return {account, rose};
}

test('with the box out of reach, the warning comes before the rows and the button still shows', async () => {
  const {rose} = await roseAwayFromBox();
  await rose.page.setViewportSize({width: 390, height: 844});
  await stage.jumpTo('08:01');
  const [warning, row, button, tabs] = await Promise.all(
    [
      rose.text('The box is not connected', 'doses-now'),
      rose.text('Metformin', 'doses-now'),
      rose.control('I took these 5'),
      rose.page.getByRole('tablist'),
    ].map(part => part.boundingBox()),
  );
  expect(warning.y).toBeLessThan(row.y);
  expect(button.y + button.height).toBeLessThan(tabs.y);
});

test('an alert stops blaming a silent box once that has been heard', async () => {
  const {account, rose} = await roseAwayFromBox();
  const tom = await stage.arrive(await addFamily(stage.server, account));
  await stage.jumpTo('09:05');
  await tom.openToDos();
  await tom.sees('The pill box has not been heard from', 'notice');
  await rose.tap(/Near the box/);
  await stage.jumpTo('09:07');
  await tom.sees('The pill box was last heard from', 'notice');
});

test('a paused day says so, and offers no new schedule', async () => {
  const {account} = await seniorWithDischargeList(stage);
  await account.post(`${account.home}/pauses`, {
    from: '2027-02-01T05:00Z',
    until: '2027-02-05T00:00Z',
  });
  const rose = await stage.arrive(account);
  await rose.sees('All doses are paused', 'today');
  expect(await rose.control('Add schedule').count()).toBe(0);
});
