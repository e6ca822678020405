import {test} from 'node:test';
import {expect} from 'expect';
import {HOUR} from '../../domain/time.js';
import {runSql} from '../../server/database/runSql.js';
import {addFamily, addMedicine, signUp} from '../support/client.js';
import {copyHousehold} from '../support/copies.js';
import {eventually} from '../support/eventually.js';
import {startTestServer} from '../support/server.js';

// More than a batch of them are reviewed on another thread.
for (const count of [3, 250]) {
  test(`${count} families are each told once, though another household is damaged`, async t => {
    const server = await startTestServer({env: {LOG_LEVEL: 'silent'}});
    t.after(() => server.stop());
    const query = (text, values) => runSql(server.db, text, values);
    const rose = await signUp(server, 'senior');
    const tom = await addFamily(server, rose);
    await addMedicine(rose, {name: 'Warfarin'});
    const ids = [rose.seniorId, rose.user.id, tom.user.id];
    await copyHousehold(query, ids, count);
    await query(
      `update records set data = '{}' where senior_id = $1 and kind = 'medicines'`,
      [rose.seniorId],
    );
    await query('update seniors set review_at = review_at - 1 where id = $1', [
      rose.seniorId,
    ]);

    server.clock.advance(2 * HOUR);
    const alerts = () => server.printed.filter(line => /Warfarin/.test(line));
    await eventually(() => expect(alerts()).toHaveLength(count));
    const distinct = pattern =>
      new Set(alerts().map(line => pattern.exec(line)[0]));
    expect(distinct(/^To \S+/).size).toBe(count);
    expect([...distinct(/Warfarin.*/)]).toEqual([
      expect.stringMatching(/8:00\sAM/),
    ]);
  });
}
