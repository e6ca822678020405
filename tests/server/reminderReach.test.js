import {test} from 'node:test';
import {expect} from 'expect';
import {DAY} from '../../domain/time.js';
import {FORMAT} from '../../domain/writes.js';
import {addFamily, addMedicine, signUp} from '../support/client.js';
import {eventually} from '../support/eventually.js';
import {MONDAY_MORNING, startTestServer} from '../support/server.js';

test('with the app unopened, the senior and family are e-mailed before its reminders end', async t => {
  const server = await startTestServer({withMail: true});
  t.after(() => server.stop());
  server.clock.set(MONDAY_MORNING);
  const rose = await signUp(server, 'senior');
  const tom = await addFamily(server, rose);
  await addMedicine(rose);
  const at = server.clock.now();
  await rose.post(`${rose.home}/sync`, {
    format: FORMAT,
    writes: [{id: 'reach', type: 'noteReminders', at, until: at + 5 * DAY}],
  });
  server.clock.advance(3 * DAY);
  for (const {contact} of [rose, tom]) {
    await eventually(() =>
      expect(server.mailbox.alertsTo(contact)).toContainEqual(
        expect.objectContaining({
          subject: 'Rose’s medicine reminders are about to stop',
          text: expect.stringMatching(
            /last reminder is on Saturday, February 6/,
          ),
        }),
      ),
    );
  }
});
