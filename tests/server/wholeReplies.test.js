import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {dischargeList} from '../../scripts/dischargeList.mjs';
import {signUp} from '../support/client.js';
import {startTestServer} from '../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** Adds a medicine, and sends its whole reply back with another pillsPerDose. */
async function sendBack(medicine, pillsPerDose) {
  const rose = await signUp(server, 'senior');
  const {body} = await rose.post(`${rose.home}/medicines`, medicine);
  return rose.patch(`/medicines/${body.id}`, {...body, pillsPerDose});
}

const listed = name =>
  dischargeList('2027-02-01').find(one => one.name === name);

test('a new pillsPerDose in a whole reply changes every schedule that had the old one', async () => {
  const schedules = [
    {times: ['08:00'], days: [1]},
    {times: ['20:00'], days: [4]},
  ];
  const {body} = await sendBack({name: 'Iron', schedules}, 2);
  expect(body.schedules.map(({amount}) => amount)).toEqual([2, 2]);
});

test('it changes the amount that is taken as needed', async () => {
  const {body} = await sendBack(listed('Paracetamol'), 3);
  expect(body).toMatchObject({pillsPerDose: 3, asNeeded: {mostPerDay: 6}});
});

test('it is refused where the amounts differ', async () => {
  const {status, body} = await sendBack(listed('Metformin'), 3);
  expect([status, body.error.code]).toEqual([409, 'severalAmounts']);
});
