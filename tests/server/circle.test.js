import {after, before, beforeEach, test} from 'node:test';
import {expect} from 'expect';
import {DAY, HOUR, MINUTE} from '../../domain/time.js';
import {
  addCaretaker,
  book,
  bookAndAccept,
  openConsole,
  seniorAt,
} from '../support/care.js';
import {
  addFamily,
  addMedicine,
  fetchChanges,
  listOf,
  sendWrites,
  signUp,
} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

let server;
let staff;
before(async () => {
  server = await startTestServer();
  staff = await openConsole(server);
});
beforeEach(() => server.clock.set(MONDAY_MORNING));
after(() => server.stop());

const invite = async (person, role) =>
  (await person.post(`${person.home}/invites`, {role})).body.code;
const preview = async (person, code) =>
  (await person.post('/invites/preview', {code})).body;
const accept = async (person, code, keep) =>
  (await person.post('/invites/accept', {code, keep})).body;
const remove = async (person, {user}) =>
  (await person.delete(`${person.home}/members/${user.id}`)).body;
const write = async (person, fields) =>
  (await sendWrites(person, server.clock.now(), fields)).body.results[0]
    .refusal;
const seniorsOf = async person =>
  (await person.get('/seniors')).body.items.map(({id}) => id);
const membersOf = async person =>
  (await fetchChanges(person)).body.changes
    .filter(({kind}) => kind === 'members')
    .map(({data}) => `${data.displayName} ${data.role}`)
    .sort();
const hears = ({contact}, words) =>
  eventually(() =>
    expect(
      server.printed.filter(line => line.startsWith(`To ${contact}:`)).join(),
    ).toContain(words),
  );
const refused = code => ({error: {code}});

/** Tom, with the profile that he made for Mum. */
async function tomWithProfile() {
  const tom = await signUp(server, 'family');
  const profile = {name: 'Mum', timezone: 'Europe/Berlin'};
  const {id} = (await tom.post('/seniors', profile)).body;
  return {...tom, seniorId: id, home: `/seniors/${id}`};
}

async function joinAsSenior(tom) {
  const rose = await signUp(server, 'senior');
  await accept(rose, await invite(tom, 'self'));
  return {...rose, seniorId: tom.seniorId, home: tom.home};
}

test('an invitation works once, however it is typed, and for two days', async () => {
  const [rose, tom, sue] = await Promise.all(
    ['senior', 'family', 'family'].map(role => signUp(server, role)),
  );
  const code = await invite(rose);
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  expect(await accept(tom, typed)).toMatchObject({
    seniorId: rose.seniorId,
    role: 'family',
  });
  expect(await accept(sue, code)).toMatchObject(refused('wrongInvitation'));
  const late = await invite(rose);
  server.clock.advance(2 * DAY);
  expect(await accept(sue, late)).toMatchObject(refused('wrongInvitation'));
});

test('a retry after a lost reply succeeds, but brings nobody back who was removed', async () => {
  const [rose, tom] = [
    await signUp(server, 'senior'),
    await signUp(server, 'family'),
  ];
  const code = await invite(rose);
  const joined = {seniorId: rose.seniorId, userId: tom.user.id, role: 'family'};
  expect(await Promise.all([accept(tom, code), accept(tom, code)])).toEqual([
    joined,
    joined,
  ]);
  expect(await preview(tom, code)).toMatchObject(refused('alreadyMember'));
  expect([await remove(rose, tom), await remove(rose, tom)]).toEqual([
    {removed: true},
    {removed: true},
  ]);
  expect(await accept(tom, code)).toMatchObject(refused('wrongInvitation'));
});

test('guesses at an invitation are limited, previews and joinings together', async () => {
  const [rose, tom] = await Promise.all(
    ['senior', 'family'].map(role => signUp(server, role)),
  );
  for (let guess = 0; guess < 10; guess++) {
    await preview(tom, 'AAAAAAAA');
    await accept(tom, 'AAAAAAAA');
  }
  const code = await invite(rose);
  expect([await preview(tom, code), await accept(tom, code)]).toMatchObject([
    refused('tooFast'),
    refused('tooFast'),
  ]);
});

test('removal ends access, is told, and voids that person’s invitations', async () => {
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose);
  const code = await invite(tom);
  expect(await remove(tom, rose)).toMatchObject(refused('seniorStays'));
  expect(await remove(rose, rose)).toMatchObject(refused('seniorStays'));
  await remove(rose, tom);
  expect(await seniorsOf(tom)).toEqual([]);
  expect(await accept(tom, code)).toMatchObject(refused('wrongInvitation'));
  await hears(tom, 'Rose removed you');
});

test('a preview names the circle and the role, and joins nobody', async () => {
  const tom = await tomWithProfile();
  const [rose, sue] = [
    await signUp(server, 'senior'),
    await signUp(server, 'family'),
  ];
  const code = await invite(tom, 'self');
  expect(await preview(rose, code)).toEqual({
    name: 'Mum',
    role: 'self',
    invitedBy: 'Tom',
  });
  expect((await preview(sue, code)).error.message).toMatch(
    /only for Mum’s own account/,
  );
  expect(await membersOf(tom)).toEqual(['Tom family']);
});

test('a senior joins a profile that family made, and only one can', async () => {
  const tom = await tomWithProfile();
  expect(await remove(tom, tom)).toMatchObject(refused('lastMember'));
  const second = await invite(tom, 'self');
  const rose = await joinAsSenior(tom);
  expect(await accept(await signUp(server, 'senior'), second)).toMatchObject(
    refused('seniorTaken'),
  );
  expect(await seniorsOf(rose)).toEqual([tom.seniorId]);
  await hears(tom, 'Rose can now see and change everything about Mum');
  expect(await remove(tom, tom)).toEqual({removed: true});
});

test('a senior who used a family code can still use their own', async () => {
  const tom = await tomWithProfile();
  const rose = await signUp(server, 'senior');
  await accept(rose, await invite(tom, 'family'));
  await accept(rose, await invite(tom, 'self'));
  expect(await membersOf(tom)).toEqual(['Rose self', 'Tom family']);
  expect(await seniorsOf(rose)).toEqual([tom.seniorId]);
});

test('two codes at once make nobody the senior of two profiles', async () => {
  const rose = await signUp(server, 'senior');
  const codes = [
    await invite(await tomWithProfile(), 'self'),
    await invite(await tomWithProfile(), 'self'),
  ];
  await Promise.all(codes.map(code => accept(rose, code)));
  expect(await seniorsOf(rose)).toHaveLength(1);
});

test('anything saved in a senior’s own profile brings the question; a new name does not', async () => {
  const tom = await tomWithProfile();
  const code = await invite(tom, 'self');
  const asksAfter = async save => {
    const rose = await signUp(server, 'senior');
    await save(rose);
    await rose.patch('/me', {displayName: 'Rosa'});
    return 'choice' in (await preview(rose, code));
  };
  expect([
    await asksAfter(() => {}),
    await asksAfter(addMedicine),
    await asksAfter(rose => addFamily(server, rose)),
    await asksAfter(rose =>
      write(rose, {type: 'editProfile', changes: {conditions: 'Gout'}}),
    ),
  ]).toEqual([false, true, true, true]);
});

/** Both profiles have Aspirin at about 8 and a painkiller, which `taker` has had. */
async function twoProfiles(taker) {
  const people = {
    tom: await tomWithProfile(),
    rose: await signUp(server, 'senior'),
  };
  const asNeeded = {gapHours: 6, mostPerDay: 4};
  const painkillers = {};
  for (const [who, name, time] of [
    ['tom', 'Aspirin', '08:30'],
    ['rose', 'aspirin', '08:00'],
  ]) {
    await addMedicine(people[who], {name, times: [time], stock: 10});
    const {home, post} = people[who];
    const painkiller = {name: 'Ibuprofen', schedules: [], asNeeded};
    painkillers[who] = (await post(`${home}/medicines`, painkiller)).body.id;
  }
  await addMedicine(people.tom, {name: 'Statin', times: ['08:45']});
  server.clock.advance(HOUR + 5 * MINUTE);
  const [dose] = await listOf(people[taker], 'doses');
  await people[taker].post(`/doses/${dose.id}/reports`, {state: 'taken'});
  await people[taker].post(`/medicines/${painkillers[taker]}/doses`, {});
  return {...people, code: await invite(people.tom, 'self')};
}

async function morningOf(person) {
  const span = `from=${MONDAY_MORNING}&to=2027-02-01T11:00:00Z`;
  const doses = await listOf(person, `doses?${span}`);
  return doses.map(({name, state}) => `${name} ${state}`).sort();
}

test('keeping the invited profile deletes the other, and what was just taken is not due again', async () => {
  const {tom, rose, code} = await twoProfiles('rose');
  const sue = await addFamily(server, rose);
  expect((await preview(rose, code)).choice).toEqual({
    invitedMedicines: 3,
    ownMedicines: 2,
    deletesOwn: true,
  });
  expect(await accept(rose, code)).toMatchObject(refused('twoProfiles'));
  await accept(rose, code, 'invited');
  expect(await seniorsOf(rose)).toEqual([tom.seniorId]);
  expect(await morningOf(tom)).toEqual([
    'Aspirin taken',
    'Ibuprofen taken',
    'Statin pending',
  ]);
  expect(await seniorsOf(sue)).toEqual([]);
  await hears(sue, 'no more alerts about Rose');
});

test('a dose is carried over to the medicine of its strength', async () => {
  const [tom, rose] = [await tomWithProfile(), await signUp(server, 'senior')];
  for (const person of [tom, rose]) {
    for (const strength of ['1 mg', '5 mg']) {
      await addMedicine(person, {name: 'Warfarin', strength});
    }
  }
  server.clock.advance(HOUR);
  for (const {id} of (await listOf(rose, 'doses')).slice(0, 2)) {
    await rose.post(`/doses/${id}/reports`, {state: 'taken'});
  }
  await accept(rose, await invite(tom, 'self'), 'invited');
  expect(await morningOf(tom)).toEqual(['Warfarin taken', 'Warfarin taken']);
});

test('keeping one’s own profile brings the inviter into it, and deletes nothing', async () => {
  const {tom, rose, code} = await twoProfiles('tom');
  for (const attempt of ['first', 'retry']) {
    const {seniorId} = await accept(rose, code, 'own');
    expect([attempt, seniorId]).toEqual([attempt, rose.seniorId]);
  }
  expect(await seniorsOf(rose)).toEqual([rose.seniorId]);
  expect(await membersOf(rose)).toEqual(['Rose self', 'Tom family']);
  expect(await membersOf(tom)).toEqual(['Tom family']);
  expect(await morningOf(rose)).toEqual(['Ibuprofen taken', 'aspirin taken']);
  await hears(tom, 'Rose already had a profile');
});

test('the family who were there first can undo a joining, and so can the senior', async () => {
  const tom = await tomWithProfile();
  await addMedicine(tom);
  const wrong = await joinAsSenior(tom);
  server.clock.advance(MINUTE);
  const later = await addFamily(server, wrong, {displayName: 'Sue'});
  expect(await remove(later, wrong)).toMatchObject(refused('seniorStays'));
  await remove(tom, wrong);
  await hears(wrong, 'Tom removed you');
  const second = await joinAsSenior(tom);
  await remove(second, second);
  await hears(tom, 'The account that had joined as Mum has left');
  for (const person of [wrong, second]) {
    expect((await person.get('/seniors')).body.items).toMatchObject([
      {name: 'Rose', ownerUserId: person.user.id},
    ]);
  }
  expect(await listOf(tom, 'medicines')).toHaveLength(1);
});

test('an invited senior’s deleted account leaves the profile with family, who are told', async () => {
  const tom = await tomWithProfile();
  await addMedicine(tom);
  await (await joinAsSenior(tom)).delete('/me');
  expect(await listOf(tom, 'medicines')).toHaveLength(1);
  await hears(tom, 'The account that had joined as Mum has left');
});

test('family hears that a senior’s account was deleted, even with alerts turned off', async () => {
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose);
  await tom.patch('/me', {alertsByMessage: false});
  await rose.delete('/me');
  await hears(tom, 'no more alerts about Rose');
});

test('family deletes a profile, with its bookings, unless its senior has an account', async () => {
  const tom = await tomWithProfile();
  const sue = await addFamily(server, tom, {displayName: 'Sue'});
  const area = {geohash: 'u33dc'};
  await write(tom, {type: 'editProfile', changes: {area}});
  const carla = await addCaretaker(server, staff);
  await bookAndAccept(server, tom, carla);
  const rose = await joinAsSenior(tom);
  expect((await sue.delete(tom.home)).body).toMatchObject(
    refused('profileInUse'),
  );
  await remove(tom, rose);
  expect((await sue.delete(tom.home)).body).toEqual({deleted: true});
  expect([await seniorsOf(tom), await seniorsOf(carla)]).toEqual([[], []]);
  await hears(tom, 'Sue deleted it');
  expect((await carla.get('/notices')).body.items).toContainEqual(
    expect.objectContaining({state: 'cancelled'}),
  );
});

test('removing a caretaker cancels their bookings for that senior alone', async () => {
  const [rose, al] = [await seniorAt(server), await seniorAt(server)];
  const carla = await addCaretaker(server, staff);
  const ids = [
    await bookAndAccept(server, rose, carla, 4, 8),
    await bookAndAccept(server, rose, carla, 30, 34),
    (await book(server, rose, carla, 50, 54)).body.id,
    await bookAndAccept(server, al, carla, 10, 14),
  ];
  server.clock.advance(5 * HOUR);
  expect(
    await write(rose, {type: 'removeMember', userId: carla.user.id}),
  ).toMatchObject({code: 'cannotQueueRemoval'});
  await remove(rose, carla);
  const stateOf = async id => (await carla.get(`/bookings/${id}`)).body.state;
  expect(await Promise.all(ids.map(stateOf))).toEqual([
    'cancelled',
    'cancelled',
    'cancelled',
    'accepted',
  ]);
  expect(await seniorsOf(carla)).toEqual([al.seniorId]);
});

test('a new name reaches each circle and one’s own profile, and a caretaker is reviewed again', async () => {
  const rose = await signUp(server, 'senior', {displayName: 'Rsoe'});
  const tom = await addFamily(server, rose);
  const carla = await addCaretaker(server, staff);
  const rename = (person, displayName) => person.patch('/me', {displayName});
  const status = async () => (await carla.get('/caretakers/me')).body.status;
  expect((await rename(rose, ' ')).status).toBe(400);
  await rename(rose, 'Rose');
  await rename(tom, 'Thomas');
  expect(await membersOf(tom)).toEqual(['Rose self', 'Thomas family']);
  expect((await tom.get('/seniors')).body.items).toMatchObject([
    {name: 'Rose'},
  ]);
  await write(tom, {type: 'editProfile', changes: {name: 'Mum'}});
  await rename(rose, 'Rosa');
  expect((await tom.get('/seniors')).body.items).toMatchObject([{name: 'Mum'}]);
  await rename(carla, 'Carla');
  expect(await status()).toBe('approved');
  await rename(carla, 'Dr Carla');
  expect(await status()).toBe('pending');
});

test('a year of birth is in the past, and in full', async () => {
  const tom = await tomWithProfile();
  const add = async birthYear =>
    (await tom.post('/seniors', {name: 'Al', timezone: 'UTC', birthYear})).body;
  const tooLate = {
    field: 'birthYear',
    message: expect.stringMatching(/to come/),
  };
  expect((await add(2090)).error).toMatchObject(tooLate);
  expect(
    await write(tom, {type: 'editProfile', changes: {birthYear: 2028}}),
  ).toMatchObject(tooLate);
  expect((await add('44')).error.message).toMatch(/in full, such as 1944/);
  expect(await add(' 1944 ')).toMatchObject({birthYear: 1944});
});
