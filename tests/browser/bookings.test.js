import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {
  addCaretaker,
  book,
  bookAndAccept,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {addFamily, listOf, sendWrites} from '../support/client.js';
import {eventually} from '../support/eventually.js';

const stage = stageForTests();

let staff;
const approved = async profile =>
  addCaretaker(
    stage.server,
    (staff ??= await openConsole(stage.server)),
    profile,
  );

test('a caretaker across a zone line writes in the log of the client being visited', async () => {
  const {server} = stage;
  const account = await approved();
  const [rose, albert] = [await seniorAt(server), await seniorAt(server)];
  await sendWrites(albert, server.clock.now(), {
    type: 'editProfile',
    changes: {name: 'Albert'},
  });
  await bookAndAccept(server, rose, account, 4, 6);
  await bookAndAccept(server, albert, account, 6, 8);
  const carla = await stage.arrive(account, {timezoneId: 'Europe/London'});
  await carla.sees('About Rose');
  await carla.tap(
    /^Rose.*11:00 in Berlin to 13:00 in Berlin/,
    'bookings-accepted',
  );
  for (const text of [/^Berlin$/, 'Contact: Rose', rose.contact])
    await carla.sees(text, 'booking');
  await carla.tap('Back');

  const startPulse = async value => {
    await carla.tap('Write in the log');
    await carla.tap('Add reading');
    await carla.pick('Kind', 'Pulse');
    await carla.type('Pulse (bpm)', value);
  };
  await stage.jumpTo('12:55');
  await startPulse('61');
  // The next visit starts while this form is open.
  await stage.jumpTo('13:05');
  await carla.tap('Save');
  await stage.jumpTo('13:06');
  await carla.sees('About Albert');
  await startPulse('82');
  await carla.tap('Save');
  await eventually(async () =>
    expect([
      await listOf(rose, 'readings'),
      await listOf(albert, 'readings'),
    ]).toMatchObject([[{value1: 61}], [{value1: 82}]]),
  );
  await carla.tap('Back');
  await carla.tap('Rose');
  await stage.jumpTo('13:30');
  await carla.sees('About Rose');
});

test('an edited profile takes no abandoned photo, and keeps its bookings in review', async () => {
  const account = await approved();
  await bookAndAccept(stage.server, await seniorAt(stage.server), account);
  const carla = await stage.arrive(account, {permissions: ['camera']});
  await carla.tap('Edit profile', 'caretaker');
  await carla.tap('Open the camera');
  await carla.page.waitForFunction(
    () => document.querySelector('video')?.readyState === 4,
  );
  await carla.tap('Take the photo');
  await carla.control('Open the camera').waitFor();
  await carla.tap('Back');
  await carla.tap('Leave without saving');

  await carla.tap('Edit profile', 'caretaker');
  await carla.type('A few words about you', '');
  await carla.tap('Next');
  await carla.sees('Please fill this in');
  await carla.type('A few words about you', 'Also a doctor');
  await carla.seesNo('Please fill this in');
  await carla.tap('Next');
  await carla.tap('Next');
  await carla.tap('Save profile');
  await carla.sees('Pending review');
  await carla.sees('Rose', 'bookings-accepted');
  expect((await account.get('/caretakers/me')).body.photo).toBeNull();
});

test('a visit is on the senior’s Today until family cancels it, and she is told by whom', async () => {
  const account = await seniorAt(stage.server);
  const tom = await addFamily(stage.server, account);
  const id = await bookAndAccept(stage.server, tom, await approved());
  const rose = await stage.arrive(account);
  await rose.sees('Carla accepted the booking for Rose');
  await rose.sees('Carla visits, until 15:00', 'today');
  await tom.post(`/bookings/${id}/cancel`);
  await rose.sees('Tom cancelled the booking with Carla for Rose');
  await rose.seesNo('Carla accepted');
  await rose.sees('Nothing scheduled', 'today');
});

test('the search offers tomorrow, warns of a second booking, and explains a lost Cancel', async () => {
  const area = {geohash: 'u1x0e', name: 'Hamburg'};
  const account = await seniorAt(stage.server, area);
  const carla = await approved({area});
  const rose = await stage.arrive(account);
  await rose.tap('Care');
  await rose.tap('Recovery');
  await stage.jumpTo('07:00', 2);
  await rose.sees(/Thursday,? 4 February/);

  await book(stage.server, account, carla, 28, 30);
  await rose.tap('Search');
  await rose.tap('View Carla');
  await rose.tap('Request booking');
  await rose.sees('There is already a booking for these hours');
  await rose.control('Send a second request').waitFor();

  await stage.jumpTo('12:00', 2);
  await book(stage.server, account, carla, 22, 24);
  await rose.tap(/10:00 to 12:00/, 'clash');
  await rose.control('Cancel booking').waitFor();
  await stage.jumpTo('08:30', 3);
  await rose.sees('A request can be cancelled only until 2 hours before');
});
