import {useEffect} from 'react';
import {openRounds, roundsAtHand} from '../../domain/rounds';
import {MINUTE} from '../../domain/time';
import {useSenior} from '../context/SeniorProvider';

// Long enough to fetch the pills and some water.
const AWAY_FROM_PHONE = 10 * MINUTE;

const lastOffered = new Map();
const keyOf = ({doses}) => doses[0].id;

/** Notes that a round is on offer. Gives a way to list those that lost their place a moment ago, still untaken. */
export function useReplacedRounds(round) {
  const {household, now} = useSenior();
  const key = keyOf(round);
  useEffect(() => void lastOffered.set(key, now), [key, now]);
  return () => {
    const shown = roundsAtHand(household, now).map(({id}) => id);
    return openRounds(household, now).filter(
      other =>
        !shown.includes(other.id) &&
        lastOffered.get(keyOf(other)) > now - AWAY_FROM_PHONE,
    );
  };
}
