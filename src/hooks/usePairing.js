import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from '../context/RuntimeProvider';
import {useAccount} from './useAccount';

/** Which link pairing uses, and whether its Bluetooth is ready. */
export function usePairing() {
  const {links} = useRuntime();
  const {hasPracticeBox} = useAccount();
  const [via, setVia] = useState(
    hasPracticeBox && !links.radio.connect ? 'practice' : 'radio',
  );
  const [readiness, setReadiness] = useState('checking');
  const link = links[via];

  useEffect(() => {
    let isCurrent = true;
    const check = ask =>
      link.readiness({ask}).then(state => isCurrent && setReadiness(state));
    check(true);
    const stop = link.onReadiness(() => check(false));
    // The person may be coming back from the phone's settings.
    const foreground = AppState.addEventListener('change', () => check(false));
    return () => {
      isCurrent = false;
      stop();
      foreground.remove();
    };
  }, [link]);

  const canPractise = hasPracticeBox && via === 'radio';
  return {
    via,
    link,
    readiness,
    choosePractice: canPractise && (() => setVia('practice')),
  };
}
