import {TouchableRipple} from 'react-native-paper';
import {CONTROL_RADIUS, TOUCH_TARGET} from '../../theme/sizes';

const base = {
  minHeight: TOUCH_TARGET,
  minWidth: TOUCH_TARGET,
  borderRadius: CONTROL_RADIUS,
  justifyContent: 'center',
};

/** The base of every control: large enough, and it shows a press. */
export default function Touch({style, onPress, ...rest}) {
  return (
    <TouchableRipple
      role="button"
      borderless
      style={[base, style]}
      onPress={() => onPress()}
      {...rest}
    />
  );
}
