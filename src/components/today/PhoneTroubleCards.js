import {momentText} from '../../../domain/wording/clock';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useSignal} from '../../hooks/useSignal';
import {phoneZone} from '../../services/device/locale';
import Callout from '../ui/Callout';

export default function PhoneTroubleCards() {
  const {t} = useWords();
  const {clock} = useRuntime().phone;
  const {offset, isBehind} = useSignal(clock.state);
  const {isFull, isLost} = useSenior();
  const clockText = () =>
    isBehind
      ? t('sync.clock.unknown')
      : t('sync.clock.known', {when: momentText(clock.now(), phoneZone())});
  return (
    <>
      {(offset !== 0 || isBehind) && (
        <Callout
          tone="bad"
          icon="clock-alert-outline"
          title={t('sync.clock.title')}
          text={clockText()}
        />
      )}
      {isFull && (
        <Callout tone="bad" title={t('sync.full')} text={t('sync.fullText')} />
      )}
      {isLost && (
        <Callout tone="bad" title={t('sync.lost')} text={t('sync.lostText')} />
      )}
    </>
  );
}
