import {when} from './calendar.js';
import {dosesOf, hasHeard, stockOf} from './story.js';

const describe = (due, state, amount, out) =>
  `${when(due)} ${state}${state === 'taken' ? ` ${amount}` : ''}${out ? `, ${out} out` : ''}`;

/** The server's records and stock are those of its story. */
export function judgeLedger({coverage, fail}, household, medicine) {
  const {id, name, records} = medicine;
  const expected = Object.values(records).map(({due, state, amount, out}) =>
    describe(due, state, amount, out),
  );
  const held = Object.values(household.doses)
    .filter(({medicineId, report}) => medicineId === id && report)
    .map(({dueAt, report, amount, out}) =>
      describe(dueAt, report.state, amount, out),
    );
  const [lacks, adds] = [
    expected.filter(one => !held.includes(one)),
    held.filter(one => !expected.includes(one)),
  ];
  if (lacks.length + adds.length > 0 || held.length !== expected.length)
    fail(`${name} lacks the records [${lacks}], and has [${adds}]`);
  const {stock} = household.medicines[id];
  if (stock !== stockOf(medicine))
    fail(`${name} has a stock of ${stock}, not ${stockOf(medicine)}`);
  for (const dose of dosesOf(medicine)) coverage.note('record', medicine, dose);
}

/** Once all is calm, each opening has reached the server, as the medicine's whose lid it was. */
export function judgeOpenings({hearsay, fail}, household) {
  const stored = Object.values(household.openings);
  for (const opening of hearsay.openings.values()) {
    const {id, lid, happenedAt, medicineId, wasLost, wasForRefill} = opening;
    const name = `the opening of lid ${lid} at ${when(happenedAt)}`;
    const heard = hearsay.server.openings[id];
    const isInGap = stored.some(
      ({fromAt, at}) => fromAt <= happenedAt && happenedAt <= at,
    );
    if (!wasLost && !hasHeard(hearsay.server, opening.whole))
      fail(`${name} is lost`);
    if (!heard && !isInGap) fail(`${name} is lost, and no gap shows`);
    if (
      heard?.isTrusted &&
      heard.row !== 'handling' &&
      !wasForRefill &&
      !heard.answer &&
      heard.medicineId !== medicineId
    )
      fail(`${name} went to ${heard.medicineId}, not ${medicineId}`);
  }
  const count = stored.filter(({no}) => no).length;
  if (count !== Object.keys(hearsay.server.openings).length)
    fail(`the server holds ${count} openings`);
}
