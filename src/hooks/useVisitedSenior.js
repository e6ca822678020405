import {useEffect, useRef} from 'react';
import {nearestVisit} from '../../domain/care/visits';
import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {useAccount} from './useAccount';

/**
 * Turns a caretaker's app to the senior being visited, once for each visit, so
 * that she can still choose another. It waits for an open form, which it would close.
 */
export function useVisitedSenior() {
  const {unsavedForms} = useRuntime().reminders;
  const {seniors, user, remember} = useAccount();
  const {now} = useSenior();
  const followed = useRef(null);
  useEffect(() => {
    const households = seniors.map(({copy}) => copy.household);
    const visit = nearestVisit(households, user?.id, now);
    if (!visit || unsavedForms.size > 0) return;
    // A choice made while waiting for a visit does not outlast its start.
    const stage = `${visit.id} ${now >= visit.start}`;
    if (followed.current === stage) return;
    followed.current = stage;
    remember({chosenId: visit.seniorId});
  });
}
