import {useTranslation} from 'react-i18next';
import {offsetAt} from '../../../domain/time';
import {timeText, zoneText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {phoneZone} from '../../services/device/locale';
import Callout from '../ui/Callout';

export default function ZoneCard() {
  const {t} = useTranslation();
  const {zone, now} = useSenior();
  const here = phoneZone();
  const difference = offsetAt(now, here) - offsetAt(now, zone);
  if (!difference) return null;
  const values = {
    home: zoneText(zone),
    homeTime: timeText(now, zone),
    here: zoneText(here),
    hereTime: timeText(now, here),
  };
  return (
    <Callout
      tone="info"
      icon="earth"
      title={t('today.zone.title', values)}
      text={t('today.zone.text', values)}
    />
  );
}
