import {useShowProblem} from '../context/ProblemProvider';
import {useSenior} from '../context/SeniorProvider';

/** Makes a write, and shows the reason if it fails. Resolves to its success. */
export function useWrite() {
  const {copy} = useSenior();
  const showProblem = useShowProblem();
  return (type, fields) =>
    copy.write(type, fields).then(
      () => true,
      error => {
        showProblem(error);
        return false;
      },
    );
}
