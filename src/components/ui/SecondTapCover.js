import {StyleSheet, View} from 'react-native';
import {useVacatedSpot} from '../../hooks/useJustTapped';
import {TOUCH_TARGET} from '../../theme/sizes';

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  spot: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});

/** Catches the second half of a double tap, where the first made its control go away. */
export default function SecondTapCover() {
  const spot = useVacatedSpot();
  // A key or a screen reader presses at no spot.
  if (!spot?.pageY) return null;
  return (
    <View style={styles.screen}>
      {/* A phone would leave out a view that draws nothing. */}
      <View
        testID="second-tap-cover"
        collapsable={false}
        style={[styles.spot, {left: spot.pageX, top: spot.pageY}]}
      />
    </View>
  );
}
