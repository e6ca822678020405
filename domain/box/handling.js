import {MINUTE, SECOND} from '../time.js';
import {
  changeCompartment,
  compartmentOf,
  heldIn,
  nextRev,
} from './compartments.js';

// While pills are handled, a lid is released and no opening of it is a dose.

export const PURPOSES = [
  'fill',
  'move',
  'empty',
  'takeAlong',
  'putBack',
  'surplus',
];

const LENGTH = 15 * MINUTE;
// Earlier spans are kept for openings that the box hands over late.
const MOST_SPANS = 10;

export const lastHandling = ({handling}) => handling.spans.at(-1);

export function isBeingHandled(compartment, at) {
  const span = lastHandling(compartment);
  return span?.startedAt <= at && at < span.endsAt;
}

/** Only then may a person be told to open the lid. */
export function isHandlingConfirmed({box}, no, now) {
  const compartment = box.compartments[no - 1];
  return (
    isBeingHandled(compartment, now) &&
    heldIn(box.held, `refill${no}`).rev >= compartment.handling.rev &&
    (!box.basic || heldIn(box.held, `lock${no}`).value === false)
  );
}

const withSpans = (household, {no, handling}, spans, {rev}) =>
  changeCompartment(household, no, {
    handling: {
      spans: spans.sort((a, b) => a.startedAt - b.startedAt).slice(-MOST_SPANS),
      rev: nextRev(handling.rev, rev),
    },
  });

// The box tells time in whole seconds.
const wholeSecond = at => at - (at % SECOND);

export function endHandling(household, {lids}, context) {
  const {at} = context;
  return lids.reduce((next, no) => {
    const compartment = household.box && compartmentOf(next, no);
    const isOpen = span => span.startedAt <= at && at < span.endsAt;
    if (!compartment?.handling.spans.some(isOpen)) return next;
    const spans = compartment.handling.spans.map(span =>
      isOpen(span) ? {...span, endsAt: at} : span,
    );
    return withSpans(next, compartment, spans, context);
  }, household);
}

export function startHandling(household, {lids, purpose}, context) {
  const {at} = context;
  const span = {purpose, startedAt: wholeSecond(at), endsAt: at + LENGTH};
  return lids.reduce(
    (next, no) => {
      const compartment = compartmentOf(next, no);
      return withSpans(
        next,
        compartment,
        [...compartment.handling.spans, span],
        context,
      );
    },
    endHandling(household, {lids}, context),
  );
}
