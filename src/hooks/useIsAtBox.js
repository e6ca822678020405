import {mayAnswer} from '../../domain/box/questions';
import {useSenior} from '../context/SeniorProvider';
import {useAccount} from './useAccount';
import {useSignal} from './useSignal';

/** Whether this person `isAtBox`, and so or otherwise `isPresent` for the senior's doses. */
export function useIsAtBox() {
  const {user} = useAccount();
  const {household, box} = useSenior();
  const {isConnected: isAtBox} = useSignal(box.state);
  return {isAtBox, isPresent: mayAnswer(household, user?.id, isAtBox)};
}
