import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {DAY, MINUTE} from '../../domain/time.js';
import {readSettings} from '../../server/settings.js';
import {clientOf, signUp} from '../support/client.js';
import {codeIn, startTestServer} from '../support/server.js';

const texts = [];
const gateway = createServer(async (request, response) => {
  texts.push(await json(request));
  response.end();
});
let server;
let anyone;

before(async () => {
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  const SMS_WEBHOOK_URL = `http://127.0.0.1:${gateway.address().port}/send`;
  server = await startTestServer({withMail: true, env: {SMS_WEBHOOK_URL}});
  anyone = clientOf(server);
});
after(() => Promise.all([server.stop(), gateway.close()]));

const NEW_SENIOR = {
  role: 'senior',
  displayName: 'Rose',
  timezone: 'Europe/Berlin',
};
const verify = (contact, code, details = NEW_SENIOR) =>
  anyone.post('/auth/verify', {contact, code, ...details});

async function codeFor(contact) {
  await anyone.post('/auth/code', {contact});
  return server.codeFor(contact);
}

test('a code comes by e-mail, works once, and gives a new senior a profile', async () => {
  const code = await codeFor('ann@example.com');
  const {status, body} = await verify(' Ann@Example.com ', code);
  expect([status, body.user]).toMatchObject([
    200,
    {role: 'senior', email: 'ann@example.com'},
  ]);
  const {items} = (await clientOf(server, body.token).get('/seniors')).body;
  expect(items).toMatchObject([
    {name: 'Rose', timezone: 'Europe/Berlin', ownerUserId: body.user.id},
  ]);
  expect((await verify('ann@example.com', code)).status).toBe(401);
  expect(server.printed).toEqual([]);
});

test('a code comes by text through the gateway, to one spelling of the number', async () => {
  await anyone.post('/auth/code', {contact: '+1 415-555-0123'});
  expect(texts).toEqual([{to: '+14155550123', text: expect.any(String)}]);
  const {body} = await verify('+1 (415) 555 0123', codeIn(texts[0].text));
  expect(body.user.phone).toBe('+14155550123');
});

test('no reply shows whether an account exists', async () => {
  const {contact} = await signUp(server, 'family');
  const repliesFor = async address => [
    await verify(address, '000000', {}),
    await anyone.post('/auth/code', {contact: address}),
    await verify(address, '000000', {}),
  ];
  expect(await repliesFor(contact)).toEqual(
    await repliesFor('nobody@example.com'),
  );
});

test('a code still works after the new user’s details were missing or wrong', async () => {
  const contact = 'new@example.com';
  const code = await codeFor(contact);
  expect((await verify(contact, code, {})).body.error.code).toBe(
    'profileNeeded',
  );
  expect(
    (await verify(contact, code, {...NEW_SENIOR, timezone: 'Mars'})).body.error
      .field,
  ).toBe('timezone');
  expect((await verify(contact, code)).status).toBe(200);
});

test('a code expires after 10 minutes', async () => {
  const code = await codeFor('slow@example.com');
  server.clock.advance(10 * MINUTE);
  expect((await verify('slow@example.com', code)).body.error.code).toBe(
    'wrongCode',
  );
});

test('five wrong tries spend a code, also when made at once', async () => {
  const contact = 'guess@example.com';
  const code = await codeFor(contact);
  const wrong = code === '111111' ? '222222' : '111111';
  await Promise.all(Array.from({length: 5}, () => verify(contact, wrong)));
  expect((await verify(contact, code)).status).toBe(401);
});

test('a sixth code within 15 minutes is refused, however the contact is spelt', async () => {
  const statuses = [];
  for (const contact of [
    'eager',
    'Eager',
    'EAGER',
    ' eager',
    'eageR',
    'eager',
  ]) {
    statuses.push(
      (await anyone.post('/auth/code', {contact: `${contact}@example.com`}))
        .status,
    );
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('signing out revokes that token and no other', async () => {
  const first = await signUp(server, 'senior');
  const second = await signUp(server, 'senior', {contact: first.contact});
  await first.post('/auth/sign-out');
  expect([
    (await first.get('/me')).status,
    (await second.get('/me')).status,
  ]).toEqual([401, 200]);
});

test('a token lasts for as long as it is used, across restarts', async () => {
  const rose = await signUp(server, 'senior');
  await server.restart();
  const statuses = [];
  for (const days of [170, 170, 170, 181]) {
    server.clock.advance(days * DAY);
    statuses.push((await rose.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 200, 401]);
});

test('production needs a sender, and offers no practice box', () => {
  expect(() => readSettings({NODE_ENV: 'production'})).toThrow(
    /SMTP_URL or SMS_WEBHOOK_URL/,
  );
  const settings = readSettings({
    NODE_ENV: 'production',
    SMTP_URL: 'smtp://127.0.0.1:25',
  });
  expect(settings).toMatchObject({
    practiceBox: false,
    codesInTerminal: false,
    host: '127.0.0.1',
  });
  expect(() => readSettings({PORT: 'eighty'})).toThrow(/PORT/);
});
