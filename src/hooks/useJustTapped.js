import {useSyncExternalStore} from 'react';
import {createSignal} from '../services/signal';

// How long after a tap an unsteady hand may land again.
const SECOND_TAP = 600;

const CALM = {isRecent: false, vacated: null};
const taps = createSignal(CALM);
let last;
let timer;

function calmDown() {
  last = undefined;
  taps.update(CALM);
}

export function noteTap(control, {pageX, pageY} = {}) {
  last = {control, pageX, pageY};
  taps.update({isRecent: true});
  clearTimeout(timer);
  timer = setTimeout(calmDown, SECOND_TAP);
}

export function noteGone(control) {
  if (last?.control === control) taps.update({vacated: last});
}

/** The old screen's controls stay mounted under the new one. */
export const noteNewScreen = () => last && noteGone(last.control);

/** Where the finger was, if the control that it tapped a moment ago has gone. */
export const useVacatedSpot = () =>
  useSyncExternalStore(taps.subscribe, () => taps.get().vacated);

/** Whether any control was tapped a moment ago. Always false unless `cares`. */
export const useJustTapped = cares =>
  useSyncExternalStore(taps.subscribe, () => cares && taps.get().isRecent);
