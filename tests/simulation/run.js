import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import {Worker} from 'node:worker_threads';

const {values} = parseArgs({
  options: {
    runs: {type: 'string', default: '200'},
    seed: {type: 'string', default: '1'},
    server: {type: 'boolean', default: false},
  },
});
if (!/^[1-9]\d*$/.test(values.runs) || !/^\d+$/.test(values.seed)) {
  console.error('--runs and --seed take whole numbers, and --runs at least 1.');
  process.exit(2);
}

const {server} = values;
const seeds = Array.from(
  {length: values.runs},
  (_, index) => Number(values.seed) + index,
);
const lanes = Math.min(availableParallelism(), seeds.length);
const totals = {};
let passed = 0;

function report({seed, violations, tally}) {
  for (const [name, count] of Object.entries(tally))
    totals[name] = (totals[name] ?? 0) + count;
  if (violations.length === 0) return void (passed += 1);
  console.log(`Seed ${seed}: ${violations.slice(0, 3).join('; ')}`);
  console.log(
    `  Replay: npm run test:box -- --runs 1 --seed ${seed}${server ? ' --server' : ''}`,
  );
}

await Promise.all(
  Array.from({length: lanes}, (_, lane) => {
    const workerData = {
      server,
      seeds: seeds.filter((seed, index) => index % lanes === lane),
    };
    const worker = new Worker(new URL('worker.js', import.meta.url), {
      workerData,
    });
    return once(worker.on('message', report), 'exit');
  }),
);

console.log(
  Object.entries(totals)
    .sort()
    .map(([name, count]) => `${name}: ${count}`)
    .join(', '),
);
console.log(`${passed} passed, ${seeds.length - passed} failed`);
process.exitCode = passed === seeds.length ? 0 : 1;
