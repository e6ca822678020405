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

export const noticesFor = (household, userId) =>
  Object.values(household.notices)
    .filter(({to}) => to.includes(userId))
    .sort((a, b) => b.at - a.at);

/** Who also gets a notice by e-mail or text. A senior sees refills on Today. */
export const messageRecipients = (household, {kind, to}) =>
  to.filter(id => kind === 'boxBehind' || FAMILY(household.members[id] ?? {}));

/** A missed-dose notice all of whose doses have since been accounted for. */
export const isCorrected = (household, {kind, doses}) =>
  kind === 'missed' &&
  doses.every(({doseId}) => !household.doses[doseId]?.told);
