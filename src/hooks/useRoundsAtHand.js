import {roundJustFinished, roundsAtHand} from '../../domain/rounds';
import {useLook} from '../context/LookProvider';
import {useSenior} from '../context/SeniorProvider';

/**
 * The `rounds` to take, the one just `finished` that goes above them, and the
 * one whose button is `pinned` to the screen's foot where room is short.
 */
export function useRoundsAtHand() {
  const {isCramped} = useLook();
  const {household, now} = useSenior();
  const rounds = roundsAtHand(household, now);
  const finished =
    rounds.length > 0 && roundJustFinished(household, rounds, now);
  // A button away from its card must have only one round that it could mean.
  const pinned = isCramped && !finished && rounds.length === 1 && rounds[0];
  return {rounds, finished, pinned};
}
