import {amountText, nameText} from './amounts.js';
import {momentText, zoneText} from './clock.js';
import {listText} from './prescription.js';
import {say} from './say.js';

const MOST_DOSES_LISTED = 8;

const inWords = (dose, zone) => ({
  name: nameText(dose),
  amount: amountText(dose),
  due: momentText(dose.dueAt, zone),
  acted: dose.actedAt && momentText(dose.actedAt, zone),
});

/** A line for each dose, except that those missed in one round share one. */
function doseLines(doses, zone) {
  const listed = doses.slice(-MOST_DOSES_LISTED);
  const lines = listed.flatMap(dose => {
    const round = listed.filter(
      ({outcome, dueAt}) => outcome === 'missed' && dueAt === dose.dueAt,
    );
    if (round.length < 2 || !round.includes(dose))
      return say(`notice.dose.${dose.outcome}`, inWords(dose, zone));
    if (dose !== round[0]) return [];
    const names = round.map(one => say('notice.inRound', inWords(one, zone)));
    return say('notice.round', {...inWords(dose, zone), list: listText(names)});
  });
  const count = doses.length - listed.length;
  return count > 0 ? [...lines, say('notice.earlier', {count})] : lines;
}

const heardLines = ({heard, doses}, zone) =>
  heard.map(({device, at}) =>
    at >= doses.at(-1).dueAt
      ? say(`notice.heard.${device}`, {when: momentText(at, zone)})
      : say(`notice.unheard.${device}`),
  );

/** What is left of a medicine, and what to do about it. */
export function refillText({name, unit, no, stock, spare, need}) {
  const amount = number => amountText({amount: number, unit});
  return [
    say(stock > 0 ? 'notice.refill.left' : 'notice.refill.none', {
      name,
      amount: amount(stock),
    }),
    need.startsWith('fill') &&
      say(no ? 'notice.refill.fill' : 'notice.refill.topUp', {
        no,
        amount: amount(spare),
      }),
    /order/i.test(need) && say('notice.refill.order'),
  ]
    .filter(Boolean)
    .join(' ');
}

export const troubleText = ({trouble, isMended, battery}) =>
  say(`notice.boxTrouble.${trouble}`, {
    battery,
    context: isMended ? 'mended' : undefined,
  });

function bodyLines(notice, zone) {
  const {kind, doses, name, happenedAt, from, until, outage} = notice;
  if (kind === 'refill') return [refillText(notice)];
  if (kind === 'boxTrouble') return [troubleText(notice)];
  if (notice.loss) {
    const amount = amountText({...notice.loss, unit: 'pill'});
    return [say('notice.tooMuch.loss', {...notice.loss, amount})];
  }
  const moment = at => at && momentText(at, zone);
  const lines = doses
    ? doseLines(doses, zone)
    : [
        say(`notice.${kind}.body`, {
          ...notice,
          context: notice.isMended ? 'mended' : name ? 'named' : undefined,
          when: moment(happenedAt),
          from: moment(from),
          until: moment(until),
        }),
      ];
  return [
    ...(outage
      ? [
          say('notice.missed.outage', {
            from: moment(outage.from),
            until: moment(outage.until),
          }),
        ]
      : []),
    ...lines,
    ...(notice.heard ? heardLines(notice, zone) : []),
    say('notice.zone', {place: zoneText(zone)}),
  ];
}

function titleContext({isMended, outage, need}) {
  if (outage) return 'outage';
  return isMended ? 'mended' : need;
}

/** A notice in words. Its title never names a medicine: lock screens show it. */
export const noticeText = (notice, {name: senior, timezone: zone}) => ({
  title: say(`notice.${notice.kind}.title`, {
    senior,
    count: notice.doses?.length,
    context: titleContext(notice),
  }),
  body: bodyLines(notice, zone).join('\n'),
});
