import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import {Worker} from 'node:worker_threads';
import {ROWS} from './judge/table.js';

const LEAST_CHECKED = 0.98;
const MOST_DAYS = 12;

const {values} = parseArgs({
  options: {
    runs: {type: 'string', default: '200'},
    seed: {type: 'string', default: '1'},
    lanes: {type: 'string', default: String(availableParallelism())},
    days: {type: 'string', default: '4'},
    server: {type: 'boolean', default: false},
    trace: {type: 'boolean', default: false},
  },
});
const isCount = text => /^[1-9]\d*$/.test(text);
if (
  !isCount(values.runs) ||
  !isCount(values.lanes) ||
  !isCount(values.days) ||
  values.days > MOST_DAYS ||
  !/^\d+$/.test(values.seed)
) {
  console.error(
    `--runs, --lanes and --days take whole numbers from 1, --days up to ${MOST_DAYS}, and --seed from 0.`,
  );
  process.exit(2);
}

const {server, trace: isTraced} = values;
const seeds = Array.from(
  {length: values.runs},
  (_, index) => Number(values.seed) + index,
);
const lanes = Math.min(values.lanes, seeds.length);
const [happenings, totals] = [{}, {}];
let passed = 0;

function addTo(sums, counts = {}) {
  for (const [name, count] of Object.entries(counts))
    sums[name] = (sums[name] ?? 0) + count;
}

function report({seed, model, violations, tally, figures}) {
  addTo(happenings, tally);
  addTo(totals, figures);
  if (violations.length === 0) return void (passed += 1);
  console.log(
    `Seed ${seed} (${model}): ${[...new Set(violations)].slice(0, 3).join('; ')}`,
  );
  console.log(
    `  Replay: npm run test:box -- --runs 1 --seed ${seed} --days ${values.days} --trace${server ? ' --server' : ''}`,
  );
}

await Promise.all(
  Array.from({length: lanes}, (_, lane) => {
    const workerData = {
      server,
      isTraced,
      days: Number(values.days),
      seeds: seeds.filter((seed, index) => index % lanes === lane),
    };
    const worker = new Worker(new URL('worker.js', import.meta.url), {
      workerData,
      resourceLimits: {maxYoungGenerationSizeMb: 192},
    });
    return once(worker.on('message', report), 'exit');
  }),
);

const {doses = 0, checked = 0, boxed = 0, rang = 0} = totals;
const share = (part, whole) =>
  `${part} of ${whole} (${((100 * part) / (whole || 1)).toFixed(2)}%)`;
console.log(
  Object.entries(happenings)
    .sort()
    .map(([name, count]) => `${name}: ${count}`)
    .join(', '),
);
console.log('Openings, as the judge classes them:');
for (const row of Object.values(ROWS))
  console.log(`${String(totals[row] ?? 0).padStart(9)}  ${row}`);
console.log(`Doses fully checked: ${share(checked, doses)}`);
console.log(`Boxed doses that the box had to ring for: ${share(rang, boxed)}`);
console.log(`${passed} passed, ${seeds.length - passed} failed`);
const isThorough = checked >= LEAST_CHECKED * doses;
if (!isThorough)
  console.log(
    `Fewer than ${100 * LEAST_CHECKED}% of doses were fully checked.`,
  );
process.exitCode = passed === seeds.length && isThorough ? 0 : 1;
