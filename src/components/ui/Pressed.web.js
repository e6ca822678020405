import {cloneElement} from 'react';
import {unstable_createElement as createElement} from 'react-native-web';
import './Pressed.css';

// As on a phone, a tap leaves the focus where it is. Removing a focused button is slow, too.
const leaveFocus = event => event.preventDefault();

/**
 * A plain button. Paper's ripple measures the page on each press, and Pressable
 * draws again on hover, focus and press, all before the answer to a tap.
 */
export default function Pressed({onPress, disabled, ...rest}) {
  // Given to createElement, this would also take the keyboard's focus away.
  const state = disabled ? {'aria-disabled': true} : {onClick: onPress};
  return cloneElement(createElement('button', rest), {
    ...state,
    onMouseDown: leaveFocus,
  });
}
