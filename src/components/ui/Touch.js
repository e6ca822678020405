import {createContext, useContext, useEffect, useId} from 'react';
import {noteGone, noteTap, useJustTapped} from '../../hooks/useJustTapped';
import {CONTROL_RADIUS, TOUCH_TARGET} from '../../theme/sizes';
import Pressed from './Pressed';

const base = {
  minHeight: TOUCH_TARGET,
  minWidth: TOUCH_TARGET,
  borderRadius: CONTROL_RADIUS,
  justifyContent: 'center',
};

/** Makes every control inside it `steady`. */
export const AllSteady = createContext(false);

/**
 * The base of every control: large enough, and it shows a press. One that acts
 * at once is `steady`: a double tap cannot reach it as it appears or moves.
 */
export default function Touch({style, onPress, steady, disabled, ...rest}) {
  const isHeld = useJustTapped(useContext(AllSteady) || Boolean(steady));
  const id = useId();
  useEffect(() => () => noteGone(id), [id]);
  return (
    <Pressed
      role="button"
      style={[base, style]}
      disabled={disabled || isHeld}
      onPress={event => {
        noteTap(id, event?.nativeEvent);
        onPress();
      }}
      {...rest}
    />
  );
}
