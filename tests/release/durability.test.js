import {execSync} from 'node:child_process';
import fs from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {setTimeout as pause} from 'node:timers/promises';
import {expect} from 'expect';
import {FORMAT} from '../../domain/writes.js';
import {addMedicine, clientOf, listOf, signUp} from '../support/client.js';
import {createFolder, createStorage} from '../support/database.js';
import {createDice} from '../support/dice.js';
import {eventually} from '../support/eventually.js';
import {spawnServer} from '../support/process.js';

const ROUNDS = process.env.FOR_RELEASE ? 50 : 3;
const STOCK = 1000;
const TIMES = Array.from({length: 12}, (_, index) => `${2 * index}`);

/** Takes and undoes doses. After a failure it sends the same write again, as a phone does. */
function createWriter(name, {token, home}, medicine, doses) {
  let acknowledged = 0;
  const writeNumber = n => {
    const doseId = doses[Math.floor(n / 3) % doses.length].id;
    return [
      {type: 'reportDose', doseId, state: 'taken'},
      {type: 'moveStock', medicineId: medicine.id, kind: 'refill', amount: 1},
      {type: 'undoReport', doseId, reportId: `${name}-${n - 2}`},
    ][n % 3];
  };
  return {
    async stockOn(server) {
      const medicines = await listOf(
        {...clientOf(server, token), home},
        'medicines',
      );
      return medicines.find(({id}) => id === medicine.id).stock;
    },
    /** The stock once `more` writes beyond the acknowledged ones have landed. */
    stockAfter(more) {
      const n = acknowledged + more;
      return STOCK + Math.floor(n / 3) + [0, -2, -1][n % 3];
    },
    async writeOnce(server) {
      const writes = [
        {
          id: `${name}-${acknowledged}`,
          at: new Date(),
          ...writeNumber(acknowledged),
        },
      ];
      const {body} = await clientOf(server, token).post(`${home}/sync`, {
        format: FORMAT,
        writes,
      });
      if (body.results[0].refusal)
        throw new RangeError(body.results[0].refusal.message);
      acknowledged += 1;
    },
  };
}

async function writersOfNewHousehold(server) {
  const rose = await signUp(server, 'senior');
  const writers = [];
  for (const lane of ['a', 'b', 'c']) {
    const medicine = await addMedicine(rose, {
      times: TIMES,
      stock: STOCK,
      pillsPerDose: 2,
    });
    const doses = (await listOf(rose, 'doses')).filter(
      ({medicineId}) => medicineId === medicine.id,
    );
    writers.push(createWriter(lane, rose, medicine, doses));
  }
  return writers;
}

for (const [name, create] of Object.entries({
  embedded: createFolder,
  PostgreSQL: createStorage,
})) {
  test(`${ROUNDS} kills under writes lose nothing and count nothing twice: ${name}`, async t => {
    const storage = await create();
    const dice = createDice(1);
    let server = await spawnServer(storage.env);
    t.after(() => server.stop().then(storage.drop));
    const allWriters = [];

    for (let round = 0; round < ROUNDS; round++) {
      // One household would reach its limit of refills in a day.
      const writers = await writersOfNewHousehold(server);
      allWriters.push(...writers);
      const writing = writers.map(async writer => {
        for (;;) await writer.writeOnce(server);
      });
      const ended = Promise.allSettled(writing);
      await pause(dice.between(100, 400));
      await server.stop('SIGKILL');
      expect(
        (await ended).filter(({reason}) => reason instanceof RangeError),
      ).toEqual([]);
      // Its owner is known to be dead. Waiting for it to go stale has its own test.
      if (storage.env.DATA_DIR)
        fs.rmSync(join(storage.env.DATA_DIR, 'lock'), {recursive: true});
      server = await spawnServer(storage.env);
      for (const writer of writers) {
        expect([writer.stockAfter(0), writer.stockAfter(1)]).toContain(
          await writer.stockOn(server),
        );
        await writer.writeOnce(server);
        expect(await writer.stockOn(server)).toBe(writer.stockAfter(0));
      }
    }
    for (const writer of allWriters)
      expect(await writer.stockOn(server)).toBe(writer.stockAfter(0));
  });
}

test('the server rides out a restart of PostgreSQL', async t => {
  const storage = await createStorage();
  const server = await spawnServer(storage.env);
  t.after(() => server.stop().then(storage.drop));
  const rose = await signUp(server, 'senior');
  const busy = Promise.all(
    Array.from({length: 40}, () => rose.get('/notices')),
  );
  execSync(`${process.env.TEST_PG_CTL} restart -m immediate`, {
    stdio: 'ignore',
  });
  await busy;
  await eventually(() => addMedicine(rose));
  expect(await listOf(rose, 'medicines')).toHaveLength(1);
  expect(await server.stop()).toBe(0);
});
