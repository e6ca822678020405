import {sql} from 'kysely';
import {Refusal} from '../../domain/refusal.js';
import {endOpenBookings} from './bookingChanges.js';
import {caretakerRows, lockCaretaker} from './caretakers.js';
import {bumpNews} from './news.js';

export const VETTING_PAGE = 25;

const decisions = sql`(
  select coalesce(json_agg(vettings order by at), '[]') from vettings
  where caretaker_id = caretakers.user_id
)`.as('decisions');

/** Longest waiting first, with one row more than a page. */
export const caretakersToVet = (db, {status, name, page}) =>
  caretakerRows(db)
    .select(['email', 'phone', decisions])
    .where('status', '=', status)
    .where(sql`strpos(lower(display_name), lower(${name})) > 0`)
    .orderBy('changedAt')
    .orderBy('userId')
    .offset(page * VETTING_PAGE)
    .limit(VETTING_PAGE + 1)
    .execute();

/** `revision` is the one that the member of staff read. A suspension starts a new one. */
export const vet = ({db, now}, {caretakerId, revision, status, staffEmail}) =>
  db.transaction().execute(async trx => {
    const caretaker = await lockCaretaker(trx, caretakerId);
    if (!caretaker) throw new Refusal('notFound');
    if (status === 'approved' && caretaker.revision !== revision)
      throw new Refusal(
        caretaker.status === 'suspended'
          ? 'suspendedMeanwhile'
          : 'profileChanged',
      );
    await trx
      .updateTable('caretakers')
      .set({
        status,
        revision: caretaker.revision + Number(status === 'suspended'),
      })
      .where('userId', '=', caretakerId)
      .execute();
    await trx
      .insertInto('vettings')
      .values({caretakerId, staffEmail, status, at: now()})
      .execute();
    if (status === 'suspended')
      await endOpenBookings(trx, 'caretakerId', caretakerId, now());
    await bumpNews(trx, [caretakerId]);
  });
