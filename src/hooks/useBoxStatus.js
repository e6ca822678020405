import {hasNoPhone} from '../../domain/box/phones';
import {momentText} from '../../domain/wording/clock';
import {useSenior} from '../context/SeniorProvider';
import {useWords} from '../context/WordsProvider';
import {useSignal} from './useSignal';

/** This phone's link to the box, and the box's state as one `line`. */
export function useBoxStatus() {
  const {t} = useWords();
  const {household, box, zone, now} = useSenior();
  const link = useSignal(box.state);
  if (!household.box) return {...link, line: t('box.none')};
  const {battery, lastSyncAt} = household.box;
  const heard = lastSyncAt
    ? t('box.lastHeard', {when: momentText(lastSyncAt, zone, now)})
    : t('box.neverHeard');
  const contact = hasNoPhone(household) ? t('box.trouble.noPhone') : heard;
  const parts = [
    link.isConnected ? t('box.connected') : contact,
    battery !== null && t('box.battery', {battery}),
  ];
  return {...link, line: parts.filter(Boolean).join(' · ')};
}
