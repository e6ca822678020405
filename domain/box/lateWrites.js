import {undoReport} from '../doses/corrections.js';
import {takeExtraDose} from '../doses/extras.js';
import {openingsAfter, rejudge} from './openings.js';
import {TAP_THEN_OPEN, judge} from './verdicts.js';

// An offline phone's write can arrive after an opening that followed it.

/** A tap and the opening just after it are one dose. */
export function takeExtraBeforeOpening(household, write, context) {
  const {medicineId, takenAt = context.at} = write;
  const opening = openingsAfter(household, context.at).find(
    one =>
      one.medicineId === medicineId &&
      one.verdict === 'asNeeded' &&
      one.at - takenAt <= TAP_THEN_OPEN,
  );
  const tap = next => takeExtraDose(next, write, context);
  return (
    (opening && rejudge(household, opening, context, tap)) ?? tap(household)
  );
}

/** The first opening after an undo is the dose. */
export function undoBeforeOpening(household, write, context) {
  const next = undoReport(household, write, context);
  const opening = openingsAfter(next, context.at).find(one => {
    if (one.answer || !['again', 'extra', 'confirms'].includes(one.verdict))
      return false;
    const {verdict, dose} = judge(next, one);
    return (
      verdict === 'dose' &&
      household.doses[dose.id]?.report?.id === write.reportId
    );
  });
  return (opening && rejudge(next, opening, context)) ?? next;
}
