import {test} from 'node:test';
import {expect} from 'expect';
import {MINUTE} from '../../domain/time.js';
import {createHttpApi} from '../../src/services/api/httpApi.js';
import {eventually} from '../support/eventually.js';
import {createFamily} from '../support/family.js';
import {startTestServer} from '../support/server.js';

test('a phone says while alerts are delayed, and once that one was lost', async t => {
  const env = {LOG_LEVEL: 'silent'};
  const server = await startTestServer({withMail: true, env});
  t.after(server.stop);
  const backend = {...server, api: createHttpApi(server.url)};
  const family = await createFamily({backend});
  await family.add('a');
  const tom = await family.addTom();
  const {account} = tom.app;
  const shows = (...titles) =>
    eventually(async () => {
      await tom.sync();
      expect(account.state.get().warnings).toMatchObject(
        titles.map(title => ({
          title,
          text: expect.stringContaining('family@example.com'),
        })),
      );
    });

  server.mailbox.replyTo = () => 452;
  server.clock.set(family.at('09:01'));
  await eventually(() => expect(server.mailbox.turnedAway).toBe(1));
  await shows();
  server.clock.advance(10 * MINUTE);
  await shows('Alerts are not reaching you');

  server.mailbox.replyTo = () => 550;
  server.clock.advance(10 * MINUTE);
  await shows('A message did not reach you');
  await account.dismissWarning('messageLost');
  await shows();
});
