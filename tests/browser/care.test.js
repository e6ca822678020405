import {test} from 'node:test';
import {expect} from 'expect';
import {stageForTests} from '../support/browser.js';
import {
  addCaretaker,
  bookAndAccept,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {sendWrites} from '../support/client.js';

const stage = stageForTests();

let staff;
const approvedCaretaker = async profile =>
  addCaretaker(
    stage.server,
    (staff ??= await openConsole(stage.server)),
    profile,
  );

async function search(person) {
  await person.tap('Care');
  await person.tap('Recovery');
  await person.tap('Search');
}

test('acceptance 9: a caretaker is listed only once the console has approved them', async () => {
  const options = {
    permissions: ['camera', 'geolocation'],
    geolocation: {latitude: 48.13743, longitude: 11.57549},
  };
  const carla = await stage.visitor(options);
  const sent = [];
  carla.page.on('request', request =>
    sent.push(request.url() + request.postData()),
  );
  await carla.register('I work as a caretaker', 'Mona');
  await carla.tap('Open the camera');
  await carla.page.waitForFunction(
    () => document.querySelector('video')?.readyState === 4,
  );
  expect((await carla.page.locator('video').boundingBox()).height).toBe(280);
  await carla.tap('Take the photo');
  await carla.control('Open the camera').waitFor();
  const about = {
    'A few words about you': 'Calm and patient',
    Qualifications: '<b>Nurse</b>',
    Languages: 'German',
  };
  for (const [label, text] of Object.entries(about))
    await carla.type(label, text);
  await carla.tap('Next');
  await carla.tap('Recovery');
  await carla.type('Hourly rate', '22,50');
  await carla.type('Currency', 'eur');
  await carla.tap('Next');
  await carla.tap('Choose an area');
  await carla.tap('This phone is there now');
  await carla.sees('The area that a phone reported');
  await carla.tap('Send for review');
  await carla.sees('Pending review');
  expect(sent.join()).not.toMatch(/48\.137|11\.575/);

  const account = await stage.senior();
  await stage.loadPlaces(account);
  const rose = await stage.arrive(account, {permissions: []});
  await rose.tap('Care');
  await rose.tap('Choose an area');
  await rose.tap('This phone is there now');
  await rose.sees('Type a city or postcode instead');
  await rose.type('City or postcode', 'munich');
  await rose.tap('Find');
  await rose.tap(/Munich, Bavaria, Germany/);
  await search(rose);
  await rose.sees('No caretaker is free nearby');

  const chief = await stage.visitor();
  await chief.page.goto(`${stage.server.url}/console`);
  await chief.type('Staff e-mail', 'chief@example.com');
  await chief.type(
    '6-digit code',
    await stage.server.nextCodeFor('chief@example.com', () =>
      chief.tap('Send me a code'),
    ),
  );
  await chief.tap('Sign in');
  await chief.sees('<b>Nurse</b>');
  await chief.tap('Approve');
  await carla.sees('Families nearby can find you');

  await rose.tap('Back');
  await rose.tap('Search');
  for (const text of ['Mona', 'Verified', '22.50 EUR an hour'])
    await rose.sees(text, 'caretaker');
  await rose
    .part('caretaker')
    .locator('img[src^="data:image/jpeg"]')
    .waitFor({state: 'attached'});

  await chief.page.getByRole('link', {name: 'Approved'}).click();
  await chief.text('Suspend…').click();
  await chief.sees('Suspend Mona? Their open bookings are cancelled');
  await chief.tap('Yes, suspend and cancel bookings');
  await carla.sees('Families cannot find you');
});

test('acceptance 10: four hours at 20 are 80.00, and acceptance shows on both phones', async () => {
  const area = {geohash: 'u1x0e', name: 'Hamburg'};
  const carla = await stage.arrive(await approvedCaretaker({area}));
  const rose = await stage.arrive(await seniorAt(stage.server, area));
  await search(rose);
  await rose.tap('View Carla');
  await rose.sees('Registered nurse');
  await rose.tap('Request booking');
  await rose.sees('4 hours');
  await rose.sees('Estimated cost: 80.00 EUR');
  await rose.tap('Send request');
  await rose.sees('Requested', 'booking');

  await carla.sees('1 new request');
  expect(await carla.text(/Rose|penicillin/).count()).toBe(0);
  await carla.tap('Accept');
  await carla.tap('Yes, accept it');
  await carla.sees('Accepted', 'bookings-accepted');
  await carla.sees('Allergic to penicillin');
  await rose.sees('Accepted', 'booking');

  await stage.jumpTo('14:01', 1);
  await rose.tap('5');
  await rose.tap('Send rating');
  await rose.sees('Rated 5 of 5');
});

test('acceptance 11: a caretaker’s milestone is refused 25 hours after the booking', async () => {
  const account = await approvedCaretaker();
  const senior = await seniorAt(stage.server);
  await bookAndAccept(stage.server, senior, account, 4, 8);
  const carla = await stage.arrive(account);
  await stage.jumpTo('14:00', 1);
  await carla.tap('Write in the log');
  await carla.tap('Milestones');
  const startMilestone = async title => {
    await carla.tap('Add milestone');
    await carla.type('What happened?', title);
  };
  await startMilestone('Walked to the gate');
  await carla.tap('Save');
  await carla.sees('by Carla', 'milestones');

  // Even offline, the form closes when the time has run out.
  await startMilestone('Climbed the stairs');
  await carla.context.setOffline(true);
  await stage.jumpTo('16:00', 1);
  await carla.sees('You are no longer in Rose’s care circle');
  expect(await carla.control(/^(Save|Write in the log)$/).count()).toBe(0);
  const at = stage.server.clock.now();
  const write = {
    type: 'saveMilestone',
    entryId: 'late',
    milestone: {title: 'Late', at},
  };
  const {status} = await sendWrites({...account, home: senior.home}, at, write);
  expect([403, 404]).toContain(status);
});

test('the marketplace asks for a connection, and an account can be deleted', async () => {
  const account = await stage.senior();
  const rose = await stage.arrive(account);
  await rose.tap('Care');
  await rose.sees('Find a caretaker');
  await stage.server.restart(() => rose.sees('Connect to browse caretakers'));
  await rose.sees('Find a caretaker');
  await rose.tap('Settings');
  await rose.tap('Delete my account');
  await rose.sees('will be deleted for good, for your family too');
  await rose.tap('Yes, delete it all');
  await rose.sees('Welcome');
  expect((await account.get('/me')).status).toBe(401);
});
