import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Text from '../ui/Text';

/** A compartment's number always has its word, so that it is not read as an amount. */
export default function LidBadge({no, tone}) {
  const {t} = useWords();
  const {ink, tint} = useLook().colors[tone];
  return (
    <View
      className="min-w-11 items-center rounded-lg px-1"
      style={{backgroundColor: tint}}>
      <Text variant="small" color={ink}>
        {t('box.lid')}
      </Text>
      <Text variant="strong" color={ink}>
        {no}
      </Text>
    </View>
  );
}
