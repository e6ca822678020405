import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {DAY} from '../../domain/time.js';
import {addFamily, sendWrites, signUp} from '../support/client.js';
import {startTestServer} from '../support/server.js';

let server;
before(async () => void (server = await startTestServer()));
after(() => server.stop());

const invite = async (person, body) =>
  (await person.post(`${person.home}/invites`, body)).body.code;
const accept = (person, code) => person.post('/invites/accept', {code});
const remove = async (person, {user}) =>
  (
    await sendWrites(person, server.clock.now(), {
      type: 'removeMember',
      userId: user.id,
    })
  ).body.results[0].refusal;

test('an invitation works once, however it is typed, and for two days', async () => {
  const [rose, tom, sue] = await Promise.all(
    ['senior', 'family', 'family'].map(role => signUp(server, role)),
  );
  const code = await invite(rose);
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  expect((await accept(tom, typed)).body).toMatchObject({
    seniorId: rose.seniorId,
    role: 'family',
  });
  expect((await accept(sue, code)).body.error.code).toBe('wrongInvitation');
  const late = await invite(rose);
  server.clock.advance(2 * DAY);
  expect((await accept(sue, late)).body.error.code).toBe('wrongInvitation');
});

test('guesses at an invitation are limited', async () => {
  const [rose, tom] = await Promise.all(
    ['senior', 'family'].map(role => signUp(server, role)),
  );
  for (let guess = 0; guess < 10; guess++) await accept(tom, 'AAAAAAAA');
  expect((await accept(tom, await invite(rose))).status).toBe(429);
});

test('removal ends access, and voids that person’s invitations', async () => {
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose);
  const code = await invite(tom);
  expect(await remove(tom, rose)).toMatchObject({code: 'seniorStays'});
  expect(await remove(rose, tom)).toBeNull();
  expect((await tom.get('/seniors')).body.items).toEqual([]);
  expect((await accept(tom, code)).status).toBe(400);
});

test('a senior joins a profile that family made, and only one can', async () => {
  const maker = await signUp(server, 'family');
  const {body: profile} = await maker.post('/seniors', {
    name: 'Al',
    birthYear: 1944,
    timezone: 'UTC',
  });
  const tom = {...maker, home: `/seniors/${profile.id}`};
  expect(await remove(tom, tom)).toMatchObject({code: 'lastMember'});
  const [al, other] = await Promise.all(
    ['senior', 'senior'].map(role => signUp(server, role)),
  );
  const codes = [
    await invite(tom, {role: 'self'}),
    await invite(tom, {role: 'self'}),
  ];
  expect((await accept(al, codes[0])).body.role).toBe('self');
  expect((await accept(other, codes[1])).body.error.code).toBe('seniorTaken');
  expect((await al.get('/seniors')).body.items).toMatchObject([
    {id: profile.id},
  ]);
  expect(await remove(tom, tom)).toBeNull();
});
