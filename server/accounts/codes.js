import {randomInt} from 'node:crypto';
import {sql} from 'kysely';
import {Refusal} from '../../domain/refusal.js';
import {MINUTE} from '../../domain/time.js';
import {say} from '../../domain/wording/say.js';
import {callerAt} from '../http/callers.js';
import {spendAll, spendRation} from './limits.js';
import {isOrdinaryNumber} from './numbers.js';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

// A code for the vetting console is no use in the app, nor the other way round.
const keyOf = ({address}, purpose = 'app') => `${purpose} ${address}`;

function requireReachable({sender}, {channel, address}) {
  const field = 'contact';
  if (!sender.canSend(channel))
    throw new Refusal(`noSender.${channel}`, {field});
  if (channel === 'phone' && !isOrdinaryNumber(address)) {
    throw new Refusal('invalid', {field, reason: say('input.costlyNumber')});
  }
}

function spendOnCode({spend, log}, {channel}, address, caller) {
  const spendOnText = () =>
    spendRation(spend, 'codeTexts', 'all', caller).catch(error => {
      log.warn('CODE_TEXTS_PER_DAY held back a sign-in code');
      throw error;
    });
  return spendAll([
    () => spend('codesOfCaller', [address, caller]),
    () => spendRation(spend, 'codes', address, caller),
    () => spend('codesToContact', address),
    ...(channel === 'phone' ? [spendOnText] : []),
  ]);
}

/** `from` is the caller's network address. A send that fails costs the contact nothing. */
export async function sendCode(services, contact, {from, purpose}) {
  const {db, secret, sender, now, log} = services;
  const [address, caller] = [keyOf(contact, purpose), callerAt(from)];
  requireReachable(services, contact);
  await services.spend('codesFromAddress', caller);
  const refund = await spendOnCode(services, contact, address, caller);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const {id} = await db
    .insertInto('signInCodes')
    .values({
      address,
      caller: secret.hash(caller),
      hash: secret.hash(address, code),
      tries: 0,
      expiresAt: now() + CODE_MINUTES * MINUTE,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const body = say('signIn.body', {code, minutes: CODE_MINUTES});
  try {
    await sender.sendCode(contact, {title: say('signIn.title'), body});
  } catch (error) {
    log.error({error}, 'a sign-in code could not be sent');
    await db.deleteFrom('signInCodes').where('id', '=', id).execute();
    await refund();
    throw new Refusal('sendFailed', {
      context: error.isForGood ? 'refused' : undefined,
    });
  }
}

const wrongCode = context => new Refusal('wrongCode', {field: 'code', context});

/**
 * The caller's own latest code, which a stranger's requests cannot replace. A
 * phone may have changed networks since, so failing that it is anyone's latest.
 */
const codeToTry = ({db, secret, now}, address, caller) =>
  db
    .selectFrom('signInCodes')
    .select(['id', 'tries'])
    .where('address', '=', address)
    .where('expiresAt', '>', now())
    .orderBy(sql`caller = ${secret.hash(caller)}`, 'desc')
    .orderBy('id', 'desc')
    .executeTakeFirst();

async function tryCode(services, address, {code, caller}, admit) {
  const {db, secret, spend} = services;
  const live = await codeToTry(services, address, caller);
  if (!live) throw wrongCode('expired');
  if (live.tries >= MOST_TRIES) throw wrongCode('spent');
  const refund = await spendRation(spend, 'guesses', address, caller);
  let isRight = false;
  try {
    const outcome = await db.transaction().execute(async trx => {
      const {hash, tries = MOST_TRIES} =
        (await trx
          .updateTable('signInCodes')
          .set(({eb}) => ({tries: eb('tries', '+', 1)}))
          .where('id', '=', live.id)
          .where('tries', '<', MOST_TRIES)
          .returning(['hash', 'tries'])
          .executeTakeFirst()) ?? {};
      isRight = hash === secret.hash(address, code);
      if (!isRight) return wrongCode(tries < MOST_TRIES ? undefined : 'spent');
      await trx
        .deleteFrom('signInCodes')
        .where('address', '=', address)
        .execute();
      return admit(trx);
    });
    // Thrown only now, so that the try stays counted.
    if (!isRight) throw outcome;
    return outcome;
  } finally {
    if (isRight) await refund();
  }
}

/** Spends a code on `admit`. If that throws, the code still works. */
export async function redeemCode(services, contact, given, admit) {
  const {code, from, purpose} = given;
  const [address, caller] = [keyOf(contact, purpose), callerAt(from)];
  await services.spend('triesFromAddress', caller);
  return tryCode(services, address, {code, caller}, admit).catch(error => {
    // Only staff get the console's codes, so the reason would show who is staff.
    throw purpose && error instanceof Refusal ? wrongCode('unsaid') : error;
  });
}
