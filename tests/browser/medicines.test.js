import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {addMedicine, listOf} from '../support/client.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

test('sign-in says what is wrong beside the field, and where a local code is', async () => {
  const rose = await stage.visitor();
  await rose.type('E-mail or phone number', 'rose@example');
  await rose.tap('Send me a code');
  await rose.sees('This e-mail address is not complete');
  await rose.type('E-mail or phone number', ' 07911-123 456 ');
  await rose.tap('Send me a code');
  await rose.sees('Look for the code in the terminal');
  const code = stage.server.codeFor('+447911123456');
  for (const digit of code === '111111' ? '222222' : '111111')
    await rose.tap(digit);
  await rose.sees('That code is wrong');
  for (const digit of code) await rose.tap(digit);
  await rose.sees('Who are you?');
});

test('bad input is named beside its field, and the form keeps what was typed', async () => {
  const account = await stage.senior();
  const rose = await stage.arrive(account);
  await rose.tap('Add schedule');
  const typed = {
    Name: 'Digoxin',
    Amount: '0,3',
    Time: '25',
    'In stock': '30',
    'Last day': '01/03/2027',
  };
  await rose.tap('Set a first or last day');
  for (const [label, text] of Object.entries(typed))
    await rose.type(label, text);
  await rose.tap('Save medicine');
  for (const message of [
    'Use wholes, halves or quarters',
    'Type a time such as',
    'could be day first or month first',
  ])
    await rose.sees(message);
  await rose.tap('Back');
  await rose.tap('Keep editing');
  for (const [label, text] of Object.entries(typed))
    expect(await rose.field(label).inputValue()).toBe(text);

  await rose.type('Amount', '1');
  await rose.type('Time', '8 pm');
  await rose.sees('20:00, in the evening');
  await rose.tap('Add another time');
  await rose.type('Time 2', '8.30');
  await rose.tap('Add another time');
  await rose.type('Time 3', 'oops');
  await rose.tap('Remove time 3');
  await rose.type('Last day', '1 March 2027');
  await rose.pick('How often', 'Some days of the week');
  await rose.tap('Tuesday');
  await rose.tap('Save medicine');
  await rose.sees('2 doses to come', 'tomorrow-row');
  await eventually(async () =>
    expect((await listOf(account, 'medicines'))[0].schedule).toMatchObject({
      times: ['08:30', '20:00'],
      days: [2],
      endDate: '2027-03-01',
    }),
  );
});

test('a dose is snoozed, skipped and undone from the timeline, and an undone one is due again', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await rose.tap('Settings');
  await stage.jumpTo('08:02');
  await rose.sees(/Time for your 0?8:00 medicine/);
  await rose.tap('Show me');
  await rose.openRound('8:00');
  await rose.tap('Snooze 10 minutes');
  await rose.sees(/Snoozed until 0?8:12/);
  await rose.tap('Skip');
  await rose.sees('Skipped by Rose');
  await rose.tap('Undo');
  await rose.tap('Close');
  await rose.sees('Due now', 'today');
});

test('an edit from a stale form keeps the count, and a closer weekly dose asks when to start', async () => {
  const account = await stage.senior();
  await addMedicine(account, {schedule: {times: ['08:00'], days: [1]}});
  const rose = await stage.arrive(account);
  await stage.jumpTo('08:05');
  await rose.tap('Medicines');
  await rose.onMedicine('Aspirin', 'Edit');
  const [{id}] = await listOf(account, 'doses');
  await account.post(`/doses/${id}/reports`, {state: 'taken'});
  await rose.page.getByText('29 pills left').waitFor({state: 'attached'});
  await rose.tap('Monday');
  await rose.tap('Wednesday');
  await rose.tap('Save medicine');
  await rose.sees('When should the new schedule start?');
  const starts = await rose.page
    .getByRole('button', {name: /^Start /})
    .allInnerTexts();
  expect(starts.join()).toMatch(/10 February.*3 February/);
  await rose.tap(/Start .*10 February/);
  await rose.sees('29 pills left', 'medicine');
  await rose.tap('Back');
  await rose.sees(/10 February/, 'next-dose');
});

test('a medicine is refilled, stopped and started again', async () => {
  const account = await stage.senior();
  await addMedicine(account, {stock: 2, refillAt: 5});
  const rose = await stage.arrive(account);
  await rose.openToDos();
  await rose.tap('Refill Aspirin');
  await rose.type('How much did you add?', '28');
  await rose.tap('Add to stock');
  await rose.sees('Nothing is waiting');
  await rose.tap('Back');
  await rose.tap('Medicines');
  await rose.onMedicine('Aspirin', 'Edit');
  await rose.tap('Stop this medicine');
  await rose.tap('Yes, stop it');
  await rose.onMedicine('Aspirin', 'Start again');
  await rose.tap('Start again');
  await rose.sees('30 pills left', 'current');
  await rose.seesNo('Stopped');
});

test('offline, doses are made and taken; signing out warns; and it all syncs later', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await rose.sees('Aspirin', 'today');
  await rose.context.setOffline(true);
  await stage.jumpTo('08:05', 20);
  await rose.tap('I took it');
  await rose.sees('1 change is kept on this phone');
  await rose.tap('History');
  await rose.sees(/^6$/, 'week');
  await rose.tap('Back');
  await rose.tap('Settings');
  await rose.tap('Sign out');
  await rose.sees('1 change has not been sent yet');
  await rose.tap('Cancel');
  await rose.context.setOffline(false);
  await eventually(async () =>
    expect((await listOf(account, 'medicines'))[0].stock).toBe(29),
  );

  await rose.tap('Sign out');
  await rose.tap('Yes, sign out');
  await rose.sees('Welcome');
  expect(
    await rose.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toMatch(/Aspirin|Rose/);
});

test('an expired sign-in keeps the queue, and Today leads back in', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await rose.sees('Aspirin', 'today');
  await stage.jumpTo('08:05', 182);
  await rose.tap('I took the 8:00 dose');
  await rose.sees('Please sign in again');
  await rose.tap('Send me a code');
  await rose.sees('Enter your code');
  await rose.type('6-digit code', stage.server.codeFor(account.contact));
  await rose.seesInRound('8:00', 'Marked by Rose');
  await rose.seesNo('Please sign in again');
});

test('Travel: a Phoenix dose keeps its instant in Chicago, and the app names the difference', async () => {
  const account = await stage.senior({timezone: 'America/Phoenix'});
  await addMedicine(account, {times: ['21:00']});
  const rose = await stage.arrive(account, {
    timezoneId: 'America/Chicago',
    locale: 'en-US',
  });
  await rose.sees(/Sunday, 11:00\sPM in Phoenix/);
  await stage.jumpTo('04:58', 1);
  await rose.sees(/9:00\sPM in Phoenix/, 'doses-now');
  await rose.sees('Coming up', 'doses-now');
  await stage.jumpTo('05:00:01', 1);
  await rose.sees('Due now', 'doses-now');
  expect(await rose.text('Aspirin', 'today').count()).toBe(1);
});

test('a double, a dropped dose and a new zone are each asked about first', async () => {
  const account = await stage.senior();
  await addMedicine(account, {times: ['08:00', '20:00']});
  const rose = await stage.arrive(account);
  await stage.jumpTo('08:02');
  await rose.tap('I took it');
  await rose.tap('Medicines');
  await rose.tap('Add medicine');
  for (const [label, text] of Object.entries({
    Name: 'aspirin',
    Time: '9',
    'In stock': '1',
  }))
    await rose.type(label, text);
  await rose.tap('Save medicine');
  await rose.sees('Aspirin is already on the list');
  for (const name of [
    'Cancel',
    'Back',
    'Leave without saving',
    /^Aspirin/,
    'Edit',
    'Remove time 2',
    'Save medicine',
  ])
    await rose.tap(name);
  await rose.sees('today’s 20:00 dose is dropped');
  for (const name of [
    'Save the change',
    /^Aspirin/,
    'Edit',
    'Back',
    'Back',
    'Settings',
    /Rose’s profile/,
    /Tap to change/,
  ])
    await rose.tap(name);
  await rose.type('Country or large city', 'sydney');
  await rose.tap(/Sydney, Australia/);
  await rose.tap('Save profile');
  await rose.tap('Move, and wait the usual gap');
  await rose.tap('Today');
  await rose.sees(/3 February at 0?8:00/, 'next-dose');
});

test('yesterday’s missed dose can be corrected', async () => {
  const account = await stage.senior();
  await addMedicine(account, {times: ['22:00']});
  const rose = await stage.arrive(account);
  await stage.jumpTo('07:30', 1);
  await rose.tap('History');
  await rose.tap(/Missed: Aspirin/, 'days');
  await rose.tap(/^22:00/, 'history-day');
  await rose.tap('I did take it');
  await rose.tap('On time, yesterday at 22:00');
  await eventually(async () =>
    expect((await listOf(account, 'medicines'))[0].stock).toBe(29),
  );
});
