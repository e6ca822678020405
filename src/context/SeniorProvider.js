import {createContext, useContext, useMemo} from 'react';
import {EMPTY_HOUSEHOLD} from '../../domain/household';
import {SECOND} from '../../domain/time';
import {useAccount} from '../hooks/useAccount';
import {useBeat} from '../hooks/useBeat';
import {useSignal} from '../hooks/useSignal';
import {createSignal} from '../services/signal';
import {useRuntime} from './RuntimeProvider';

const NOBODY = createSignal({
  household: EMPTY_HOUSEHOLD,
  waiting: 0,
  refusals: [],
});

const Senior = createContext(null);

/** The senior on show: {household, zone, now, copy, box, waiting, refusals}. */
export const useSenior = () => useContext(Senior);

export function SeniorProvider({children}) {
  const {now} = useRuntime();
  const {seniors, chosenId} = useAccount();
  const senior = seniors.find(({id}) => id === chosenId) ?? seniors[0];
  const state = useSignal(senior?.copy.state ?? NOBODY);
  const beat = useBeat(15 * SECOND);
  const value = useMemo(
    () => ({
      ...senior,
      ...state,
      beat,
      now: now(),
      zone: state.household.profile?.timezone,
    }),
    [senior, state, beat, now],
  );
  return <Senior value={value}>{children}</Senior>;
}
