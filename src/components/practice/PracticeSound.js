import {useEffect} from 'react';
import {COMPARTMENTS} from '../../../domain/box/compartments';
import {SECOND} from '../../../domain/time';
import {usePracticeBox} from '../../hooks/usePracticeBox';
import {chime} from '../../services/device/chime';

export default function PracticeSound() {
  const {box} = usePracticeBox();
  const isRinging = COMPARTMENTS.some(no => box.isRinging(no));
  useEffect(() => {
    if (!isRinging) return undefined;
    chime();
    const timer = setInterval(chime, 4 * SECOND);
    return () => clearInterval(timer);
  }, [isRinging]);
  return null;
}
