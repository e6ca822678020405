import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {withNewName} from '../../domain/circle.js';
import {reviewAgain} from '../care/caretakers.js';
import {changeHousehold} from '../households/changing.js';
import {circlesOf} from '../households/circles.js';
import {toUser} from './users.js';

async function spreadName(trx, userId, displayName, now) {
  await reviewAgain(trx, userId, now);
  const context = {writeId: randomUUID(), actorId: userId, at: now, now};
  for (const {id} of await circlesOf(trx, [userId], now)) {
    await changeHousehold(trx, id, now, household =>
      withNewName(household, displayName, context),
    );
  }
}

/** It counts as news, so that the user's other phones fetch it. */
export const editAccount = ({db, now}, user, {displayName, ...preferences}) =>
  db.transaction().execute(async trx => {
    if (displayName && displayName !== user.displayName) {
      await spreadName(trx, user.id, displayName, now());
    }
    return trx
      .updateTable('users')
      .set({
        displayName,
        preferences: sql`preferences || ${preferences}`,
        newsVersion: sql`news_version + 1`,
      })
      .where('id', '=', user.id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .then(toUser);
  });
