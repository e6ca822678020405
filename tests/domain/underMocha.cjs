// The mutation run gives these same tests to Mocha, since Stryker can then run
// just those that reach a mutant, with no new process for each.
Object.assign(require('node:test'), {
  test: (name, run) => it(name, () => run()).timeout(0),
  describe: (name, define) => describe(name, define),
});
