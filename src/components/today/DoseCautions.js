import {lastTaken} from '../../../domain/doses/timeline';
import {otherTakingsText} from '../../../domain/wording/cautions';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useMayBeOpened} from '../../hooks/useMayBeOpened';
import {cautionsFor} from '../../utils/doseText';
import CallButton from '../circle/CallButton';
import Callout from '../ui/Callout';
import Text from '../ui/Text';

/** What keeps a dose from being taken twice. */
export default function DoseCautions({dose}) {
  const {t} = useWords();
  const {household, zone, now} = useSenior();
  const mayBeOpened = useMayBeOpened();
  const last = lastTaken(household, dose.medicineId);
  return (
    <>
      {last && (
        <Text muted>
          {t('dose.lastTaken', {when: momentText(last.report.at, zone, now)})}
        </Text>
      )}
      {cautionsFor(household, dose, now).map(text => (
        <Callout key={text} text={text} />
      ))}
      {otherTakingsText(household, dose, now).length > 0 && (
        <CallButton tone="info" />
      )}
      {mayBeOpened(dose) && (
        <Text variant="strong">
          {t('dose.caution.opened', {no: dose.compartment})}
        </Text>
      )}
      {household.medicines[dose.medicineId].stock === 0 && (
        <Text variant="strong">{t('dose.caution.empty')}</Text>
      )}
    </>
  );
}
