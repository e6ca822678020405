import {useSyncExternalStore} from 'react';
import {createSignal} from '../services/signal';

// How long after a tap an unsteady hand may land again.
const SECOND_TAP = 600;

const taps = createSignal({isRecent: false});
let timer;

export function noteTap() {
  taps.update({isRecent: true});
  clearTimeout(timer);
  timer = setTimeout(() => taps.update({isRecent: false}), SECOND_TAP);
}

/** Whether any control was tapped a moment ago. Always false unless `cares`. */
export const useJustTapped = cares =>
  useSyncExternalStore(taps.subscribe, () => cares && taps.get().isRecent);
