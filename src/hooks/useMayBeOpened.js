import {isTakenAlong} from '../../domain/box/pocket';
import {mayBeUnheard} from '../../domain/box/questions';
import {useSenior} from '../context/SeniorProvider';
import {useIsAtBox} from './useIsAtBox';

/** Tells whether a dose's lid may have been opened without this phone hearing of it. */
export function useMayBeOpened() {
  const {household} = useSenior();
  const {isAtBox} = useIsAtBox();
  return dose =>
    Boolean(household.box && dose.compartment) &&
    !isTakenAlong(household, dose) &&
    (!isAtBox || mayBeUnheard(household, dose));
}
