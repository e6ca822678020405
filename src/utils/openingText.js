import {momentText, timeText} from '../../domain/wording/clock';
import {say} from '../../domain/wording/say';

function whatHappened({no, at, trusted}, zone, now) {
  const when = momentText(at, zone, now);
  return say(trusted ? 'opening.opened' : 'opening.openedUnsure', {no, when});
}

export function questionText({profile}, opening, dose, now) {
  const {timezone: zone} = profile;
  const values = {
    ...opening,
    name: dose?.name ?? say('opening.itsMedicine'),
    due: dose && timeText(dose.dueAt, zone),
    recorded: dose?.report && timeText(dose.report.at, zone),
    happened: whatHappened(opening, zone, now),
    context: dose?.report?.state,
  };
  return {
    title: say(`opening.${opening.verdict}.title`, values),
    text: say(`opening.${opening.verdict}.text`, values),
  };
}

/** A line of the box's history. */
export function historyLine({profile: {timezone: zone}}, opening, now) {
  if (opening.verdict !== 'unheard') {
    return {
      title: whatHappened(opening, zone, now),
      detail: say(`opening.verdict.${opening.verdict}`),
    };
  }
  const from = momentText(opening.fromAt, zone, now);
  const to = momentText(opening.at, zone, now);
  return {
    title: say(`opening.unheard.${opening.cause}`),
    detail: say('opening.unheard.span', {from, to}),
  };
}
