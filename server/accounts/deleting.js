import {goesWithAccount} from '../../domain/circle.js';
import {remove} from '../../domain/household.js';
import {endOpenBookings} from '../care/bookingChanges.js';
import {changeHousehold} from '../households/changing.js';
import {circlesOf} from '../households/circles.js';

export const deleteAccount = ({db, now}, user) =>
  db.transaction().execute(async trx => {
    await endOpenBookings(trx, 'caretakerId', user.id, now());
    for (const {id} of await circlesOf(trx, [user.id], now())) {
      let goes;
      await changeHousehold(trx, id, now(), household => {
        goes = goesWithAccount(household, user.id);
        return remove(household, 'members', user.id);
      });
      if (!goes) continue;
      await endOpenBookings(trx, 'seniorId', id, now());
      await trx.deleteFrom('seniors').where('id', '=', id).execute();
    }
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
  });
