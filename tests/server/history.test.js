import {test} from 'node:test';
import {expect} from 'expect';
import {runSql} from '../../server/database/runSql.js';
import {
  changesSince,
  recordsVisibleTo,
} from '../../server/households/records.js';
import {loadSeniors} from '../../server/households/store.js';
import {signUp} from '../support/client.js';
import {startTestServer} from '../support/server.js';

const NEW_HOUSEHOLDS = `
  insert into seniors select md5(n::text), 1, '[]', 9e12 from generate_series(1, 3000) n;
  insert into records select id, 'medicines', md5(id || n), 1, null, '{}'
    from seniors, generate_series(1, 4) n where version = 1;
  insert into writes select id, id, null, null, 9e12 from seniors;
  analyze`;

const LONG_HISTORY = `
  insert into records select $1, 'doses', n, n, n, '{}' from generate_series(1, 5000) n;
  insert into writes select $1, n, null, null, 9e12 from generate_series(1, 5000) n`;

const ROWS_READ = `select sum(seq_tup_read + idx_tup_fetch)::int as count
  from pg_stat_xact_user_tables where relname in ('records', 'writes')`;

test('among new households, no query reads an old one’s whole history', async t => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const {seniorId: id, user} = await signUp(server, 'senior');
  for (const statement of NEW_HOUSEHOLDS.split(';'))
    await runSql(server.db, statement, []);

  await server.db.transaction().execute(async trx => {
    for (const statement of LONG_HISTORY.split(';'))
      await runSql(trx, statement, [id]);
    const total = async () => (await runSql(trx, ROWS_READ, []))[0].count;
    const {now} = server.clock;
    const scope = {
      id,
      now: now(),
      logs: ['readings'],
      ids: ['a', 'b'],
      writeIds: ['7', 'new'],
    };
    const queries = {
      load: () => loadSeniors(trx, [scope]),
      firstSync: () => changesSince(trx, id, 0, now()),
      laterSync: () => changesSince(trx, id, now() - 1, now()),
      notices: () =>
        recordsVisibleTo({db: trx, now}, user.id, 'notices').execute(),
    };
    const greedy = [];
    for (const [name, query] of Object.entries(queries)) {
      const before = await total();
      await query();
      if ((await total()) - before > 20) greedy.push(name);
    }
    expect(greedy).toEqual([]);
  });
});
