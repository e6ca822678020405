import {HOUR, MINUTE, when} from './calendar.js';
import {dosesOf, lidOf, outingFor, ringsAt, takenOf} from './story.js';

const AHEAD = 30 * MINUTE;

function amountInWords(amount, unit) {
  const number = `${Math.floor(amount) || ''}${amount % 1 ? '½' : ''}`;
  return `${number} ${unit}${amount > 1 ? 's' : ''}`;
}

const isNextAfterExtra = (medicine, dose) =>
  takenOf(medicine).some(
    ({isExtra, at}) =>
      isExtra &&
      at < dose.due + 4 * HOUR &&
      !dosesOf(medicine).some(({due}) => at <= due && due < dose.due),
  );

function expectedRings(story, now) {
  return Object.values(story.medicines)
    .filter(({stoppedAt}) => !stoppedAt)
    .flatMap(medicine =>
      dosesOf(medicine)
        .filter(({due, record}) => !record && Math.abs(due - now) < 2 * HOUR)
        .flatMap(dose => {
          const first = ringsAt(medicine, dose);
          const repeats = [20, 40].map(minutes => dose.due + minutes * MINUTE);
          return [first, ...repeats.filter(at => at > first)]
            .filter(at => at > now && at <= now + AHEAD)
            .map(at => ({at, medicine, dose}));
        }),
    );
}

function faultInLine(line, {medicine, dose}) {
  const isAlong = Boolean(outingFor(medicine, dose));
  const lid = !isAlong && lidOf(medicine);
  const amount = amountInWords(dose.amount, medicine.unit);
  const says = `: ${amount}${lid ? ` from compartment ${lid}` : ''}.`;
  if (!line.includes(says)) return `does not say "${says}"`;
  if (line.includes('taken along') !== isAlong)
    return 'is wrong about taking along';
  if (line.includes('extra dose') !== isNextAfterExtra(medicine, dose))
    return 'is wrong about an extra dose';
  return null;
}

/** The next half hour's reminders name each dose that the phone knows to be open, and no other. */
export function judgeReminders(
  {coverage, now, fail, stories},
  story,
  reminders,
) {
  const lines = reminders
    .filter(({at}) => at <= now() + AHEAD)
    .flatMap(({at, body}) => body.split('\n').map(text => ({at, text})));
  const rings = expectedRings(story, now());
  for (const ring of rings) {
    const {at, medicine} = ring;
    const index = lines.findIndex(
      line => line.at === at && line.text.startsWith(medicine.name),
    );
    const [line] = index < 0 ? [] : lines.splice(index, 1);

    const fault = line ? faultInLine(line.text, ring) : 'is missing';
    if (fault)
      fail(
        `the ${when(at)} reminder of ${medicine.name} ${fault}: ${line?.text}`,
      );
  }
  for (const {at, text} of lines)
    fail(`a reminder at ${when(at)} wrongly says ${text}`);
  for (const medicine of stories().flatMap(one =>
    Object.values(one.medicines),
  )) {
    dosesOf(medicine)
      .filter(({due}) => due > now() && due <= now() + AHEAD)
      .forEach(dose => coverage.note('reminder', medicine, dose));
  }
}
