import nodeTest from 'node:test';
import {syncBuiltinESMExports} from 'node:module';

// The mutation run gives these same tests to Mocha, since Stryker can then run
// just those that reach a mutant, with no new process for each.
nodeTest.test = (name, run) => globalThis.it(name, () => run()).timeout(0);
nodeTest.describe = (name, define) => globalThis.describe(name, define);
syncBuiltinESMExports();
