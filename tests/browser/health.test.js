import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {expect} from 'expect';
import {DAY} from '../../domain/time.js';
import {stageForTests} from '../support/browser.js';
import {addFamily, addMedicine, listOf, sendWrites} from '../support/client.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

const addReading = (person, daysAgo, reading) =>
  person.post(`${person.home}/readings`, {
    at: new Date(stage.server.clock.now() - daysAgo * DAY),
    ...reading,
  });

test('acceptance 8: a pulse of 250 is rejected with its range', async () => {
  const account = await stage.senior();
  const rose = await stage.arrive(account);
  await rose.tap('Health');
  await rose.tap('Add reading');
  await rose.tap(/: Blood pressure/);
  await rose.tap('Pulse');
  await rose.type('Pulse (bpm)', '250');
  await rose.tap('Save');
  await rose.sees('Pulse must be from 30 to 220 bpm.');
  expect(await listOf(account, 'readings')).toEqual([]);
});

test('a reading is typed offline in °F with a comma, flagged, edited and deleted', async () => {
  const account = await stage.senior();
  const rose = await stage.arrive(account);
  await rose.sees('Nothing scheduled');
  await rose.context.setOffline(true);
  await rose.tap('Health');
  await rose.tap('Add reading');
  await rose.tap(/: Blood pressure/);
  await rose.tap('Temperature');
  await rose.tap('°F');
  await rose.type('Temperature (°F)', '101,3');
  await rose.tap('Save');
  await rose.sees('High', 'readings');
  await rose.tap('Today');
  await rose.sees('Temperature 101.3 °F', 'latest-reading');
  await rose.context.setOffline(false);
  await eventually(async () =>
    expect(await listOf(account, 'readings')).toMatchObject([
      {value1: 38.5, unit: '°C', authorName: 'Rose'},
    ]),
  );

  await rose.tap('Health');
  await rose.tap(/Temperature 101/);
  await rose.type('Temperature (°F)', '98.6');
  await rose.tap('Save');
  await rose.tap(/Temperature 98.6/);
  await rose.tap('Delete');
  await rose.tap('Yes, delete it');
  await eventually(async () =>
    expect(await listOf(account, 'readings')).toEqual([]),
  );
});

test('the chart loads only when shown, and another’s entries cannot be opened', async () => {
  const account = await stage.senior();
  const tom = await addFamily(stage.server, account);
  for (const days of [1, 5, 9, 200])
    await addReading(tom, days, {
      type: 'bp',
      value1: 120 + (days % 50),
      value2: 80,
    });
  const rose = await stage.arrive(account);
  await rose.sees('121/80', 'latest-reading');
  const isChartFetched = rose.page.waitForResponse(/canvaskit.*wasm/);
  await rose.tap('Health');
  await isChartFetched;
  await rose.sees('by Tom', 'readings');
  await rose.part('trend').locator('canvas').waitFor();
  await rose.sees(
    'Lowest 121/80 mmHg, highest 129/80 mmHg, latest 121/80 mmHg',
    'trend',
  );
  expect(await rose.control(/Blood pressure 1/).count()).toBe(0);
  await rose.tap('Show earlier readings');
  await rose.sees('Blood pressure 120/80', 'readings');
});

test('an appointment shows on Today, reminds at its offset and saves as a calendar file', async () => {
  const rose = await stage.arrive(await stage.senior());
  await rose.tap(/^Appointments/);
  await rose.tap('Add appointment');
  for (const [label, text] of Object.entries({
    Title: 'Dr Weber; eyes',
    Date: '1 Feb 2027',
    Time: '2 pm',
    Place: 'Clinic',
  })) {
    await rose.type(label, text);
  }
  await rose.tap('3 hours before');
  await rose.tap('Save');
  const [download] = await Promise.all([
    rose.page.waitForEvent('download'),
    rose.tap('Add to calendar'),
  ]);
  const file = await readFile(await download.path(), 'utf8');
  expect(file.split('\r\n')).toEqual(
    expect.arrayContaining([
      'SUMMARY:Dr Weber\\; eyes',
      'DTSTART:20270201T130000Z',
    ]),
  );
  await rose.tap('Back');
  await rose.sees('Dr Weber', 'today');
  await rose.sees('Today at 14:00', 'next-appointment');
  await stage.jumpTo('11:00:01');
  await rose.sees('Appointment today at 14:00');
});

test('reminders at one moment are each shown, the dose first', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const now = stage.server.clock.now();
  const at = Date.parse('2027-02-01T09:00+01:00');
  await sendWrites(account, now, {
    type: 'saveAppointment',
    entryId: 'a',
    appointment: {title: 'Eyes', kind: 'check', remindMin: 60, at},
  });
  const rose = await stage.arrive(account);
  await rose.sees('Eyes', 'today');
  await rose.tap('Settings');
  await stage.jumpTo('08:00:01');
  await rose.sees(/Time for your 0?8:00 medicine/);
  await rose.tap('Show me');
  await rose.sees(/Appointment today at 0?9:00/);
});

test('a page that slept for months wakes to one reminder', async () => {
  const account = await stage.senior();
  await addMedicine(account);
  const rose = await stage.arrive(account);
  await rose.tap('Settings');
  await stage.jumpTo('08:00:01');
  await rose.tap('Show me');
  await rose.sees('Due now', 'doses-now');
  await rose.tap('Settings');
  await stage.jumpTo('08:05', 50);
  await rose.tap('Show me');
  await rose.sees('Due now', 'doses-now');
  await rose.seesNo('Show me');
});

test('Medicine Info has a summary, or says that it is unavailable', async () => {
  const account = await stage.senior();
  for (const name of ['LIPITOR', 'Lipitr', 'Metformin'])
    await addMedicine(account, {name, strength: '20 mg'});
  const rose = await stage.arrive(account);
  await rose.tap('Medicines');
  await rose.onMedicine('LIPITOR', 'Info');
  await rose.sees('Lowers cholesterol');
  await rose.sees('has not been clinically reviewed');
  for (const name of ['Lipitr', 'Metformin']) {
    await rose.tap('Back');
    await rose.context.setOffline(name === 'Metformin');
    await rose.onMedicine(name, 'Info');
    await rose.sees('Information unavailable');
  }
});
