import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import {cellOf} from '../../../domain/care/distance.js';
import {DeviceError} from './deviceError.js';

// expo-location has no timeout of its own.
const FIX_WITHIN = 20_000;

export const locationPermission = Location.getForegroundPermissionsAsync;
export const askForLocation = Location.requestForegroundPermissionsAsync;

/** The phone's geohash 5 cell. Its exact position goes no further than this. */
export async function currentCell() {
  if (!(await askForLocation()).granted)
    throw new DeviceError('locationDenied');
  const fix = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
  });
  const {coords} = await pTimeout(fix, {milliseconds: FIX_WITHIN}).catch(
    cause => {
      throw new DeviceError('locationUnknown', {cause});
    },
  );
  return cellOf(coords);
}
