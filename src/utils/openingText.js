import {prescriptionAt} from '../../domain/medicines/prescriptions';
import {amountText} from '../../domain/wording/amounts';
import {momentText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

function whatHappened({no, at, trusted}, zone, now) {
  const when = momentText(at, zone, now);
  return say(trusted ? 'opening.opened' : 'opening.openedUnsure', {no, when});
}

/** A question about an opening. Distant family reads of it in the third person. */
export function questionText(
  {profile, medicines},
  {kind, opening, dose},
  now,
  {isDistant} = {},
) {
  const {timezone: zone, name: senior} = profile;
  const amount = number => amountText({amount: number, unit: 'pill'});
  const values = {
    senior,
    no: opening.no,
    dueNo: opening.dueNo,
    name: prescriptionAt(medicines[opening.medicineId], opening.at).name,
    due: dose && momentText(dose.dueAt, zone, now),
    amount: dose && amountText(dose),
    out: dose?.out && amount(dose.out),
    difference: dose?.out && amount(Math.abs(dose.out - dose.amount)),
    happened: whatHappened(opening, zone, now),
    context: dose ? 'dose' : undefined,
  };
  const told = isDistant
    ? `opening.distant.${kind === 'short' ? kind : 'asked'}`
    : `opening.${kind}`;
  return {
    title: say(`${told}.title`, values),
    text: say(`${told}.text`, values),
  };
}

/** A line of the box's history. */
export function historyLine({profile: {timezone: zone}}, opening, now) {
  if (opening.verdict !== 'unheard') {
    return {
      title: whatHappened(opening, zone, now),
      detail: [
        say(`opening.verdict.${opening.verdict}`),
        opening.out &&
          say(opening.out > 0 ? 'opening.out' : 'opening.in', {
            count: Math.abs(opening.out),
          }),
      ]
        .filter(Boolean)
        .join(' '),
    };
  }
  const from = momentText(opening.fromAt, zone, now);
  const to = momentText(opening.at, zone, now);
  return {
    title: say(`opening.unheard.${opening.cause}`),
    detail: say('opening.unheard.span', {from, to}),
  };
}
