import {after, before, test} from 'node:test';
import {expect} from 'expect';
import {runSql} from '../../server/database/runSql.js';
import {batched} from '../../server/database/batching.js';
import {addMedicine, clientOf, listOf, signUp} from '../support/client.js';
import {usesRealPostgres} from '../support/database.js';
import {startTestServer} from '../support/server.js';

let server;
before(async () => void (server = await startTestServer()));
after(() => server.stop());

async function seniorWith(stock) {
  const senior = await signUp(server, 'senior');
  await addMedicine(senior, {stock, times: ['8', '20']});
  return {...senior, doses: await listOf(senior, 'doses')};
}

const take = (person, {id}) =>
  person.post(`/doses/${id}/reports`, {state: 'taken'});
const stockOf = async senior => (await listOf(senior, 'medicines'))[0].stock;

test('requests that arrive together each get their own answer, and count once', async () => {
  const seniors = [];
  for (const stock of [20, 30, 40, 50]) seniors.push(await seniorWith(stock));
  const gone = await seniorWith(10);
  await gone.post('/auth/sign-out');
  const calls = seniors.flatMap((senior, index) =>
    senior.doses.flatMap(dose => [
      [senior, dose, 200],
      [senior, dose, 200],
      [seniors.at(index - 1), dose, 404],
      [clientOf(server, gone.token), gone.doses[0], 401],
    ]),
  );
  const replies = await Promise.all(
    calls.map(([person, dose]) => take(person, dose)),
  );
  expect(replies.map(({status, body}) => [status, body.id])).toEqual(
    calls.map(([, {id}, status]) => [status, status === 200 ? id : undefined]),
  );
  expect(await Promise.all(seniors.map(stockOf))).toEqual([16, 26, 36, 46]);
});

test('one caller’s fault fails nobody who shares the statement', async () => {
  const sizes = [];
  const divide = batched(async divisors => {
    sizes.push(divisors.length);
    const rows = await runSql(
      server.db,
      'select 12 / n as share from unnest($1::int[]) n',
      [divisors],
    );
    return rows.map(({share}) => share);
  });
  const outcomes = await Promise.allSettled([3, 0, 4].map(divide));
  expect(outcomes.map(({value, reason}) => value ?? reason.message)).toEqual([
    4,
    'division by zero',
    3,
  ]);
  expect(sizes[0]).toBe(3);
});

test(
  'a locked household holds up no other, and its own write waits',
  {skip: !usesRealPostgres},
  async () => {
    const [rose, albert] = [await seniorWith(20), await seniorWith(30)];
    let waiting;
    await server.db.transaction().execute(async trx => {
      await runSql(trx, 'select from seniors where id = $1 for update', [
        rose.seniorId,
      ]);
      waiting = take(rose, rose.doses[0]);
      await take(albert, albert.doses[0]);
      expect([await stockOf(rose), await stockOf(albert)]).toEqual([20, 29]);
    });
    expect([(await waiting).status, await stockOf(rose)]).toEqual([200, 19]);
  },
);
