import fs from 'node:fs';
import {describe, mock, test} from 'node:test';
import {expect} from 'expect';
import {openEmbeddedPool} from '../../server/database/embedded.js';
import {addMedicine, clientOf, signUp} from '../support/client.js';
import {createFolder, usesRealPostgres} from '../support/database.js';
import {spawnServer} from '../support/process.js';

describe(
  'the embedded database',
  {skip: usesRealPostgres, concurrency: 2},
  () => {
    test('syncs every commit to disk, and goes on after an SQL error', async t => {
      const folder = createFolder();
      const pool = await openEmbeddedPool(folder.env.DATA_DIR, {});
      t.after(() => pool.end().then(folder.drop));
      await pool.query('create table notes (id int primary key)');

      const sync = mock.method(fs, 'fsyncSync');
      for (let id = 1; id <= 5; id++) {
        const before = sync.mock.callCount();
        await pool.query({text: 'insert into notes values ($1)', values: [id]});
        expect(sync.mock.callCount()).toBeGreaterThan(before);
      }

      const [failed, counted] = await Promise.allSettled([
        pool.query({text: 'insert into notes values ($1)', values: [1]}),
        pool.query('select count(*)::int as notes from notes'),
      ]);
      expect([failed.reason.code, counted.value.rows]).toEqual([
        '23505',
        [{notes: 5}],
      ]);
    });

    test('turns a second server away, and comes up by itself after a crash', async t => {
      const folder = createFolder();
      let server = await spawnServer(folder.env);
      t.after(() => server.stop().then(folder.drop));
      const rose = await signUp(server, 'senior');
      await expect(spawnServer(folder.env)).rejects.toThrow(
        /Another server is using the data/,
      );

      // What a write past a file-size limit sends must not end it.
      process.kill(server.pid, 'SIGXFSZ');
      await addMedicine(rose);
      await server.stop('SIGKILL');
      server = await spawnServer(folder.env);
      const {body} = await clientOf(server, rose.token).get(
        `${rose.home}/medicines`,
      );
      expect(body.items).toMatchObject([{name: 'Aspirin'}]);
      expect(await server.stop()).toBe(0);
    });
  },
);
