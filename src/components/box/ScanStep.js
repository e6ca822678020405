import {useWords} from '../../context/WordsProvider';
import {useScan} from '../../hooks/useScan';
import {problemText} from '../../utils/problemText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';
import MendBluetooth from './MendBluetooth';

const strengthOf = rssi =>
  (rssi > -65 && 'strong') || (rssi > -80 ? 'fair' : 'weak');

export default function ScanStep({link, via, onChoose}) {
  const {t} = useWords();
  const {boxes, error, isOver, restart} = useScan(link);
  const progress =
    (boxes.length > 0 && 'tapIt') || (isOver ? 'noneFound' : 'looking');
  return (
    <Card title={t('pairing.choose')}>
      <Text aria-live="polite">
        {error ? problemText(error) : t(`pairing.${progress}`)}
      </Text>
      {boxes.map(box => (
        <Row
          key={box.deviceId}
          icon="archive-lock"
          title={t(`pairing.name.${via}`, box)}
          detail={t(`pairing.signal.${strengthOf(box.rssi)}`)}
          onPress={() => onChoose(box)}
        />
      ))}
      <MendBluetooth link={link} problem={error?.code} />
      {isOver && (
        <Button
          tone="info"
          icon="refresh"
          label={t('pairing.again')}
          onPress={restart}
        />
      )}
    </Card>
  );
}
