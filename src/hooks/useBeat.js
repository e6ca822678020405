import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from '../context/RuntimeProvider';

/** Renders again at each multiple of `period`, on coming to the foreground, and when the time is corrected. */
export function useBeat(period) {
  const {clock} = useRuntime().phone;
  const [beat, setBeat] = useState(0);
  useEffect(() => {
    const next = () => setBeat(beat + 1);
    const timer = setTimeout(next, period - (clock.now() % period));
    const foreground = AppState.addEventListener('change', next);
    const stopWatching = clock.state.subscribe(next);
    return () => {
      clearTimeout(timer);
      foreground.remove();
      stopWatching();
    };
  }, [beat, period, clock]);
  return beat;
}
