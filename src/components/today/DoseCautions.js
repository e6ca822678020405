import {useTranslation} from 'react-i18next';
import {mayBeUnheard} from '../../../domain/box/openings';
import {lastTaken} from '../../../domain/doses/timeline';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useSignal} from '../../hooks/useSignal';
import Text from '../ui/Text';

/** What keeps a dose from being taken twice. */
export default function DoseCautions({dose}) {
  const {t} = useTranslation();
  const {household, box, zone, now} = useSenior();
  const {isConnected} = useSignal(box.state);
  const {compartment: no, stock} = household.medicines[dose.medicineId];
  const last = lastTaken(household, dose.medicineId);
  const mayBeOpened =
    household.box && no && (!isConnected || mayBeUnheard(household, dose));
  return (
    <>
      {last && (
        <Text muted>
          {t('dose.lastTaken', {when: momentText(last.report.at, zone, now)})}
        </Text>
      )}
      {Boolean(mayBeOpened) && (
        <Text variant="strong">{t('dose.caution.opened', {no})}</Text>
      )}
      {stock === 0 && <Text variant="strong">{t('dose.caution.empty')}</Text>}
    </>
  );
}
