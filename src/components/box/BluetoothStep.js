import {useWords} from '../../context/WordsProvider';
import Card from '../ui/Card';
import Text from '../ui/Text';
import MendBluetooth from './MendBluetooth';

export default function BluetoothStep({link, readiness}) {
  const {t} = useWords();
  return (
    <Card title={t(`pairing.${readiness}`)}>
      <Text>
        {t(
          readiness === 'checking' ? 'pairing.why' : `box.problem.${readiness}`,
        )}
      </Text>
      <MendBluetooth link={link} problem={readiness} />
    </Card>
  );
}
