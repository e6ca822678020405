import {DAYS_TO_CORRECT} from '../../domain/doses/timeline';
import {dateOfDay, localDay} from '../../domain/time';
import {useSenior} from '../context/SeniorProvider';

/** The senior's date `today`, and the `earliest` that can still be put right. */
export function useDates() {
  const {zone, now} = useSenior();
  const day = localDay(now, zone);
  return {today: dateOfDay(day), earliest: dateOfDay(day - DAYS_TO_CORRECT)};
}
