import {useEffect, useState} from 'react';
import {SECOND} from '../../domain/time';

// A scan never ends by itself, and Android allows five starts in 30 seconds.
const SCAN_LENGTH = 30 * SECOND;
const NEW_SCAN = {boxes: {}, error: null, isOver: false};

export function useScan(link) {
  const [round, setRound] = useState(0);
  const [scan, setScan] = useState(NEW_SCAN);
  useEffect(() => {
    const end = () => {
      stop();
      setScan(old => ({...old, isOver: true}));
    };
    const timer = setTimeout(end, SCAN_LENGTH);
    const stop = link.scan({
      onFound: box =>
        setScan(old => ({...old, boxes: {...old.boxes, [box.deviceId]: box}})),
      onError: error => setScan(old => ({...old, error, isOver: true})),
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [link, round]);
  return {
    ...scan,
    // In the order found, so that no row moves as the signals change.
    boxes: Object.values(scan.boxes),
    restart() {
      setScan(NEW_SCAN);
      setRound(round + 1);
    },
  };
}
