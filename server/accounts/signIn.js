import {randomUUID} from 'node:crypto';
import {newProfile, newUser} from '../../domain/input/people.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {addHousehold} from '../households/circles.js';
import {redeemCode} from './codes.js';
import {addUser, findUser} from './users.js';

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

export const signIn = (services, contact, details, from) =>
  redeemCode(services, contact, {code: details.code, from}, async trx => {
    const user =
      (await findUser(trx, contact)) ??
      (await register(trx, contact, details, services.now()));
    return {token: await services.sessions.open(trx, user.id), user};
  });
