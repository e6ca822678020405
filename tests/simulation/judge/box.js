import {ringsByItself} from './basicBox.js';
import {DAY, HOUR, MINUTE, SECOND, when} from './calendar.js';
import {
  LIDS,
  doseInWindow,
  doseOnceDueAt,
  hasHeard,
  isFinished,
  isHandled,
  isShort,
  medicineIn,
  outingFor,
  ringsAt,
  takenOf,
} from './story.js';

// What each lid must be doing at a moment: {rings, isFree, medicine, dose}.

const wholeSecond = at => at - (at % SECOND);

/** The box's own rule, for openings that its story does not have yet. */
function afterOpenings(openings, needed) {
  let left = needed;
  for (const {sensed} of openings) left -= needed ? Math.max(sensed, 0) : 0;
  const isSpent = openings.length > 0 && !(left > 0);
  return {isSpent, isBegun: isSpent || left < needed};
}

function scheduled({memory, model}, lid, medicine, t) {
  const {doses, marks, openings, forgotten} = memory.lids[lid];
  const planned = doseInWindow(medicine, t);
  if (!planned || outingFor(medicine, planned))
    return {rings: false, isFree: false, dose: planned};
  const {due} = planned;
  const {story} = doses.get(due) ?? marks ?? {};
  const marked = story?.medicines[medicine.id];
  const dose =
    marked && medicineIn(story, lid) === marked && doseOnceDueAt(marked, due);
  const cause = story?.openings[dose?.record?.by];
  // An opening of the lid that it has left proves nothing about this one.
  const isInDoubt = cause?.lid !== lid && cause?.at > marked?.places.at(-1).at;
  const {record} = dose?.due === due && !isInDoubt ? dose : {};
  const own = openings.filter(one => one.boxDue === due);
  const isHeard = one => !isInDoubt && story && hasHeard(story, one.whole);
  const arrival = marked?.places.findLast(place => place.lid === lid)?.at ?? 0;
  // A phone speaks for the openings up to the last that it knows, its undo, or the pills' arrival.
  const spokenUpTo = doses.has(due)
    ? Math.max(
        arrival,
        marked?.undoneAt?.[due] ?? 0,
        ...own.filter(isHeard).map(({boxAt}) => boxAt),
      )
    : arrival;
  // Once the box has been told to forget an opening, a phone that never heard of it cannot bring it back.
  if (story && !isFinished({record}))
    own.filter(isHeard).forEach(one => forgotten.add(one));
  const unheard = own.filter(
    one => !isHeard(one) && !forgotten.has(one) && one.boxAt > spokenUpTo,
  );
  const amount =
    record && isShort(record) ? record.amount - record.out : planned.amount;
  const counts = model === 'counts' && medicine.isWhole;
  const {isSpent, isBegun} = afterOpenings(unheard, counts ? amount : 0);
  const from = wholeSecond(dose ? ringsAt(marked, planned) : due);
  const isRingTime = from <= t && t < Math.max(due + HOUR, from + 10 * MINUTE);
  return {
    dose: planned,
    rings: isRingTime && !record && !isBegun,
    isFree: !isSpent && !isFinished({record}),
  };
}

function asNeeded({memory, model}, lid, medicine, t) {
  if (!['full', 'counts'].includes(model)) return {rings: false, isFree: false};
  const {plan, openings} = memory.lids[lid];
  const heard = Object.values(plan.story.openings).filter(
    one => one.lid === lid && one.isTrusted && !one.isOpen,
  );
  const own = openings
    .filter(one => one.wasAsNeeded && heard.every(({at}) => at < one.boxAt))
    .map(({boxAt: at, sensed}) => ({at, amount: sensed ?? 1}))
    .filter(({amount}) => amount > 0);
  // People tap first and open after.
  const told = takenOf(medicine).filter(
    ({at, openedAt}) => openedAt || plan.at >= at + 10 * MINUTE,
  );
  const doses = [...told, ...own];
  const {gapHours, mostPerDay} = medicine.asNeeded;
  const inLastDay = doses
    .filter(({at}) => wholeSecond(at) > t - DAY)
    .reduce((sum, {amount}) => sum + amount, 0);
  const hasWaited = doses.every(
    ({at}) => t >= wholeSecond(at) + gapHours * HOUR,
  );
  return {rings: false, isFree: hasWaited && inLastDay < mostPerDay};
}

function expectedOf(judge, lid, t) {
  const {plan, refillUntil} = judge.memory.lids[lid];
  const medicine = plan && medicineIn(plan.story, lid);
  if (judge.model === 'basic')
    return {medicine, rings: ringsByItself(judge, lid, t), isFree: false};
  const rule = medicine?.asNeeded ? asNeeded : scheduled;
  // With no plan, a lock does not hold.
  const expected = medicine
    ? rule(judge, lid, medicine, t)
    : {rings: false, isFree: !plan};
  return {
    ...expected,
    medicine,
    isFree: expected.isFree || t < wholeSecond(refillUntil),
  };
}

/** Checks each lid's ringing and lock against the stories that it has been told. */
export function judgeBox(judge) {
  const {box, memory, coverage, fail, now} = judge;
  const t = box.time * SECOND;
  for (const lid of LIDS) {
    const {rings, isFree, medicine, dose} = expectedOf(judge, lid, t);
    const name = () =>
      `lid ${lid} (${medicine?.name}${dose ? `, due ${when(dose.due)}` : ''})`;
    if (rings !== box.isRingingForDose(lid))
      fail(`${name()} ${rings ? 'is silent' : 'rings'}`);
    const holds = memory.lids[lid].isSet && box.data.battery > 5 && !isFree;
    if (holds !== box.isLocked(lid))
      fail(`${name()} is ${holds ? 'not locked' : 'locked'}`);
    for (const story of judge.stories()) {
      const holder = medicineIn(story, lid);
      const open = holder && doseInWindow(holder, now());
      if (!open) continue;
      coverage.note('release', holder, open);
      if (open.due <= now() && now() < open.due + HOUR)
        coverage.note('ringing', holder, open);
    }
    if (rings && dose) coverage.note('rang', medicine, dose);
  }
}

const SHOWN_AS_OPEN = ['unlocked', 'released', 'handling', 'flat'];

/** What a phone that has just heard the box says of each lock. */
export function judgeScreen(
  {box, model, memory, hearsay, now, fail},
  handset,
  lockShown,
) {
  for (const lid of LIDS) {
    const shown = lockShown(lid);
    // The first protocol does not say that another phone has read an opening.
    const cannotKnow =
      model === 'first' &&
      shown === 'released' &&
      memory.lids[lid].openings.some(
        one =>
          one.happenedAt > now() - 5 * HOUR &&
          !hasHeard(hearsay.storyOf(handset), one.whole),
      );
    const isWrong = box.isLocked(lid)
      ? SHOWN_AS_OPEN.includes(shown)
      : shown === 'locked';
    if (isWrong && !cannotKnow)
      fail(`${handset.name} wrongly shows lid ${lid} as ${shown}`);
  }
}

/** An `alert` is a test, points away from another lid, or does a basic box's ringing. */
export function judgeAlert({hearsay, model, now, fail}, handset, lid) {
  const story = hearsay.storyOf(handset);
  const isFresh = at => now() - at <= 2 * MINUTE + SECOND;
  const medicine = medicineIn(story, lid);
  const isDue = at => {
    const dose = medicine && doseInWindow(medicine, at);
    return (
      dose?.due <= at &&
      !outingFor(medicine, dose) &&
      !(dose.record?.at < at - 25 * MINUTE) &&
      dose
    );
  };
  const isTest = hearsay.facts.some(
    ({type, lids, at}) =>
      type === 'testAlert' && lids[0] === lid && isFresh(at),
  );
  const isPointing = Object.values(story.openings).some(
    one => one.lid !== lid && isFresh(one.at) && isDue(one.at),
  );
  const dose = isDue(now());
  const isRung = dose && !dose.record && now() >= ringsAt(medicine, dose);
  if (isTest || isPointing) return;
  if (model !== 'basic' || !(isRung || isHandled(story, lid, now())))
    fail(`lid ${lid} was sounded for no reason`);
}
