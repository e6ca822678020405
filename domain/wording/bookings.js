import {isElsewhere, spanText, zoneText} from './clock.js';
import {say} from './say.js';

/**
 * What one side is told of a booking's new state. `by` is who did it, if anyone.
 * A caretaker who had not accepted learns no names.
 */
export function bookingTitle(side, {state, was, by, caretaker, senior}) {
  const isWithdrawn =
    side === 'caretaker' && state === 'cancelled' && was === 'requested';
  const isSenior = by?.displayName === senior.name;
  const doer =
    by?.id === caretaker.userId ? 'caretaker' : isSenior ? 'senior' : 'by';
  return say(`bookingNotice.${side}.${isWithdrawn ? 'withdrawn' : state}`, {
    senior: senior.name,
    caretaker: caretaker.displayName,
    by: by?.displayName,
    context: by && doer,
  });
}

/** A booking's notice, with its times written for the reader. */
export const bookingNoticeText = ({title, start, end, timezone: zone}) => ({
  title,
  body: say('bookingNotice.body', {
    span: spanText({start, end}, zone),
    place: zoneText(zone),
    context: isElsewhere(start, zone) ? 'elsewhere' : undefined,
  }),
});
