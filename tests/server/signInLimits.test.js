import {after, before, beforeEach, test} from 'node:test';
import {expect} from 'expect';
import {sql} from 'kysely';
import {MINUTE} from '../../domain/time.js';
import {callerAt} from '../../server/http/callers.js';
import {clientOf} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {startTestServer} from '../support/server.js';

let server;
before(async () => {
  const env = {CODE_TEXTS_PER_DAY: '10', LOG_LEVEL: 'silent'};
  server = await startTestServer({withMail: true, withTexts: true, env});
});
after(() => server.stop());
beforeEach(() => server.db.deleteFrom('rateLimits').execute());

// The limits follow the real clock, so their counts are made older instead.
async function pass(length) {
  server.clock.advance(length);
  await sql`update rate_limits set expire = expire - ${length}`.execute(
    server.db,
  );
}

/** Someone whom a proxy on this machine passes on. */
function callerFrom(address) {
  const post = (path, body) =>
    clientOf(server).post(path, body, {'X-Forwarded-For': address});
  const details = {role: 'family', displayName: 'Tom', timezone: 'UTC'};
  const caller = {
    ask: async contact => (await post('/auth/code', {contact})).status,
    post,
    verify: (contact, code) =>
      post('/auth/verify', {contact, code, ...details}),
    guess: contact =>
      caller.verify(
        contact,
        server.codeFor(contact) === '111111' ? '222222' : '111111',
      ),
    async signIn(contact) {
      await caller.ask(contact);
      return (await caller.verify(contact, server.codeFor(contact))).status;
    },
  };
  return caller;
}

/** Asks and guesses for as long as it is let. Says how many guesses were judged. */
async function pester(stranger, contact) {
  const tries = async () => {
    const rows = await server.db
      .selectFrom('signInCodes')
      .select('tries')
      .execute();
    return rows.reduce((sum, row) => sum + row.tries, 0);
  };
  const before = await tries();
  while ((await stranger.ask(contact)) === 200) {
    await Promise.all(Array.from({length: 6}, () => stranger.guess(contact)));
  }
  return (await tries()) - before;
}

test('strangers shut the owner out for 15 minutes at most, and get one guess in that time', async () => {
  const contact = 'owner@example.com';
  const strangers = [1, 2, 3, 4].map(no => callerFrom(`192.0.2.${no}`));
  const guesses = [];
  for (let quarter = 0; quarter < 6; quarter++) {
    let count = 0;
    for (const stranger of strangers) count += await pester(stranger, contact);
    guesses.push(count);
    await pass(15 * MINUTE);
  }
  expect(guesses.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(36);
  expect(guesses.at(-1)).toBe(1);
  expect(await strangers[0].signIn(contact)).toBe(200);
});

test('one stranger cannot shut out an owner elsewhere at all, nor spoil their code', async () => {
  const contact = 'pestered@example.com';
  const [stranger, owner] = ['192.0.2.1', '192.0.2.2'].map(callerFrom);
  for (let quarter = 0; quarter < 5; quarter++) {
    await pester(stranger, contact);
    await pass(15 * MINUTE);
  }
  await owner.ask(contact);
  const code = server.codeFor(contact);
  await pester(stranger, contact);
  expect((await owner.verify(contact, code)).status).toBe(200);
});

test('a code works from another network than it was asked from', async () => {
  const contact = 'moving@example.com';
  await callerFrom('192.0.2.1').ask(contact);
  const reply = await callerFrom('192.0.2.2').verify(
    contact,
    server.codeFor(contact),
  );
  expect(reply.status).toBe(200);
});

test('a wrong code, too many tries and an expired code each say so', async () => {
  const [contact, tom] = ['tom@example.com', callerFrom('192.0.2.1')];
  const errors = [];
  await tom.ask(contact);
  while (errors.length < 5) errors.push((await tom.guess(contact)).body.error);
  const tryRightCode = async () =>
    errors.push(
      (await tom.verify(contact, server.codeFor(contact))).body.error,
    );
  await tryRightCode();
  await tom.ask(contact);
  await pass(10 * MINUTE);
  await tryRightCode();
  expect(errors.slice(3)).toEqual(
    [/is wrong/, /Too many/, /Too many/, /expired/].map(words => ({
      code: 'wrongCode',
      field: 'code',
      message: expect.stringMatching(words),
    })),
  );
});

test('the console’s refusal of a code does not show who is staff', async () => {
  const pageFor = async email => {
    const post = (path, fields) =>
      fetch(server.url + path, {
        method: 'POST',
        body: new URLSearchParams(fields),
      });
    await post('/console/code', {email});
    await eventually(() => server.codeFor('chief@example.com'));
    const page = await post('/console/sign-in', {email, code: '000000'});
    return (await page.text()).replaceAll(email, '');
  };
  expect(await pageFor('chief@example.com')).toBe(
    await pageFor('x@example.com'),
  );
});

test('sends that fail use up nothing, and leave the earlier code working', async () => {
  const [contact, tom] = ['+14155550100', callerFrom('192.0.2.1')];
  await tom.ask(contact);
  server.gateway.misbehave = (text, response) => response.writeHead(500).end();
  for (let time = 0; time < 21; time++)
    expect(await tom.ask(contact)).toBe(503);
  server.gateway.misbehave = () => false;
  expect((await tom.verify(contact, server.codeFor(contact))).status).toBe(200);
  expect(await tom.signIn(contact)).toBe(200);
});

test('behind a proxy on this machine, one caller’s flood stops only that caller', async () => {
  await callerFrom('2001:db8:0:1::1').ask('a@example.com');
  await server.db.updateTable('rateLimits').set({points: 300}).execute();
  const askFrom = address => callerFrom(address).ask('b@example.com');
  expect([
    await askFrom('2001:db8:0:1:ffff::2'),
    await askFrom('192.0.2.9, 2001:db8:0:1::1'),
    await askFrom('2001:db8:0:2::1'),
  ]).toEqual([429, 429, 200]);
});

test('a caller is one, however the proxy spells the address', () => {
  const callers = addresses => new Set(addresses.map(callerAt)).size;
  expect([
    callers(['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1:50123']),
    callers(['2001:db8::1', '2001:0DB8:0:0:1::', '[2001:db8::2]:443']),
    callers(['::ffff:192.0.2.1', '::ffff:192.0.2.2']),
  ]).toEqual([1, 1, 2]);
});

test('no code goes to a premium, satellite or service number', async () => {
  const before = server.gateway.texts.length;
  for (const contact of [
    '+19005550123',
    '+449098790123',
    '+447012345678',
    '+881612345678',
    '+870773123456',
    '+979123456789',
  ]) {
    const {body} = await callerFrom('192.0.2.1').post('/auth/code', {contact});
    expect([contact, body.error?.message]).toEqual([
      contact,
      expect.stringMatching(/premium/),
    ]);
  }
  expect(server.gateway.texts).toHaveLength(before);
});

test('codes by text stop at the day’s cap, of which one caller gets a fifth', async () => {
  let number = 14155550110;
  const sentBy = async address => {
    let sent = 0;
    while ((await callerFrom(address).ask(`+${++number}`)) === 200) sent += 1;
    return sent;
  };
  const counts = [];
  for (let no = 1; no <= 6; no++) counts.push(await sentBy(`192.0.2.${no}`));
  // The first has this quarter of an hour's one more.
  expect(counts).toEqual([3, 2, 2, 2, 2, 0]);
  expect(await callerFrom('192.0.2.6').ask('mail@example.com')).toBe(200);
  await pass(15 * MINUTE);
  expect(await sentBy('192.0.2.6')).toBe(1);
});

test('large bodies use up a caller’s requests, before they are read', async () => {
  const statuses = [];
  const body = `"${'x'.repeat(1000 * 1024)}`;
  while (statuses.length < 12)
    statuses.push(
      (await callerFrom('192.0.2.99').post('/auth/code', body)).status,
    );
  expect(statuses.slice(-2)).toEqual([400, 429]);
});
