import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import {Refusal} from '../../domain/refusal.js';
import {MINUTE} from '../../domain/time.js';

// Each is [how many, in how many minutes]. Every process shares the counts.
const LIMITS = {
  codesToContact: [5, 15],
  codesToContactDaily: [20, 24 * 60],
  codesFromAddress: [300, 60],
  triesFromAddress: [1000, 60],
  invitationsMade: [30, 60],
  invitationTries: [10, 15],
  bookingRequests: [30, 60],
  photos: [20, 60],
  updateMessages: [1, 24 * 60],
};

const MOST_REQUESTS_A_MINUTE = 12_000;

export function createLimits({pool, secret}) {
  const limiters = Object.fromEntries(
    Object.entries(LIMITS).map(([name, [points, minutes]]) => [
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
  return async function spend(limit, key) {
    try {
      await limiters[limit].consume(limit in LIMITS ? secret.hash(key) : key);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      const minutes = Math.ceil(outcome.msBeforeNext / MINUTE);
      throw new Refusal('tooFast', {minutes});
    }
  };
}
