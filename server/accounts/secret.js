import {createHmac, randomBytes} from 'node:crypto';

/** The server's own secret: made on first start, shared by every process. */
export async function loadSecret(db) {
  await db
    .insertInto('secrets')
    .values({name: 'signing', value: randomBytes(32).toString('hex')})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const {value} = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  const key = Buffer.from(value, 'hex');
  const hash = (...parts) =>
    createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
  return {key, hash};
}
