import {after, before, beforeEach, test} from 'node:test';
import {expect} from 'expect';
import sharp from 'sharp';
import {cellOf} from '../../domain/care/distance.js';
import {DAY, HOUR} from '../../domain/time.js';
import {
  PROFILE,
  STAFF,
  addCaretaker,
  book,
  bookAndAccept,
  hoursAhead,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {addFamily, sendWrites, signUp} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

let server;
let staff;
before(async () => {
  server = await startTestServer();
  staff = await openConsole(server);
});
after(() => server.stop());
beforeEach(() => server.clock.set(MONDAY_MORNING));

const areaAt = (latitude, longitude) => ({
  geohash: cellOf({latitude, longitude}),
});
const searchPath = (person, fields) =>
  `${person.home}/caretakers?${new URLSearchParams({services: 'recovery', radiusKm: 25, ...hoursAhead(server, 4, 8), ...fields})}`;
const namesFound = async (person, fields) =>
  (await person.get(searchPath(person, fields))).body.items.map(
    ({displayName}) => displayName,
  );
const stateOf = async (person, id) =>
  (await person.get(`/bookings/${id}`)).body.state;
const codeOf = async request => (await request).body.error?.code;
const toldStates = async person =>
  (await person.get('/notices')).body.items.map(({state}) => state).sort();
const pair = async () => [
  await seniorAt(server),
  await addCaretaker(server, staff),
];

test('search honours service, time and both radii, nearest first, across the date line', async () => {
  const rose = await seniorAt(server, areaAt(-16.8, 179.99));
  const add = (displayName, longitude, profile, by = staff) =>
    addCaretaker(server, by, {
      displayName,
      area: areaAt(-16.8, longitude),
      ...profile,
    });
  await add('Further', 179.85);
  await add('Over the line', -179.99);
  await add('Beyond the search', 179.6, {radiusKm: 100});
  await add('Will not travel', 179.85, {radiusKm: 10});
  await add('Other service', 179.99, {services: ['companionship']});
  await add('Weekends', 179.99, {
    availability: {days: [0, 6], from: '8', to: '18'},
  });
  await add('Pending', 179.99, {}, null);
  await bookAndAccept(server, rose, await add('Busy', 179.99), 7, 10);
  const tom = await addFamily(server, rose);
  expect(await namesFound(tom)).toEqual(['Over the line', 'Further']);
  expect(await namesFound(tom, {radiusKm: 50})).toEqual([
    'Over the line',
    'Further',
    'Beyond the search',
  ]);
  expect(JSON.stringify((await tom.get(searchPath(tom))).body)).not.toMatch(
    /geohash|"lat"|example\.com/,
  );
});

test('a long list of caretakers comes in pages', async () => {
  const rose = await seniorAt(server, areaAt(10, 10));
  for (let index = 0; index < 23; index++)
    await addCaretaker(server, staff, {
      area: areaAt(10 + (index % 3) / 20, 10),
    });
  const {body: first} = await rose.get(searchPath(rose));
  const {body: second} = await rose.get(searchPath(rose, {cursor: first.next}));
  const items = [...first.items, ...second.items];
  const distances = items.map(({distanceKm}) => distanceKm);
  expect([new Set(items.map(({userId}) => userId)).size, items.length]).toEqual(
    [23, 23],
  );
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
});

test('places are found with accents folded, by postcode, and with a choice', async () => {
  const rose = await signUp(server, 'senior');
  const names = async q =>
    (await rose.get(`/places?q=${encodeURIComponent(q)}`)).body.items.map(
      ({name}) => name,
    );
  expect((await names('  sao PAULO '))[0]).toBe('São Paulo, São Paulo, Brazil');
  expect((await names('lodz'))[0]).toMatch(/^Łódź/);
  expect((await names('Springfield')).length).toBeGreaterThan(3);
  expect(await names('Springfield, IL')).toEqual([
    'Springfield, Illinois, United States',
  ]);
  expect(await names('10001-1234')).toEqual(['10001 New York, NY, US']);
  expect((await names('m5v 2t6'))[0]).toMatch(/Toronto/);
  expect(await names('Zzzyx')).toEqual([]);
  expect((await rose.get('/places?q=berlin')).body.items[0].geohash).toBe(
    'u33dc',
  );
});

test('of two overlapping requests accepted at one moment, one is refused', async () => {
  const [rose, carla] = await pair();
  const requests = [
    await book(server, rose, carla, 4, 8),
    await book(server, await seniorAt(server), carla, 7, 10),
  ];
  const outcomes = await Promise.all(
    requests.map(({body}) => codeOf(carla.post(`/bookings/${body.id}/accept`))),
  );
  expect(outcomes.sort()).toEqual(['overlap', undefined]);
});

test('a booking goes from request to rating, and the other side is told', async () => {
  const [rose, carla] = await pair();
  const {body: booking} = await book(server, rose, carla);
  const act = (person, action, body) =>
    codeOf(person.post(`/bookings/${booking.id}/${action}`, body));
  expect(booking).toMatchObject({
    state: 'requested',
    estCost: 80,
    requesterId: rose.user.id,
  });
  expect((await carla.get(`/bookings/${booking.id}`)).body).not.toHaveProperty(
    'seniorName',
  );
  await act(carla, 'accept');
  expect([await toldStates(carla), await toldStates(rose)]).toEqual([
    ['requested'],
    ['accepted'],
  ]);
  server.clock.advance(2 * HOUR);
  expect(await act(rose, 'cancel')).toBe('tooLateToCancel');
  server.clock.advance(2 * HOUR);
  expect([
    await stateOf(rose, booking.id),
    await act(rose, 'rate', {rating: 4}),
  ]).toEqual(['active', 'notCompleted']);
  server.clock.advance(4 * HOUR);
  const news = async () =>
    Promise.all(
      [rose, carla].map(async one => (await one.get('/me')).body.newsVersion),
    );
  const newsBefore = await news();
  const ratings = await Promise.all([
    act(rose, 'rate', {rating: 4}),
    act(rose, 'rate', {rating: 4}),
  ]);
  expect(ratings.sort()).toEqual(['alreadyRated', undefined]);
  expect(await news()).toEqual(newsBefore.map(version => version + 1));
  expect((await carla.get('/caretakers/me')).body).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
});

test('a request expires after 24 hours or at its start, and the family is told', async () => {
  const [rose, carla] = await pair();
  const [soon, later] = [
    await book(server, rose, carla, 4, 8),
    await book(server, rose, carla, 50, 54),
  ].map(({body}) => body.id);
  server.clock.advance(4 * HOUR);
  expect([await stateOf(rose, soon), await stateOf(rose, later)]).toEqual([
    'expired',
    'requested',
  ]);
  server.clock.advance(20 * HOUR);
  expect(await codeOf(carla.post(`/bookings/${later}/accept`))).toBe(
    'bookingState',
  );
  await eventually(async () =>
    expect(await toldStates(rose)).toEqual(['expired', 'expired']),
  );
});

test('access lasts while any booking holds it, to the 24th hour after', async () => {
  const [rose, carla] = await pair();
  const sees = async () =>
    (await carla.get(`${rose.home}/doses`)).status === 200;
  await bookAndAccept(server, rose, carla, 4, 8);
  await rose.post(
    `/bookings/${await bookAndAccept(server, rose, carla, 100, 104)}/cancel`,
  );
  server.clock.advance(32 * HOUR);
  expect(await sees()).toBe(true);
  server.clock.advance(1);
  expect(await sees()).toBe(false);
});

test('a change to anything that staff read goes back to review', async () => {
  for (const change of [
    {bio: 'Surgeon'},
    {services: ['personalCare']},
    {languages: 'Call me'},
  ]) {
    const carla = await addCaretaker(server, staff);
    const {body} = await carla.put('/caretakers/me', {...PROFILE, ...change});
    expect([change, body.status]).toEqual([change, 'pending']);
  }
});

test('Approve on a page from before a suspension is refused', async () => {
  const carla = await addCaretaker(server, null);
  const status = async () => (await carla.get('/caretakers/me')).body.status;
  await staff.decide(carla, 'suspended');
  expect(await (await staff.decide(carla, 'approved')).text()).toContain(
    'was suspended',
  );
  expect(await status()).toBe('suspended');
  await staff.decide(carla, 'approved', {revision: 1});
  expect(await status()).toBe('approved');
});

test('an accepted booking gives the town and a named member, until there was time to pay', async () => {
  const rose = await seniorAt(server, {geohash: 'u33dc', name: ''});
  const [tom, carla] = [
    await addFamily(server, rose),
    await addCaretaker(server, staff),
  ];
  const {id} = (await book(server, tom, carla)).body;
  const seenBy = async person => {
    const {town, contactName, contact} = (await person.get(`/bookings/${id}`))
      .body;
    return {town, contactName, contact};
  };
  expect(await seenBy(carla)).toEqual({});
  await carla.post(`/bookings/${id}/accept`);
  const town = 'Berlin, State of Berlin, Germany';
  expect(await seenBy(carla)).toEqual({
    town,
    contactName: 'Tom',
    contact: tom.contact,
  });
  await sendWrites(rose, server.clock.now(), {
    type: 'removeMember',
    userId: tom.user.id,
  });
  server.clock.advance(8 * HOUR + 30 * DAY);
  expect([await seenBy(carla), await seenBy(rose)]).toEqual([
    {town, contactName: 'Rose', contact: rose.contact},
    {town, contactName: 'Carla', contact: carla.contact},
  ]);
  server.clock.advance(1);
  expect(await seenBy(carla)).toEqual({town});
});

test('changed qualifications go back to review, where only what was read can be approved', async () => {
  const carla = await addCaretaker(server, staff, {displayName: 'Zed'});
  const statusAfter = async changes =>
    (await carla.put('/caretakers/me', {...PROFILE, ...changes})).body.status;
  expect([
    await statusAfter({hourlyRate: 25}),
    await statusAfter({qualifications: 'Surgeon'}),
  ]).toEqual(['approved', 'pending']);
  expect((await staff.decide(carla, 'approved')).status).toBe(409);
  expect(
    (await staff.decide(carla, 'approved', {revision: 1, formToken: 'forged'}))
      .status,
  ).toBe(401);
  await staff.decide(carla, 'approved', {revision: 1});
  expect(await staff.page('?status=approved&name=zed')).toContain(
    `approved by ${STAFF}`,
  );
});

test('a suspension cancels bookings and ends access, and an edit does not lift it', async () => {
  const [rose, carla] = await pair();
  const id = await bookAndAccept(server, rose, carla);
  await staff.decide(carla, 'suspended');
  expect([
    await stateOf(rose, id),
    (await carla.get(`${rose.home}/doses`)).status,
  ]).toEqual(['cancelled', 404]);
  expect(
    (await carla.put('/caretakers/me', {...PROFILE, qualifications: 'New'}))
      .body.status,
  ).toBe('suspended');
});

test('only staff get a console code, and a code for the app is no use there', async () => {
  const post = (path, fields) =>
    fetch(`${server.url}/console/${path}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
  const email = 'outsider@example.com';
  expect((await post('code', {email})).status).toBe(200);
  expect(server.printed.join()).not.toContain(email);
  await (await signUp(server, 'family')).post('/auth/code', {contact: email});
  expect(
    (await post('sign-in', {email, code: server.codeFor(email)})).status,
  ).toBe(401);
});

test('a photo is made small and loses its location, and anything else is refused', async () => {
  const {token} = await addCaretaker(server, staff);
  const upload = body =>
    fetch(`${server.url}/caretakers/me/photo`, {
      method: 'PUT',
      body,
      headers: {Authorization: `Bearer ${token}`, 'Content-Type': 'image/jpeg'},
    });
  const original = await sharp({
    create: {width: 2000, height: 1500, channels: 3, background: 'teal'},
  })
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1'}})
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const {photo, status} = await (await upload(original)).json();
  const {width, exif} = await sharp(
    Buffer.from(photo.split(',')[1], 'base64'),
  ).metadata();
  expect([width, exif, status]).toEqual([256, undefined, 'pending']);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  expect([
    (await upload(svg)).status,
    (await upload(Buffer.alloc(11_000_000))).status,
  ]).toEqual([400, 413]);
  const black = await sharp(original).linear(0, 0).jpeg().toBuffer();
  expect((await (await upload(black)).json()).error.code).toBe('darkPhoto');
});

test('only an entry’s author can change it, however old it is', async () => {
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose);
  const reading = {
    type: 'weight',
    value1: '154,3',
    unit: 'lbs',
    at: '2026-01-01T00:00:00Z',
  };
  const {body} = await tom.post(`${rose.home}/readings`, reading);
  expect(body).toMatchObject({
    value1: 69.99,
    unit: 'kg',
    authorId: tom.user.id,
  });
  const changes = [
    {type: 'saveReading', entryId: body.id, reading},
    {type: 'deleteEntry', kind: 'readings', entryId: body.id},
  ];
  const refusalsOf = async person =>
    (await sendWrites(person, MONDAY_MORNING, ...changes)).body.results.map(
      ({refusal}) => refusal?.code,
    );
  expect([await refusalsOf(rose), await refusalsOf(tom)]).toEqual([
    ['notYours', 'notYours'],
    [undefined, undefined],
  ]);
  expect((await rose.get(`${rose.home}/readings`)).body.items).toEqual([]);
});

test('deleting an account takes what the app says it takes', async () => {
  const [rose, carla] = await pair();
  const [tom, sue] = [
    await addFamily(server, rose),
    await addFamily(server, rose),
  ];
  const id = await bookAndAccept(server, tom, carla);
  const {body: al} = await tom.post('/seniors', {name: 'Al', timezone: 'UTC'});
  await tom.delete('/me');
  const isStored = async seniorId =>
    Boolean(
      await server.db
        .selectFrom('records')
        .select('id')
        .where('seniorId', '=', seniorId)
        .executeTakeFirst(),
    );
  expect([
    await isStored(al.id),
    await isStored(rose.seniorId),
    await stateOf(sue, id),
  ]).toEqual([false, true, 'accepted']);

  await rose.delete('/me');
  expect([
    await isStored(rose.seniorId),
    (await sue.get('/seniors')).body.items,
  ]).toEqual([false, []]);
  expect(await toldStates(carla)).toEqual(['cancelled', 'requested']);

  const other = await seniorAt(server);
  const otherId = await bookAndAccept(server, other, carla);
  await carla.delete('/me');
  expect((await other.get(`/bookings/${otherId}`)).body).toMatchObject({
    state: 'cancelled',
    caretakerName: null,
  });
});
