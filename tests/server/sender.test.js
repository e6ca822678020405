import {test} from 'node:test';
import {expect} from 'expect';
import {createSender} from '../../server/delivery/sender.js';
import {readSettings} from '../../server/settings.js';
import {eventually} from '../support/eventually.js';
import {openGateway} from '../support/gateway.js';
import {openMailbox} from '../support/mailbox.js';

const ANN = {channel: 'email', address: 'ann@example.com'};
const BOB = {channel: 'phone', address: '+14155550123'};
const MESSAGE = {title: 'Title', body: 'Body'};
const never = () => new Promise(() => {});

async function setUp(t, {smtp, user = '', deadline} = {}) {
  const [mailbox, gateway] = [await openMailbox(smtp), await openGateway()];
  const settings = readSettings({
    SMTP_URL: mailbox.url.replace('//', `//${user}`),
    SMS_WEBHOOK_URL: gateway.url,
  });
  const sender = createSender(settings, null, deadline);
  t.after(() =>
    Promise.all([sender, mailbox, gateway].map(one => one.close())),
  );
  const outcome = contact =>
    sender.send(contact, MESSAGE).then(
      () => 'sent',
      ({isForGood}) => (isForGood ? 'refused' : 'later'),
    );
  return {mailbox, gateway, sender, outcome};
}

test('only a 2xx counts as a text sent, and a redirect is not followed', async t => {
  const {gateway, outcome} = await setUp(t);
  const outcomes = {};
  for (const status of [202, 301, 307, 400, 401, 429, 500]) {
    gateway.misbehave = (text, response) =>
      response.writeHead(status, {Location: gateway.url}).end();
    outcomes[status] = await outcome(BOB);
  }
  expect(outcomes).toEqual({
    202: 'sent',
    301: 'later',
    307: 'later',
    400: 'refused',
    401: 'later',
    429: 'later',
    500: 'later',
  });
});

test('a text is sent once its status has come, however long the rest takes', async t => {
  const {gateway, outcome} = await setUp(t);
  gateway.misbehave = (text, response) => response.writeHead(200).write('{');
  expect(await outcome(BOB)).toBe('sent');
});

test('a reply that trickles, or never comes, ends at the deadline', async t => {
  const {gateway, mailbox, outcome} = await setUp(t, {deadline: 400});
  gateway.misbehave = (text, {socket}) => {
    socket.write('HTTP/1.1 200 OK\r\nSlow: ');
    const drip = setInterval(() => socket.write('.'), 20);
    return socket.on('close', () => clearInterval(drip));
  };
  mailbox.replyTo = never;
  expect(await Promise.all([BOB, ANN].map(outcome))).toEqual([
    'later',
    'later',
  ]);
});

test('a refusal of the message is final, and does not quote the address', async t => {
  const {mailbox, sender, outcome} = await setUp(t);
  mailbox.replyTo = () => 451;
  expect(await outcome(ANN)).toBe('later');
  mailbox.replyTo = () => 550;
  expect(await outcome(ANN)).toBe('refused');
  const {stack} = await sender.send(ANN, MESSAGE).catch(error => error);
  expect([stack.includes('550'), stack.includes('ann@')]).toEqual([
    true,
    false,
  ]);
});

test('a refusal of the operator’s own address is tried again', async t => {
  const onMailFrom = (address, session, done) =>
    done(Object.assign(new Error('Unknown sender'), {responseCode: 553}));
  const {outcome} = await setUp(t, {smtp: {onMailFrom}});
  expect(await outcome(ANN)).toBe('later');
});

test('a mail server that takes four connections gets forty mails', async t => {
  const {outcome} = await setUp(t, {smtp: {maxClients: 4}});
  const outcomes = await Promise.all(Array(40).fill(ANN).map(outcome));
  expect(new Set(outcomes)).toEqual(new Set(['sent']));
});

test('sign-in codes that hang leave room for an alert', async t => {
  const {mailbox, sender, outcome} = await setUp(t);
  let hanging = 0;
  mailbox.replyTo = ({subject}) => subject === 'Code' && ++hanging && never();
  for (let count = 0; count < 10; count++)
    sender.sendCode(ANN, {title: 'Code', body: ''}).catch(() => {});
  await eventually(() => expect(hanging).toBeGreaterThan(1));
  expect([await outcome(ANN), hanging]).toEqual(['sent', 2]);
});

test('the password is not given to a mail server that offers no encryption', async t => {
  const passwords = [];
  const smtp = {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    onAuth({password}, session, done) {
      passwords.push(password);
      done(null, {user: 'operator'});
    },
  };
  const {outcome} = await setUp(t, {smtp, user: 'operator:secret@'});
  expect([await outcome(ANN), passwords]).toEqual(['later', []]);
});
