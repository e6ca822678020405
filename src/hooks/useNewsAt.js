import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {useAccount} from './useAccount';
import {useIsAtBox} from './useIsAtBox';

/** Up to when this phone knows all that the server does. */
export function useCaughtUpAt() {
  const {phone} = useRuntime();
  const {isCaughtUp, signedInAt} = useAccount();
  const {now} = useSenior();
  return isCaughtUp
    ? now
    : Math.min(now, Math.max(phone.caughtUpAt, signedInAt));
}

/** Up to when this phone knows what was taken. Distant family hear only through the server. */
export function useNewsAt() {
  const caughtUpAt = useCaughtUpAt();
  const {now} = useSenior();
  return useIsAtBox().isPresent ? now : caughtUpAt;
}
