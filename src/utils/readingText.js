import {flagOf, valuesIn} from '../../domain/health/readings';
import {say} from '../../domain/wording/say';
import {numberText} from './numberText';

export const valueText = (reading, unit = reading.shownUnit) =>
  `${valuesIn(reading, unit)
    .map(value => numberText(value))
    .join('/')} ${unit}`;

export function flagBadge(reading) {
  const flag = flagOf(reading);
  const icon = flag === 'high' ? 'arrow-up-bold' : 'arrow-down-bold';
  return flag && {tone: 'warn', icon, label: say(`log.${flag}`)};
}
