import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Renders again at each multiple of `period`, and on coming to the foreground. */
export function useBeat(period) {
  const [beat, setBeat] = useState(0);
  useEffect(() => {
    const next = () => setBeat(beat + 1);
    const timer = setTimeout(next, period - (Date.now() % period));
    const foreground = AppState.addEventListener('change', next);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [beat, period]);
  return beat;
}
