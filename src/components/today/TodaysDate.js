import {localDay} from '../../../domain/time';
import {dateText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';

export default function TodaysDate() {
  const {zone, now} = useSenior();
  return zone ? dateText(localDay(now, zone)) : null;
}
