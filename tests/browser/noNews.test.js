import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addFamily, addMedicine, recordAll} from '../support/client.js';
import {seniorWithDischargeList} from '../support/dischargeList.js';

const stage = stageForTests();

/** Tom last hears at 07:00, and Rose and Otto then take their doses. */
async function tomLeftBehind(cutOff) {
  const {account} = await seniorWithDischargeList(stage);
  const family = await addFamily(stage.server, account);
  const other = await stage.senior({displayName: 'Otto'});
  await addMedicine(other);
  const {code} = (await other.post(`${other.home}/invites`, {})).body;
  await family.post('/invites/accept', {code});
  const tom = await stage.arrive(family);
  await tom.tap('Rose');
  await tom.sees('All is well', 'status');
  await cutOff(tom);
  await stage.jumpTo('08:05');
  for (const senior of [account, other]) await recordAll(senior, 'taken');
  await stage.jumpTo('09:30');
  return tom;
}

test('offline, a round, History, the doctor’s page and the switcher call no unheard dose missed', async () => {
  const tom = await tomLeftBehind(({context}) => context.setOffline(true));
  await tom.sees('No news while offline', 'status');
  expect(await tom.control(/needs attention/).count()).toBe(0);
  await tom.openRound('8:00');
  await tom.sees(/1 pill · No news yet/);
  expect(await tom.text(/missed/i).count()).toBe(0);
  await tom.tap(/^Metformin/);
  await tom.sees(/No news yet · 0?8:00/);
  await tom.tap('Close');
  await tom.tap('History');
  await tom.sees('Doses may have been taken since');
  expect(await tom.text(/missed/i, 'days').count()).toBe(0);
  expect(await tom.page.getByRole('img', {name: /missed/i}).count()).toBe(0);

  const [download] = await Promise.all([
    tom.page.waitForEvent('download'),
    tom.tap('Share with the doctor'),
  ]);
  const page = await readFile(await download.path(), 'utf8');
  expect(page).toContain('5 recent doses are left out');
  expect(page).not.toMatch(/<td>1 \(/);
});

test('an app that has just opened calls nothing missed before the server has answered', async () => {
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  const tom = await tomLeftBehind(({page}) => page.goto('about:blank'));
  await tom.page.route('**/me?*', async route => {
    await answered;
    await route.continue();
  });
  await tom.page.goto(stage.server.url);
  await tom.sees('Checking for news', 'status');
  expect(await tom.text(/not recorded|missed|All is well/i).count()).toBe(0);
  answer();
  await tom.sees('All is well', 'status');
  await tom.sees('100%', 'figures');
});
