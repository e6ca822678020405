import {put} from './household.js';

export const FAMILY = member => member.role === 'family';
export const SENIOR = member => member.role === 'self';
export const SENIOR_AND_FAMILY = member => SENIOR(member) || FAMILY(member);

export const membersWho = (household, test) =>
  Object.values(household.members)
    .filter(test)
    .map(({id}) => id);

/** A notice's id is made from its cause, so each cause is told once. */
export function addNotice(household, audience, notice) {
  const to = membersWho(household, audience);
  if (to.length === 0 || household.notices[notice.id]) return household;
  return put(household, 'notices', {...notice, to});
}

/** For a cause that can come again, even in the same moment. */
export const freeNoticeId = (household, id) =>
  household.notices[id] ? freeNoticeId(household, `${id}-again`) : id;

export const noticesFor = (household, userId) =>
  Object.values(household.notices)
    .filter(({to}) => to.includes(userId))
    .sort((a, b) => b.at - a.at);

// The senior sees the others on Today, where they can do something about them.
const ALSO_TO_SENIOR = [
  'remindersEnding',
  'boxBehind',
  'boxTrouble',
  'tooMuch',
];

/** Who also gets a notice by e-mail or text. */
export const messageRecipients = (household, {kind, to}) =>
  to.filter(
    id => ALSO_TO_SENIOR.includes(kind) || FAMILY(household.members[id] ?? {}),
  );

/** A dose as a notice lists it. `outcome` is what the notice says of it. */
export const doseForNotice = (dose, outcome) => ({
  doseId: dose.id,
  name: dose.name,
  strength: dose.strength,
  amount: outcome === 'surplus' ? dose.out : dose.amount,
  unit: dose.unit,
  dueAt: dose.dueAt,
  actedAt: dose.report?.at ?? null,
  outcome,
});

/** A notice that too many pills, or the wrong ones, may have been taken. */
export const isDanger = ({kind}) =>
  ['tooMuch', 'openedAgain', 'wrongCompartment', 'lidForced'].includes(kind);

const STANDS = {
  missed: dose => dose?.alertedIds,
  tooMuch: (dose, id) => dose?.warningId === id,
};

/** News of a trouble with the box that has since been put right. */
export const isPastTrouble = ({box}, {kind, trouble, isMended}) =>
  kind === 'boxTrouble' &&
  !isMended &&
  !Object.values(box?.announced ?? {}).includes(trouble);

/** An alert all of whose doses have since been accounted for, or taken back. */
export const isCorrected = (household, {id, kind, doses}) =>
  kind in STANDS &&
  Boolean(doses) &&
  !doses.some(({doseId}) => STANDS[kind](household.doses[doseId], id));
