import {needsReview, statusAfterChange} from '../../domain/care/caretakers.js';
import {centreOf} from '../../domain/care/distance.js';
import {Refusal} from '../../domain/refusal.js';
import {bumpNews} from './news.js';

export const caretakerRows = db =>
  db
    .selectFrom('caretakers')
    .innerJoin('users', 'users.id', 'caretakers.userId')
    .selectAll('caretakers')
    .select('displayName');

export const findCaretaker = (db, userId) =>
  caretakerRows(db).where('userId', '=', userId).executeTakeFirst();

/** Changes to a caretaker's bookings and status take turns on this lock. */
export const lockCaretaker = (trx, userId) =>
  caretakerRows(trx)
    .where('userId', '=', userId)
    .forUpdate('caretakers')
    .executeTakeFirst();

/** What a family sees. It leaves out where the caretaker lives. */
export function publicCaretaker({
  userId,
  displayName,
  status,
  profile,
  photo,
  ratingSum,
  ratingCount,
}) {
  const {area, ...shown} = profile;
  const ratingAvg = ratingCount
    ? Math.round((ratingSum / ratingCount) * 10) / 10
    : null;
  return {userId, displayName, status, ...shown, photo, ratingAvg, ratingCount};
}

export const ownCaretaker = row => ({
  ...publicCaretaker(row),
  area: row.profile.area,
  geohash: row.geohash,
  ...centreOf(row.geohash),
});

const update = (trx, userId, changes) =>
  trx
    .updateTable('caretakers')
    .set(changes)
    .where('userId', '=', userId)
    .execute();

/** After a change to anything that staff vetted, the account's name included. */
export async function reviewAgain(trx, userId, now) {
  const caretaker = await lockCaretaker(trx, userId);
  if (!caretaker) return;
  await update(trx, userId, {
    status: statusAfterChange(caretaker.status),
    revision: caretaker.revision + 1,
    changedAt: now,
  });
}

export const saveCaretaker = ({db, now}, userId, profile) =>
  db.transaction().execute(async trx => {
    const fields = {profile, geohash: profile.area.geohash};
    const isNew = await trx
      .insertInto('caretakers')
      .values({
        userId,
        ...fields,
        status: 'pending',
        revision: 0,
        changedAt: now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    const before = await lockCaretaker(trx, userId);
    await update(trx, userId, fields);
    if (needsReview(before.profile, profile))
      await reviewAgain(trx, userId, now());
    // News of a first profile would close its form before the photo is sent.
    if (!isNew) await bumpNews(trx, [userId]);
    return findCaretaker(trx, userId);
  });

export const savePhoto = ({db, now}, userId, photo) =>
  db.transaction().execute(async trx => {
    const before = await lockCaretaker(trx, userId);
    if (!before) throw new Refusal('notFound');
    await update(trx, userId, {photo});
    if (before.photo !== photo) await reviewAgain(trx, userId, now());
    await bumpNews(trx, [userId]);
    return findCaretaker(trx, userId);
  });
