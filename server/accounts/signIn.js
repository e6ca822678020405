import {randomInt, randomUUID} from 'node:crypto';
import {newProfile, newUser} from '../../domain/input/people.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {MINUTE} from '../../domain/time.js';
import {say} from '../../domain/wording/say.js';
import {addHousehold} from '../households/circles.js';
import {addUser, findUser} from './users.js';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

export async function sendCode({db, secret, sender, now, log}, contact) {
  const {channel, address} = contact;
  if (!sender.canSend(channel)) {
    throw new Refusal(`noSender.${channel}`, {field: 'contact'});
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: secret.hash(address, code),
    tries: 0,
    expiresAt: now() + CODE_MINUTES * MINUTE,
  };
  await db
    .insertInto('signInCodes')
    .values({address, ...fresh})
    .onConflict(conflict => conflict.column('address').doUpdateSet(fresh))
    .execute();
  const body = say('signIn.body', {code, minutes: CODE_MINUTES});
  await sender
    .send(contact, {title: say('signIn.title'), body})
    .catch(error => {
      log.error({error}, 'a sign-in code could not be sent');
      throw new Refusal('sendFailed');
    });
}

async function register(trx, contact, details, now) {
  if (details.role === undefined) throw new Refusal('profileNeeded');
  const person = accept(newUser, details);
  const user = await addUser(trx, contact, person, now);
  if (user.role === 'senior') {
    const {displayName: name, timezone} = person;
    const profile = {id: randomUUID(), ...accept(newProfile, {name, timezone})};
    await addHousehold(trx, profile, user, 'self', now);
  }
  return user;
}

/** A refusal of the new user's details rolls back, so the code still works. */
export async function redeemCode(
  {db, secret, sessions, now},
  contact,
  details,
) {
  const {address} = contact;
  const signedIn = await db.transaction().execute(async trx => {
    const code = await trx
      .updateTable('signInCodes')
      .set(({eb}) => ({tries: eb('tries', '+', 1)}))
      .where('address', '=', address)
      .where('tries', '<', MOST_TRIES)
      .where('expiresAt', '>', now())
      .returning('hash')
      .executeTakeFirst();
    if (code?.hash !== secret.hash(address, details.code)) return null;
    await trx
      .deleteFrom('signInCodes')
      .where('address', '=', address)
      .execute();
    const user =
      (await findUser(trx, contact)) ??
      (await register(trx, contact, details, now()));
    return {token: await sessions.open(trx, user.id), user};
  });
  if (!signedIn) throw new Refusal('wrongCode', {field: 'code'});
  return signedIn;
}
