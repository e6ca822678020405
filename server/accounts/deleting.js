import {endOpenBookings} from '../care/bookingChanges.js';
import {circlesOf} from '../households/circles.js';
import {giveUp} from '../households/leaving.js';

export const deleteAccount = ({db, now}, user) =>
  db.transaction().execute(async trx => {
    await endOpenBookings(trx, 'caretakerId', user.id, now());
    for (const {id} of await circlesOf(trx, [user.id], now())) {
      await giveUp(trx, id, user, 'accountDeleted', now());
    }
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
  });
