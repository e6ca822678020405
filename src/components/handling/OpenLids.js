import {useWords} from '../../context/WordsProvider';
import {useHandling} from '../../hooks/useHandling';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import Card from '../ui/Card';

/** Releases lids, and shows what to do with them only once the box has confirmed it. */
export default function OpenLids({lids, purpose, children}) {
  const {t} = useWords();
  const {stage, wasOpen, restart} = useHandling(lids, purpose);
  return (
    <>
      <Callout
        tone={stage === 'open' ? 'good' : 'warn'}
        icon={stage === 'open' ? 'lock-open-check' : 'timer-sand'}
        text={t(`handling.${stage}`, {
          count: lids.length,
          list: lids.join(', '),
        })}>
        {stage === 'ended' && (
          <Button tone="plain" label={t('handling.again')} onPress={restart} />
        )}
      </Callout>
      {wasOpen && <Card>{children}</Card>}
    </>
  );
}
