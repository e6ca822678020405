import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import {Refusal} from '../../domain/refusal.js';
import {MINUTE} from '../../domain/time.js';

const DAILY = 24 * 60;

// Each is [how many, in how many minutes]. Every process shares the counts.
const limitsOf = ({codeTextsPerDay}) => ({
  codesFromAddress: [300, 60],
  triesFromAddress: [1000, 60],
  codesOfCaller: [5, 15],
  codesToContact: [10, 15],
  ...rationOf('codes', 20, 40),
  ...rationOf('guesses', 10, 30),
  ...rationOf('codeTexts', Math.ceil(codeTextsPerDay / 5), codeTextsPerDay),
  textsToPerson: [150, DAILY],
  invitationsMade: [30, 60],
  invitationTries: [20, 15],
  bookingRequests: [30, 60],
  photos: [20, 60],
  updateMessages: [1, DAILY],
});

const rationOf = (name, forOneCaller, forAll) => ({
  [`${name}ShareDaily`]: [forOneCaller, DAILY],
  [`${name}Daily`]: [forAll, DAILY],
  [`${name}Slowly`]: [1, 15],
});

const MOST_REQUESTS_A_MINUTE = 12_000;

/**
 * Makes `spend`, which counts against a limit or refuses, and resolves to a
 * function that takes the count back.
 */
export function createLimits({pool, secret, settings, log}) {
  const shared = limitsOf(settings);
  const limiters = Object.fromEntries(
    Object.entries(shared).map(([name, [points, minutes]]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: minutes * 60,
      }),
    ]),
  );
  // Counted in each process alone, so that it costs no query.
  limiters.requests = new RateLimiterMemory({
    points: MOST_REQUESTS_A_MINUTE,
    duration: 60,
  });
  return async function spend(limit, whose, points = 1) {
    const key = limit in shared ? secret.hash(whose) : whose;
    const refund = () =>
      limiters[limit]
        .reward(key, points)
        .catch(error => log.warn({error}, 'a count could not be taken back'));
    try {
      await limiters[limit].consume(key, points);
      return refund;
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const minutes = Math.ceil(outcome.msBeforeNext / MINUTE);
      throw new Refusal('tooFast', {minutes});
    }
  };
}

/** Spends on each in turn, or on none. */
export async function spendAll(spendings) {
  const refunds = [];
  const refundAll = () => Promise.all(refunds.map(refund => refund()));
  try {
    for (const spending of spendings) refunds.push(await spending());
  } catch (error) {
    await refundAll();
    throw error;
  }
  return refundAll;
}

/**
 * A day's ration, of which one caller can take only a share. Past either, there
 * is one for each 15 minutes, so that nobody is shut out for longer.
 */
export const spendRation = (spend, name, whose, caller) =>
  spendAll([
    () => spend(`${name}ShareDaily`, [whose, caller]),
    () => spend(`${name}Daily`, whose),
  ]).catch(error => {
    if (!(error instanceof Refusal)) throw error;
    return spend(`${name}Slowly`, whose);
  });
