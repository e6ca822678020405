import DataLoader from 'dataloader';

/**
 * Turns a statement for many into a function for one. Calls made in one turn of
 * the event loop share a round trip and a commit. `run` answers a list in order,
 * and must be safe to repeat.
 */
export function batched(run) {
  const alone = async one => (await run([one]))[0];
  const loader = new DataLoader(
    all =>
      run(all).catch(error => {
        if (all.length === 1) throw error;
        // One caller's fault must not fail the others.
        return all.map(alone);
      }),
    {cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate},
  );
  return one => loader.load(one);
}
