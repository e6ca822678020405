import {useWindowDimensions} from 'react-native';
import {SECOND} from '../../domain/time';
import {useRuntime} from '../context/RuntimeProvider';
import {useBeat} from './useBeat';
import {useSignal} from './useSignal';

const WIDE_WINDOW = 960;

/** Whether the practice box has room to stand beside the phone. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_WINDOW;

export function usePracticeBox() {
  const {box, room, state, handle} = useRuntime().practice;
  // The box's light and locks follow its clock.
  useBeat(SECOND);
  return {box, room, handle, ...useSignal(state)};
}
