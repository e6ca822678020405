import {useEffect, useState} from 'react';
import {useWrite} from './useWrite';

const SECOND_TAP = 600;

/** Button props for a write. An unsteady second tap must not hit what appears next. */
export function useSteadyWrite() {
  const write = useWrite();
  const [disabled, setDisabled] = useState(false);
  useEffect(() => {
    const timer = disabled && setTimeout(() => setDisabled(false), SECOND_TAP);
    return () => clearTimeout(timer);
  }, [disabled]);
  return (type, fields) => ({
    disabled,
    onPress() {
      setDisabled(true);
      write(type, fields);
    },
  });
}
