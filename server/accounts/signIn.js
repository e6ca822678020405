import {newUser} from '../../domain/input/people.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {addOwnHousehold} from '../households/circles.js';
import {redeemCode} from './codes.js';
import {addUser, findUser} from './users.js';

async function register(trx, contact, details, now) {
  if (details.role === undefined) throw new Refusal('profileNeeded');
  const person = accept(newUser, details);
  const user = await addUser(trx, contact, person, now);
  if (user.role === 'senior') {
    await addOwnHousehold(trx, user, person.timezone, now);
  }
  return user;
}

export const signIn = (services, contact, details, from) =>
  redeemCode(services, contact, {code: details.code, from}, async trx => {
    const user =
      (await findUser(trx, contact)) ??
      (await register(trx, contact, details, services.now()));
    return {token: await services.sessions.open(trx, user.id), user};
  });
