import {localDay, toWall, weekdayOf} from '../../../domain/time';
import {
  dateText,
  isElsewhere,
  timeText,
  weekdayText,
} from '../../../domain/wording/clock';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';

const PARTS_OF_DAY = [
  ['04', 'evening'],
  ['12', 'morning'],
  ['18', 'afternoon'],
  ['24', 'evening'],
];

export function Greeting() {
  const {t} = useWords();
  const {isCramped} = useLook();
  const {household, zone, now, isOwn} = useSenior();
  if (!household.profile || (isOwn && isCramped)) return t('tab.Today');
  const {name} = household.profile;
  const {time} = toWall(now, zone);
  const [, part] = PARTS_OF_DAY.find(([end]) => time < end);
  return isOwn ? t(`today.greeting.${part}`, {name}) : name;
}

/** The senior's date, or their day and time where those are not the phone's. */
export function TheirDay() {
  const {zone, now} = useSenior();
  if (!zone) return null;
  const day = localDay(now, zone);
  return isElsewhere(now, zone)
    ? `${weekdayText(weekdayOf(day))}, ${timeText(now, zone)}`
    : dateText(day);
}
