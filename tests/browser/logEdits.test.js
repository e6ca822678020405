import {test} from 'node:test';
import {expect} from 'expect';
import {DAY, HOUR} from '../../domain/time.js';
import {stageForTests} from '../support/browser.js';
import {addFamily, listOf, sendWrites} from '../support/client.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();
const now = () => stage.server.clock.now();

const addReading = (person, daysAgo, reading) =>
  person.post(`${person.home}/readings`, {
    at: new Date(now() - daysAgo * DAY),
    ...reading,
  });

test('entries older than the phone keeps are shown, edited and deleted', async () => {
  const account = await stage.senior();
  await addReading(account, 200, {type: 'bp', value1: 150, value2: 95});
  const rose = await stage.arrive(account);
  await rose.tap('Health');
  await rose.tap('Show earlier readings');
  await rose.tap(/150\/95/);
  await rose.type('The upper number (mmHg)', '140');
  await rose.tap('Save');
  await eventually(async () =>
    expect(await listOf(account, 'readings')).toMatchObject([{value1: 140}]),
  );
  await rose.tap(/140\/95/);
  await rose.tap('Delete');
  await rose.tap('Yes, delete it');
  await rose.sees('No earlier ones found');

  await rose.tap('Milestones');
  await rose.tap('Add milestone');
  await rose.type('What happened?', 'New hip');
  await rose.type('Date', '3 May 2021');
  await rose.tap('Save');
  await eventually(async () =>
    expect(await listOf(account, 'milestones')).toHaveLength(1),
  );
  await rose.page.reload();
  await rose.tap('Health');
  await rose.tap('Milestones');
  await rose.sees('New hip', 'milestones');
});

test('a reading keeps its exact value, its own kind and no mended error', async () => {
  const account = await stage.senior();
  await addReading(account, 1, {type: 'weight', value1: 72.45});
  await addReading(account, 2, {type: 'weight', value1: 159.75, unit: 'lb'});
  await addReading(account, 3, {type: 'bp', value1: 185, value2: 80});
  const rose = await stage.arrive(account);
  await rose.tap('Health');
  for (const row of [/72\.45 kg/, /159\.7 lb/]) {
    await rose.tap(row, 'readings');
    await rose.type('Note', 'After breakfast');
    await rose.tap('Save');
  }
  const note = 'After breakfast';
  await eventually(async () =>
    expect((await listOf(account, 'readings')).slice(0, 2)).toMatchObject([
      {value1: 72.45, note},
      {value1: 72.46, note},
    ]),
  );

  await rose.tap('Add reading');
  await rose.type('Weight (kg)', '135');
  await rose.pick('Kind', 'Blood pressure');
  expect(await rose.field('The upper number (mmHg)').inputValue()).toBe('');
  await rose.type('The upper number (mmHg)', '80');
  await rose.type('The lower number (mmHg)', '90');
  await rose.tap('Save');
  await rose.sees('Are they swapped?');
  await rose.type('The upper number (mmHg)', '130');
  await rose.seesNo('Are they swapped?');
  await rose.tap('Save');
  await rose.sees(/^0$/, 'trend');
});

test('an open appointment form undoes no move, and brings back nothing deleted', async () => {
  const account = await stage.senior();
  const tom = await addFamily(stage.server, account);
  const byTom = (type, fields) =>
    sendWrites(tom, now(), {type, entryId: 'a', ...fields});
  const at = Date.parse('2027-02-01T14:00+01:00');
  await byTom('saveAppointment', {
    appointment: {title: 'Eyes', kind: 'check', remindMin: 60, at},
  });
  const rose = await stage.arrive(account);
  await rose.tap(/Eyes/, 'today');
  await rose.type('Place', 'Clinic');
  await byTom('editAppointment', {changes: {at: at + HOUR}});
  await rose.tap('Save');
  await rose.tap(/15:00.*Eyes · Clinic/, 'today');

  await rose.type('Place', 'Hospital');
  const isHeard = rose.page.waitForResponse(/sync/);
  await byTom('deleteAppointment');
  await isHeard;
  await rose.tap('Save');
  await rose.sees('This was deleted in the meantime');
  expect(await rose.field('Place').inputValue()).toBe('Hospital');
});
