import {randomInt} from 'node:crypto';
import {Refusal} from '../../domain/refusal.js';
import {MINUTE} from '../../domain/time.js';
import {say} from '../../domain/wording/say.js';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

// A code for the vetting console is no use in the app, nor the other way round.
const keyOf = ({address}, purpose = 'app') => `${purpose} ${address}`;

/** `from` is the caller's network address. */
export async function sendCode(services, contact, {from, purpose}) {
  const {db, secret, sender, spend, now, log} = services;
  const address = keyOf(contact, purpose);
  if (!sender.canSend(contact.channel)) {
    throw new Refusal(`noSender.${contact.channel}`, {field: 'contact'});
  }
  await spend('codesFromAddress', from);
  await spend('codesToContact', address);
  await spend('codesToContactDaily', address);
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

/** Spends a code on `admit`. If that throws, the code still works. */
export async function redeemCode(
  {db, secret, spend, now},
  contact,
  {code, from, purpose},
  admit,
) {
  const address = keyOf(contact, purpose);
  await spend('triesFromAddress', from);
  const admitted = await db.transaction().execute(async trx => {
    const stored = await trx
      .updateTable('signInCodes')
      .set(({eb}) => ({tries: eb('tries', '+', 1)}))
      .where('address', '=', address)
      .where('tries', '<', MOST_TRIES)
      .where('expiresAt', '>', now())
      .returning('hash')
      .executeTakeFirst();
    if (stored?.hash !== secret.hash(address, code)) return null;
    await trx
      .deleteFrom('signInCodes')
      .where('address', '=', address)
      .execute();
    return admit(trx);
  });
  if (!admitted) throw new Refusal('wrongCode', {field: 'code'});
  return admitted;
}
