import {isExtra, isTaken, stateOf} from '../../../domain/doses/timeline';
import {eventsOfDay, lastSevenDays} from '../../../domain/doses/today';
import {localDay} from '../../../domain/time';
import {bareTimeText, shortDateText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useNewsAt} from '../../hooks/useNewsAt';
import Figures from '../ui/Figures';
import StatusCard from './StatusCard';

function FamilyFigures() {
  const {t} = useWords();
  const {household, zone, now} = useSenior();
  const newsAt = useNewsAt();
  const soFar = eventsOfDay(household, now, 0).filter(
    dose => dose.dueAt && !isExtra(dose) && stateOf(dose, newsAt) !== 'pending',
  );
  const {taken, late, skipped, missed} = lastSevenDays(household, newsAt);
  const counted = taken + late + skipped + missed;
  const heardAt = household.box?.lastSyncAt;
  const isHeardToday =
    heardAt && localDay(heardAt, zone) === localDay(now, zone);
  const figures = [
    soFar.length > 0 && {
      label: t('family.soFar'),
      value: t('family.of', {
        taken: soFar.filter(isTaken).length,
        all: soFar.length,
      }),
    },
    // Rounded down, so that 100% means that every dose was taken.
    counted > 0 && {
      label: t('family.week'),
      value: `${Math.floor((100 * (taken + late)) / counted)}%`,
    },
    heardAt && {
      label: t('family.boxHeard'),
      value: isHeardToday
        ? bareTimeText(heardAt, zone)
        : shortDateText(localDay(heardAt, zone)),
    },
  ];
  return <Figures testID="figures" figures={figures.filter(Boolean)} />;
}

export default function FamilyCards() {
  const {medicines} = useSenior().household;
  return (
    Object.keys(medicines).length > 0 && (
      <>
        <StatusCard />
        <FamilyFigures />
      </>
    )
  );
}
