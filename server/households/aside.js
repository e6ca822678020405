import {Piscina} from 'piscina';
import {MINUTE, SECOND} from '../../domain/time.js';

// A thread starts when it is first needed, and one that runs out of time or memory
// fails only its own task. There are two, and a caller has one write at a time.
const threads = new Piscina({
  filename: new URL('judging.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: MINUTE,
  // Where processors are few, requests come first.
  niceIncrement: 5,
  resourceLimits: {maxOldGenerationSizeMb: 512},
});

// A backlog of reviews has a thread of its own, so that it waits for no account.
const backlogThread = new Piscina({
  filename: new URL('reviewMany.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  concurrentTasksPerWorker: 2,
  idleTimeout: 5 * SECOND,
  resourceLimits: {maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8},
});

/** As `judge`, on another thread than the one that answers requests. */
export const judgeAside = (job, ...signals) =>
  threads.run(job, {
    signal: AbortSignal.any([AbortSignal.timeout(MINUTE), ...signals]),
  });

export const reviewManyAside = job => backlogThread.run(job);
