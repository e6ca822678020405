import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {canManage} from '../../domain/circle';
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

const UNHURRIED_DELAY = 60;

const Senior = createContext(null);

/** The senior on show: {household, zone, now, copy, box, manages, …}. */
export const useSenior = () => useContext(Senior);

export function SeniorProvider({children}) {
  const {now} = useRuntime();
  const {seniors, chosenId, user} = useAccount();
  const senior = seniors.find(({id}) => id === chosenId) ?? seniors[0];
  const state = useSignal(senior?.copy.state ?? NOBODY);
  const beat = useBeat(15 * SECOND);
  const value = useMemo(
    () => ({
      ...senior,
      ...state,
      beat,
      manages: canManage(state.household, user?.id),
      now: now(),
      zone: state.household.profile?.timezone,
    }),
    [senior, state, beat, now, user?.id],
  );
  return <Senior value={value}>{children}</Senior>;
}

/**
 * Draws its children only after what is urgent, such as the answer to a tap, has
 * been painted. They must be the same elements each time, and use the context.
 * With `isFirst`, they are part of the screen's first paint.
 */
export function Unhurried({isFirst, children}) {
  const current = useSenior();
  const [shown, setShown] = useState(isFirst ? current : null);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setShown(current)),
      UNHURRIED_DELAY,
    );
    return () => clearTimeout(timer);
  }, [current]);
  return shown?.id === current.id && <Senior value={shown}>{children}</Senior>;
}
