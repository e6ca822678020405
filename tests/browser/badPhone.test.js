import {test} from 'node:test';
import {expect} from 'expect';
import {DAY, MINUTE} from '../../domain/time.js';
import {stageForTests} from '../support/browser.js';
import {addMedicine, listOf} from '../support/client.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

const onlyTodayIsTaken = account =>
  eventually(async () => {
    const [today, tomorrow] = await listOf(account, 'doses');
    expect([today.state, tomorrow.state]).toEqual(['taken', 'pending']);
  });

test('a phone with a damaged copy and a wrong clock records the right dose, and empties with its account', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await stage.jumpTo('08:02');
  await rose.control('I took it').waitFor();
  await rose.context.clock.setSystemTime(stage.server.clock.now() + DAY);
  await rose.page.reload();
  await rose.sees(/It is really Monday.* at 0?8:0/);
  await rose.tap('I took it');
  await onlyTodayIsTaken(account);

  await rose.page.evaluate(
    key => localStorage.setItem(key, localStorage.getItem(key).slice(0, 99)),
    `v2/senior/${account.seniorId}/copy`,
  );
  await rose.page.reload();
  await rose.sees('All done for now');

  await account.delete('/me');
  await rose.sees('This account was deleted');
  await rose.control('Send me a code').waitFor();
});

test('a tap on tomorrow’s dose, just as the clock is put back, records nothing and says so', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await stage.jumpTo('08:02');
  await rose.control('I took it').waitFor();
  await rose.context.setOffline(true);
  await rose.context.clock.pauseAt(stage.server.clock.now() + DAY);
  await rose.sees('Tuesday 2 February');
  await rose.context.clock.setSystemTime(stage.server.clock.now());
  await rose.tap('I took it');
  await rose.context.clock.resume();
  await rose.sees('This phone’s time has just changed');
  await rose.tap('Close');
  await stage.jumpTo('08:04');
  await rose.context.setOffline(false);
  await rose.sees('Monday 1 February');
  await rose.tap('I took it');
  await onlyTodayIsTaken(account);
});

test('a tap on yesterday’s dose, just as the clock leaps ahead, records nothing and says so', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await stage.jumpTo('08:02');
  await rose.control('I took it').waitFor();
  await rose.context.setOffline(true);
  await rose.context.clock.pauseAt(stage.server.clock.now() + MINUTE);
  stage.server.clock.advance(DAY);
  await rose.context.clock.setSystemTime(stage.server.clock.now());
  await rose.tap('I took it');
  await rose.context.clock.resume();
  await rose.sees('This phone’s time has just changed');
  await rose.tap('Close');
  await stage.jumpTo('08:04', 1);
  await rose.context.setOffline(false);
  await rose.sees('Tuesday 2 February');
  await rose.tap('I took it');
  await eventually(async () => {
    const [monday, tuesday] = await listOf(
      account,
      'doses?from=2027-02-01T00:00Z&to=2027-02-03T00:00Z',
    );
    expect([monday.state, tuesday.state]).toEqual(['missed', 'taken']);
  });
});
