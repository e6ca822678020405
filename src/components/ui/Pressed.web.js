import {unstable_createElement as createElement} from 'react-native-web';
import './Pressed.css';

/**
 * A plain button. Paper's ripple measures the page on each press, and Pressable
 * draws again on hover, focus and press, all before the answer to a tap.
 */
export default function Pressed({onPress, disabled, ...rest}) {
  return createElement('button', {
    ...rest,
    'aria-disabled': disabled,
    onClick: onPress,
  });
}
