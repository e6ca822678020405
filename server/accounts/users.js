import {randomUUID} from 'node:crypto';
import {DEFAULT_PREFERENCES} from '../../domain/input/people.js';

export const toUser = row => ({
  id: row.id,
  role: row.role,
  displayName: row.displayName,
  email: row.email,
  phone: row.phone,
  createdAt: row.createdAt,
  ...row.preferences,
});

export async function findUser(db, {channel, address}) {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where(channel, '=', address)
    .executeTakeFirst();
  return row && toUser(row);
}

export const addUser = (db, {channel, address}, {role, displayName}, now) =>
  db
    .insertInto('users')
    .values({
      id: randomUUID(),
      role,
      displayName,
      [channel]: address,
      preferences: DEFAULT_PREFERENCES,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(toUser);
