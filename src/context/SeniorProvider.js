import {createContext, useContext, useDeferredValue, useMemo} from 'react';
import {canManage} from '../../domain/circle';
import {SENIOR} from '../../domain/notices';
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
// Its own context, since React redraws all readers of one that changed further up.
const DeferredSenior = createContext(null);
const Source = createContext(Senior);

/** The senior on show: {household, zone, now, copy, box, manages, …}. */
export const useSenior = () => useContext(useContext(Source));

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
      isOwn: SENIOR(state.household.members[user?.id] ?? {}),
      now: now(),
      zone: state.household.profile?.timezone,
    }),
    [senior, state, beat, now, user?.id],
  );
  return <Senior value={value}>{children}</Senior>;
}

/** Draws a change in its children only after the answer to a tap. */
export function Deferred({children}) {
  const current = useSenior();
  const deferred = useDeferredValue(current);
  const value = deferred.id === current.id ? deferred : current;
  return (
    <Source value={DeferredSenior}>
      <DeferredSenior value={value}>{children}</DeferredSenior>
    </Source>
  );
}
