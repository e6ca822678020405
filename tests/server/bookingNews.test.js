import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {DAY} from '../../domain/time.js';
import {PROFILE, book, openConsole, seniorAt} from '../support/care.js';
import {addFamily, signUp} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {startTestServer} from '../support/server.js';

let server;
before(async () => {
  server = await startTestServer({withMail: true, withTexts: true});
});
after(() => server.stop());

const messagesTo = ({contact}) => [
  ...server.mailbox
    .alertsTo(contact)
    .map(({subject, text}) => `${subject}\n${text.trim()}`),
  ...server.gateway.alertsTo(contact),
];

test('booking news reaches all but the one who acted, by e-mail and text, with names', async () => {
  const staff = await openConsole({
    url: server.url,
    nextCodeFor: (email, ask) =>
      ask().then(() => eventually(() => server.codeFor(email))),
  });
  const rose = await seniorAt(server);
  const tom = await addFamily(server, rose, {contact: '+12025550143'});
  const carla = await signUp(server, 'caretaker', {contact: '+12025550144'});
  await carla.put('/caretakers/me', PROFILE);
  await staff.decide(carla, 'approved');
  async function request(...steps) {
    const {id} = (await book(server, tom, carla, 28, 32)).body;
    for (const [person, action] of steps)
      await person.post(`/bookings/${id}/${action}`);
  }
  await request([carla, 'accept'], [tom, 'cancel']);
  // Tom is left with no word that it was accepted.
  expect((await tom.get('/notices')).body.items).toEqual([]);
  await request([rose, 'cancel']);
  await request([carla, 'decline']);
  await request([carla, 'accept'], [carla, 'cancel']);
  await request();
  server.clock.advance(DAY);

  const asked = 'You have a new booking request';
  const accepted = 'Carla accepted the booking for Rose';
  const later = [
    'Carla declined the booking for Rose',
    accepted,
    'Carla cancelled the booking for Rose',
    'Carla did not answer the request for Rose in time',
  ];
  const titles = [
    [accepted, 'Tom cancelled the booking with Carla for Rose', ...later],
    [accepted, 'Rose cancelled the booking with Carla', ...later],
    [
      asked,
      'Tom cancelled your booking for Rose',
      asked,
      'A booking request was cancelled',
      asked,
      asked,
      asked,
    ],
  ];
  const body =
    'It is for Tuesday, February 2 at 11:00\u00a0AM to 3:00\u00a0PM, Berlin time.';
  await eventually(() =>
    expect([rose, tom, carla].map(messagesTo)).toEqual(
      titles.map(list => list.map(title => `${title}\n${body}`)),
    ),
  );
});
