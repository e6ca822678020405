import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useNewsAt} from '../../hooks/useNewsAt';
import Row from '../ui/Row';

/** Says that what family see may be old, and how old. */
export default function NoNewsRow() {
  const {t} = useWords();
  const isOnline = useAccount().link === 'online';
  const {zone, now} = useSenior();
  const newsAt = useNewsAt();
  return (
    <Row
      icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
      tone="plain"
      title={t(isOnline ? 'family.checking' : 'family.stale')}
      detail={
        newsAt < now &&
        t('family.staleSince', {when: momentText(newsAt, zone, now)})
      }
    />
  );
}
