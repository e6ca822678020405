import {useRuntime} from '../context/RuntimeProvider';
import {useSenior} from '../context/SeniorProvider';
import {useAccount} from './useAccount';
import {useIsAtBox} from './useIsAtBox';

/** Up to when this phone knows what was taken. Distant family hear only through the server. */
export function useNewsAt() {
  const {clock} = useRuntime().phone;
  const {link, signedInAt} = useAccount();
  const {now} = useSenior();
  const {isPresent} = useIsAtBox();
  return isPresent || link === 'online'
    ? now
    : Math.min(now, Math.max(clock.heardAt, signedInAt));
}
