import {test} from 'node:test';
import {expect} from 'expect';
import {visitsDuring} from '../../domain/care/visits.js';
import {fromArchive, openSamples} from '../formats/samples.js';

test('a booking accepted under an earlier release becomes a visit, with its town', async t => {
  const {rose} = await openSamples(
    t,
    'phone-v1.json',
    fromArchive('server-v1.tar.br'),
  );
  await rose.sync();
  const {
    items: [booking],
  } = await rose.app.account.call('bookings');
  const {id, start, end} = booking;
  expect(booking).toMatchObject({state: 'accepted', town: 'Berlin'});
  expect(visitsDuring(rose.household, booking)).toEqual([
    {id, start, end, caretakerName: 'Carla'},
  ]);
});
