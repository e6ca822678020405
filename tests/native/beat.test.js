import AsyncStorage from '@react-native-async-storage/async-storage';
import {renderHook} from '@testing-library/react-native';
import {useLayoutEffect, useMemo} from 'react';
import {DAY, HOUR} from '../../domain/time';
import {RuntimeProvider} from '../../src/context/RuntimeProvider';
import {useBeat} from '../../src/hooks/useBeat';
import {TrueClock} from '../../src/services/sync/trueClock';

test('a time that is corrected while a screen is being drawn still reaches it', () => {
  const monday = Date.parse('2027-02-01T07:02Z');
  const clock = new TrueClock({
    asyncStorage: AsyncStorage,
    phoneNow: () => monday + DAY,
  });
  const wrapper = props => (
    <RuntimeProvider value={{phone: {clock}}} {...props} />
  );
  function useShownTime() {
    const beat = useBeat(HOUR);
    useLayoutEffect(() => {
      clock.hear(monday, monday + DAY);
      clock.check();
    }, []);
    return useMemo(() => ({beat, now: clock.now()}), [beat]);
  }
  expect(renderHook(useShownTime, {wrapper}).result.current.now).toBe(monday);
});
