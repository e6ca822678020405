import {useTranslation} from 'react-i18next';
import {mayBeUnheard, openingFor} from '../../../domain/box/openings';
import {lastTaken} from '../../../domain/doses/timeline';
import {namesakesOf} from '../../../domain/medicines/namesakes';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useSignal} from '../../hooks/useSignal';
import Callout from '../ui/Callout';
import Text from '../ui/Text';

/** What keeps a dose from being taken twice. */
export default function DoseCautions({dose}) {
  const {t} = useTranslation();
  const {household, box, zone, now} = useSenior();
  const {isConnected} = useSignal(box.state);
  const {compartment: no} = dose;
  const medicine = household.medicines[dose.medicineId];
  const last = lastTaken(household, dose.medicineId);
  const opening = openingFor(household, dose);
  const mayBeOpened =
    !opening &&
    household.box &&
    no &&
    (!isConnected || mayBeUnheard(household, dose));
  return (
    <>
      {last && (
        <Text muted>
          {t('dose.lastTaken', {when: momentText(last.report.at, zone, now)})}
        </Text>
      )}
      {opening && (
        <Callout
          text={t('dose.caution.wasOpened', {
            no: opening.no,
            when: momentText(opening.at, zone, now),
          })}
        />
      )}
      {Boolean(mayBeOpened) && (
        <Text variant="strong">{t('dose.caution.opened', {no})}</Text>
      )}
      {namesakesOf(household, medicine, now).length > 0 && (
        <Callout tone="bad" text={t('reminder.double')} />
      )}
      {medicine.stock === 0 && (
        <Text variant="strong">{t('dose.caution.empty')}</Text>
      )}
    </>
  );
}
