import {requireSameClock} from '../../domain/wrongClock';
import {useShowProblem} from '../context/ProblemProvider';
import {useSenior} from '../context/SeniorProvider';

/** Makes a write, and shows the reason if it fails. Resolves to its success. */
export function useWrite() {
  const {copy, now} = useSenior();
  const showProblem = useShowProblem();
  return async (type, fields) => {
    try {
      if (fields?.doseId) requireSameClock(now, copy.clock.now());
      await copy.write(type, fields);
      return true;
    } catch (error) {
      showProblem(error);
      return false;
    }
  };
}
