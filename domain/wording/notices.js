import {momentText, spanText, zoneText} from './clock.js';
import {say} from './say.js';

const MOST_DOSES_LISTED = 8;

function doseLines(doses, zone) {
  const lines = doses.slice(-MOST_DOSES_LISTED).map(dose =>
    say(`notice.dose.${dose.outcome}`, {
      name: dose.name,
      due: momentText(dose.dueAt, zone),
      acted: dose.actedAt && momentText(dose.actedAt, zone),
    }),
  );
  const count = doses.length - lines.length;
  return count > 0 ? [...lines, say('notice.earlier', {count})] : lines;
}

const heardLines = ({heard, doses}, zone) =>
  heard.map(({device, at}) =>
    at >= doses.at(-1).dueAt
      ? say(`notice.heard.${device}`, {when: momentText(at, zone)})
      : say(`notice.unheard.${device}`),
  );

/** A notice in words. Its title never names a medicine: lock screens show it. */
export function noticeText(notice, {name: senior, timezone: zone}) {
  const {kind, doses, happenedAt} = notice;
  const values = {
    ...notice,
    senior,
    count: doses?.length ?? notice.stock,
    when: happenedAt && momentText(happenedAt, zone),
  };
  const lines = doses
    ? doseLines(doses, zone)
    : [say(`notice.${kind}.body`, values)];
  if (notice.heard) lines.push(...heardLines(notice, zone));
  if (doses || happenedAt) {
    lines.push(say('notice.zone', {place: zoneText(zone)}));
  }
  return {title: say(`notice.${kind}.title`, values), body: lines.join('\n')};
}

export const bookingNoticeText = ({state, start, end, timezone: zone}) => ({
  title: say(`bookingNotice.${state}`),
  body: say('bookingNotice.body', {
    span: spanText({start, end}, zone),
    place: zoneText(zone),
  }),
});
