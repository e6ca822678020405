import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {expect} from 'expect';
import sharp from 'sharp';
import {HOUR} from '../../domain/time.js';
import {FORMAT} from '../../domain/writes.js';
import {CONSOLE_ROUTES} from '../../server/console/pages.js';
import {ROUTES} from '../../server/routes/index.js';
import {
  PROFILE,
  addCaretaker,
  book,
  bookAndAccept,
  hoursAhead,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {
  addFamily,
  addMedicine,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

// A caretaker is `asked` before a booking, `booked` during it, and `past` 25 hours after.
const CARETAKERS = ['asked', 'booked', 'past'];
const CIRCLE = ['family', 'senior'];
const SEES = [...CIRCLE, 'booked'];
const SIGNED_IN = ['stranger', 'removed', ...CIRCLE, ...CARETAKERS];
const ANYONE = ['nobody', ...SIGNED_IN];

const NEW_MEDICINE = {name: 'B', stock: 1, schedule: {times: ['9']}};
const PHOTO = await sharp({
  create: {width: 9, height: 9, channels: 3, background: 'red'},
})
  .jpeg()
  .toBuffer();

/**
 * Each is [who gets past the guard, the body or query]. `:id` in a booking's
 * route is the request that `asked` has had. Rows run in this order.
 */
const TABLE = {
  'get /health': [ANYONE],
  'post /auth/code': [ANYONE, () => ({contact: `${randomUUID()}@example.com`})],
  'post /auth/verify': [[], () => ({contact: 'a@example.com', code: '000000'})],
  'get /me': [SIGNED_IN],
  'patch /me': [SIGNED_IN, () => ({textScale: 1.3})],
  'get /notices': [SIGNED_IN],
  'get /places': [SIGNED_IN, () => ({q: '10001'})],
  'get /medicine-info': [SIGNED_IN, () => ({name: 'aspirin'})],
  'get /seniors': [SIGNED_IN],
  'get /bookings': [SIGNED_IN],
  'post /seniors': [
    ['stranger', 'removed', ...CIRCLE],
    () => ({name: 'Al', timezone: 'UTC'}),
  ],
  'post /invites/preview': [SIGNED_IN, () => ({code: 'AAAAAAAA'})],
  'post /invites/accept': [SIGNED_IN, () => ({code: 'AAAAAAAA'})],
  'post /seniors/:id/invites': [CIRCLE, () => ({})],
  'delete /seniors/:id/members/:userId': [CIRCLE],
  'delete /seniors/:id': [CIRCLE],
  'get /seniors/:id/medicines': [SEES],
  'post /seniors/:id/medicines': [CIRCLE, () => NEW_MEDICINE],
  'patch /medicines/:id': [CIRCLE, () => ({strength: '1 mg'})],
  'get /seniors/:id/doses': [SEES],
  'post /doses/:id/reports': [SEES, () => ({state: 'taken'})],
  'post /medicines/:id/doses': [SEES, () => ({amount: 1})],
  'delete /medicines/:id': [CIRCLE],
  'get /seniors/:id/pauses': [SEES],
  'post /seniors/:id/pauses': [CIRCLE, () => pauseAhead()],
  'patch /seniors/:id/pauses/:pauseId': [CIRCLE, () => pauseAhead()],
  'put /seniors/:id/box': [CIRCLE, () => ({id: 'PB-1', firmware: '1'})],
  'get /seniors/:id/box': [SEES],
  'post /seniors/:id/box/events': [
    CIRCLE,
    () => ({events: [{ev: 'opened', c: 1, t: 5}]}),
  ],
  'get /seniors/:id/milestones': [SEES],
  'get /seniors/:id/readings': [SEES],
  'post /seniors/:id/readings': [SEES, () => ({type: 'pulse', value1: 70})],
  'post /seniors/:id/sync': [SEES, () => ({format: FORMAT, writes: []})],
  // These admit only a seal that the server made.
  'post /auth/put-back': [[], () => ({user: {}, seal: '0'.repeat(32)})],
  'post /seniors/:id/put-back': [
    [],
    () => ({knownVersion: 1, seal: '0'.repeat(32), records: []}),
  ],
  'get /caretakers/me': [CARETAKERS],
  'put /caretakers/me': [CARETAKERS, () => PROFILE],
  'get /seniors/:id/caretakers': [
    CIRCLE,
    () => ({
      services: 'recovery',
      radiusKm: 10,
      ...hoursAhead(server, 200, 204),
    }),
  ],
  'post /seniors/:id/bookings': [
    CIRCLE,
    () => ({
      caretakerId: people.past.user.id,
      services: ['recovery'],
      ...hoursAhead(server, 200, 204),
    }),
  ],
  'get /bookings/:id': [[...CIRCLE, 'asked']],
  'post /bookings/:id/rate': [CIRCLE, () => ({rating: 5})],
  'post /bookings/:id/decline': [['asked']],
  'post /bookings/:id/accept': [['asked']],
  'post /bookings/:id/cancel': [[...CIRCLE, 'asked']],
  'put /caretakers/me/photo': [CARETAKERS, () => PHOTO],
  'get /console': [ANYONE],
  'post /console/code': [ANYONE],
  'post /console/sign-in': [ANYONE],
  'post /console/decisions': [[]],
  'post /console/sign-out': [[]],
  'post /auth/sign-out': [SIGNED_IN],
  'delete /me': [SIGNED_IN],
};

let server;
let people;
let ids;

function pauseAhead() {
  const {start: from, end: until} = hoursAhead(server, 300, 320);
  return {from, until};
}

before(async () => {
  server = await startTestServer();
  const staff = await openConsole(server);
  const senior = await seniorAt(server);
  const [asked, booked, past] = await Promise.all(
    CARETAKERS.map(() => addCaretaker(server, staff)),
  );
  const medicine = await addMedicine(senior);
  await bookAndAccept(server, senior, past, 4, 6);
  await bookAndAccept(server, senior, booked, 30, 40);
  const [family, removed] = [
    await addFamily(server, senior),
    await addFamily(server, senior),
  ];
  await sendWrites(senior, MONDAY_MORNING, {
    type: 'removeMember',
    userId: removed.user.id,
  });
  server.clock.advance(31 * HOUR);
  people = {
    nobody: {},
    stranger: await signUp(server, 'senior'),
    removed,
    family,
    senior,
    asked,
    booked,
    past,
  };
  ids = {
    seniors: senior.seniorId,
    medicines: medicine.id,
    doses: (await listOf(senior, 'doses'))[0].id,
    pause: (await senior.post(`${senior.home}/pauses`, pauseAhead())).body.id,
    bookings: (await book(server, senior, asked, 100, 104)).body.id,
  };
});
after(() => server.stop());

function call({token}, route, input) {
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace(':id', ids[pattern.split('/')[1]])
    .replace(':pauseId', ids.pause)
    .replace(':userId', people.removed.user.id);
  const isPhoto = Buffer.isBuffer(input);
  const query = method === 'get' ? `?${new URLSearchParams(input)}` : '';
  return fetch(server.url + path + query, {
    method: method.toUpperCase(),
    body:
      (method !== 'get' && (isPhoto ? input : JSON.stringify(input))) ||
      undefined,
    headers: {
      'Content-Type': isPhoto ? 'image/jpeg' : 'application/json',
      Authorization: `Bearer ${token}`,
    },
  });
}

test('the table has every route', () => {
  const routes = [
    ...ROUTES.map(({method, path}) => `${method} ${path}`),
    ...CONSOLE_ROUTES,
  ];
  expect(Object.keys(TABLE).sort()).toEqual(routes.sort());
});

test('lists show a senior only to their circle', async () => {
  const shown = {};
  for (const name of SIGNED_IN) {
    const lists = await Promise.all(
      ['/seniors', '/me', '/notices'].map(path => people[name].get(path)),
    );
    shown[name] = JSON.stringify(lists).includes(ids.seniors);
  }
  expect(SIGNED_IN.filter(name => shown[name])).toEqual(SEES);
  const listed = async name =>
    (await people[name].get('/bookings')).body.items.length;
  expect(
    await Promise.all(['stranger', 'removed', 'family', 'asked'].map(listed)),
  ).toEqual([0, 0, 3, 1]);
});

test('a caretaker’s queued writes change no medicine, box, circle or appointment', async () => {
  const at = server.clock.now();
  const {body} = await sendWrites(
    {...people.booked, home: people.senior.home},
    at,
    {type: 'moveStock', medicineId: ids.medicines, kind: 'refill', amount: 1},
    {type: 'setLock', no: 1, on: true},
    {type: 'removeMember', userId: people.family.user.id},
    {type: 'editProfile', changes: {name: 'X'}},
    {type: 'deleteAppointment', entryId: 'a'},
    {type: 'editAppointment', entryId: 'a', changes: {title: 'X'}},
    {type: 'keepBoth', medicineIds: [ids.medicines, 'b']},
  );
  expect(body.results.map(({refusal}) => refusal.code)).toEqual(
    Array(7).fill('notAllowed'),
  );
});

for (const [route, [allowed, inputOf]] of Object.entries(TABLE)) {
  test(`${route} admits ${allowed.join(', ') || 'none of them'}`, async () => {
    const endsSession = /sign-out|delete \/me$/.test(route);
    const admitted = [];
    for (const [name, person] of Object.entries(people)) {
      const caller =
        endsSession && person.contact
          ? await signUp(server, 'family', {contact: person.contact})
          : person;
      const {status} = await call(caller, route, inputOf?.());
      expect(status).toBeLessThan(500);
      if (![401, 403, 404].includes(status)) admitted.push(name);
    }
    expect(admitted.sort()).toEqual([...allowed].sort());
  });
}
