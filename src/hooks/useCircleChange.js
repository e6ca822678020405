import {useMutation} from '@tanstack/react-query';
import {useShowProblem} from '../context/ProblemProvider';
import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';

/** Ends someone's access. It is never queued: it must not look done before it is. */
export function useCircleChange(method, ...parts) {
  const {phone} = useRuntime();
  const {id} = useSenior();
  const onError = useShowProblem();
  const {mutate, isPending} = useMutation({
    networkMode: 'always',
    async mutationFn() {
      // What is still queued can be sent only while there is access.
      await phone.refresh();
      if (!phone.seniors.some(senior => senior.id === id)) return;
      await phone.account.call(method, id, ...parts);
      await phone.refresh();
    },
    onError: error => onError(error),
  });
  return {busy: isPending, onConfirm: () => mutate()};
}
