import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from '../context/RuntimeProvider';
import {useSignal} from './useSignal';

/** A value that changes at each multiple of `period`, on coming to the foreground, and when the time is corrected. */
export function useBeat(period) {
  const {clock} = useRuntime().phone;
  const {offset, isBehind} = useSignal(clock.state);
  const [beat, setBeat] = useState(0);
  useEffect(() => {
    const next = () => setBeat(beat + 1);
    const timer = setTimeout(next, period - (clock.now() % period));
    const foreground = AppState.addEventListener('change', next);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [beat, offset, period, clock]);
  return `${beat} ${offset} ${isBehind}`;
}
