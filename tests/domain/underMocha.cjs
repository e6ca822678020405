const {Script} = require('node:vm');

// The mutation run gives these same tests to Mocha, since Stryker can then run
// just those that reach a mutant, with no new process for each.

// A mutant that loops for ever fails its test here, far sooner than Stryker would end it.
const ENDLESS = 2000;
const call = new Script('globalThis.testUnderMocha()');

async function runBounded(run) {
  const cleanUps = [];
  globalThis.testUnderMocha = () => run({after: one => cleanUps.push(one)});
  try {
    await call.runInThisContext({timeout: ENDLESS});
  } finally {
    for (const cleanUp of cleanUps) await cleanUp();
  }
}

Object.assign(require('node:test'), {
  test: (name, run) => it(name, () => runBounded(run)).timeout(0),
  describe: (name, define) => describe(name, define),
});
