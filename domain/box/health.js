import {dosesBetween} from '../doses/timeline.js';
import {SENIOR_AND_FAMILY, addNotice, freeNoticeId} from '../notices.js';
import {DAY} from '../time.js';
import {changeBox} from './compartments.js';
import {hasNoPhone} from './phones.js';
import {isTakenAlong} from './pocket.js';

const FLAT_BATTERY = 5;
const LOW_BATTERY = 20;
// Higher, so that a level that wavers at the limit is not told again and again.
const CHARGED_BATTERY = 25;
const LONGEST_SILENCE = DAY;

export const hasFlatBattery = ({battery}) =>
  battery !== null && battery <= FLAT_BATTERY;

function batteryTrouble(box) {
  if (box.battery === null) return null;
  if (hasFlatBattery(box)) return 'flatBattery';
  const limit = box.announced.battery ? CHARGED_BATTERY : LOW_BATTERY;
  return box.battery <= limit ? 'lowBattery' : null;
}

const silentAt = box => (box.lastSyncAt ?? box.pairedAt) + LONGEST_SILENCE;

function contactTrouble(household, now) {
  const {box} = household;
  if (box.isBlank) return 'reset';
  if (hasNoPhone(household)) return 'noPhone';
  if (now < silentAt(box)) return null;
  // Once told, it stands until the box is heard.
  const isSilent =
    box.announced.contact === 'silent' ||
    dosesBetween(
      household,
      Math.max(silentAt(box), now - 7 * DAY) - LONGEST_SILENCE,
      now + 1,
    ).some(dose => dose.compartment && !isTakenAlong(household, dose));
  return isSilent ? 'silent' : null;
}

/** What is wrong with the box: its {battery}, and its {contact} with the phones. */
export const troublesOf = (household, now) => ({
  battery: batteryTrouble(household.box),
  contact: contactTrouble(household, now),
});

function announceTroubles(household, now) {
  const {announced, resetAt, battery} = household.box;
  const troubles = troublesOf(household, now);
  const news = Object.keys(troubles)
    .filter(part => troubles[part] !== announced[part])
    .map(part => ({
      trouble: troubles[part] ?? announced[part],
      isMended: !troubles[part],
    }));
  // A reset can be put right before the server hears of it.
  const isUntold =
    resetAt !== announced.resetAt &&
    !news.some(({trouble}) => trouble === 'reset');
  if (isUntold && troubles.contact !== 'reset')
    news.push({trouble: 'reset', isMended: true});
  if (news.length === 0 && !isUntold) return household;
  return news.reduce(
    (next, {trouble, isMended}) =>
      addNotice(next, SENIOR_AND_FAMILY, {
        id: freeNoticeId(
          next,
          `${trouble}-${isMended ? 'mended' : 'found'}-${now}`,
        ),
        kind: 'boxTrouble',
        at: now,
        ...{trouble, isMended, battery},
      }),
    changeBox(household, {announced: {...troubles, resetAt}}),
  );
}

/** The review's tasks: to tell of each trouble once, and again when it is mended. */
export const troubleAnnouncements = ({box}, now) =>
  box ? [now, silentAt(box)].map(at => ({at, run: announceTroubles})) : [];
