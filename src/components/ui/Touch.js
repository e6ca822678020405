import {CONTROL_RADIUS, TOUCH_TARGET} from '../../theme/sizes';
import Pressed from './Pressed';

const base = {
  minHeight: TOUCH_TARGET,
  minWidth: TOUCH_TARGET,
  borderRadius: CONTROL_RADIUS,
  justifyContent: 'center',
};

/** The base of every control: large enough, and it shows a press. */
export default function Touch({style, onPress, ...rest}) {
  return (
    <Pressed
      role="button"
      style={[base, style]}
      onPress={() => onPress()}
      {...rest}
    />
  );
}
