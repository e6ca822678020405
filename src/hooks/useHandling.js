import {useEffect, useState} from 'react';
import {isBeingHandled, isHandlingConfirmed} from '../../domain/box/handling';
import {useShowProblem} from '../context/ProblemProvider';
import {useSenior} from '../context/SeniorProvider';

/**
 * Has lids released for as long as it is mounted. Its `stage` is "waiting" for the
 * box, "open", or "ended" by time. `wasOpen` says that the box has known of it.
 */
export function useHandling(lids, purpose) {
  const {copy, household, now} = useSenior();
  const showProblem = useShowProblem();
  const [wasOpen, setWasOpen] = useState(false);
  const [starts, setStarts] = useState(0);
  const [startedAs, setStartedAs] = useState(null);
  const named = lids.join();
  useEffect(() => {
    const own = named.split(',').map(Number);
    copy
      .write('startHandling', {lids: own, purpose})
      .then(() => setStartedAs(starts), showProblem);
    // Leaving by any way ends it, or the next opening would not be a dose.
    return () => void copy.write('endHandling', {lids: own}).catch(showProblem);
  }, [copy, named, purpose, starts, showProblem]);

  const isStarted = startedAs === starts;
  const isOpen =
    isStarted && lids.every(no => isHandlingConfirmed(household, no, now));
  const isRunning =
    !isStarted ||
    lids.every(no => isBeingHandled(household.box.compartments[no - 1], now));
  if (isOpen && !wasOpen) setWasOpen(true);
  return {
    stage: (isOpen && 'open') || (isRunning ? 'waiting' : 'ended'),
    wasOpen,
    restart: () => setStarts(starts + 1),
  };
}
