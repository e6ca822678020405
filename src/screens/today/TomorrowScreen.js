import {localDay} from '../../../domain/time';
import {dateText} from '../../../domain/wording/clock';
import DayCard from '../../components/today/DayCard';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';
import {useWhose} from '../../hooks/useWhose';

export default function TomorrowScreen() {
  const {zone, now} = useSenior();
  const whose = useWhose();
  return (
    <Screen
      title={dateText(localDay(now, zone) + 1)}
      subtitle={whose() || undefined}>
      <DayCard daysAhead={1} />
    </Screen>
  );
}
