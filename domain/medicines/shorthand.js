import {Refusal, invalid} from '../refusal.js';
import {isSame} from '../versions.js';
import {usualAmount} from './prescriptions.js';

// A write may say less than a prescription stores: `schedule` for a single one,
// `pillsPerDose` for every amount, and nothing for a first day of today.

const amountsOf = ({schedules}) => new Set(schedules.map(({amount}) => amount));

function schedulesGiven({schedule, schedules, pillsPerDose}, present) {
  if (!schedule) return schedules;
  if (schedules && !isSame(schedules, present?.schedules)) {
    const isEcho = [schedules[0], present?.schedules[0]].some(one =>
      isSame(one, schedule),
    );
    if (isEcho) return schedules;
    throw invalid('schedule', 'scheduleOrSchedules');
  }
  if (schedules && isSame(schedule, schedules[0]) && schedules.length > 1) {
    return schedules;
  }
  if (present?.schedules.length > 1) throw new Refusal('severalSchedules');
  // A reply's schedule, sent back beside a new pillsPerDose, has the old amount.
  const isOld =
    pillsPerDose && present && schedule.amount === usualAmount(present);
  return [isOld ? {...schedule, amount: pillsPerDose} : schedule];
}

/** An interval keeps counting from its first day, and a past course keeps its own. */
function firstDayFor({everyDays, everyMonths, endDate, days}, present, today) {
  const kept = present?.schedules.find(old =>
    days
      ? endDate < today
      : old.everyDays === everyDays && old.everyMonths === everyMonths,
  );
  return kept?.startDate ?? today;
}

/** A whole reply, sent back with only its pillsPerDose changed, means just that. */
function withoutEcho(given, present) {
  const {schedule, schedules, ...rest} = given;
  const isEcho =
    present &&
    given.pillsPerDose &&
    given.pillsPerDose !== usualAmount(present) &&
    isSame(schedules, present.schedules) &&
    (!schedule || isSame(schedule, schedules[0]));
  return isEcho ? rest : given;
}

/** Fields with `schedules` and `asNeeded` in full, if they touch either. */
export function spelledOut(sent, present, today) {
  const given = withoutEcho(sent, present);
  const {schedule, schedules: list, asNeeded, pillsPerDose, ...fields} = given;
  const schedules = schedulesGiven(given, present);
  const isSameKind = asNeeded === undefined || asNeeded === present?.asNeeded;
  if (present && isSameKind && !schedules && !pillsPerDose) {
    return fields;
  }
  const usual = pillsPerDose ?? (present ? usualAmount(present) : 1);
  function defaultAmount() {
    const isMixed = present && amountsOf(present).size > 1;
    if (isMixed && !(pillsPerDose && schedules)) {
      throw new Refusal('severalAmounts');
    }
    return usual;
  }
  const withoutAmount = ({amount, ...rest}) => rest;
  const limits =
    asNeeded === undefined && present?.asNeeded && !schedules?.length
      ? withoutAmount(present.asNeeded)
      : asNeeded;
  const kept = asNeeded ? [] : (present?.schedules ?? []).map(withoutAmount);
  return {
    ...fields,
    asNeeded: limits ? {...limits, amount: limits.amount ?? usual} : null,
    schedules: (schedules ?? kept).map(one => ({
      ...one,
      amount: one.amount ?? defaultAmount(),
      startDate: one.startDate ?? firstDayFor(one, present, today),
    })),
  };
}
