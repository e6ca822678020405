import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import {usePracticeBox} from '../../hooks/usePracticeBox';
import Text from '../ui/Text';

export default function PracticeDisplay() {
  const {t} = useWords();
  const {colors} = useLook();
  const {data} = usePracticeBox().box;
  return (
    <View
      className="items-center rounded-xl p-3"
      style={{backgroundColor: colors.text}}>
      <Text variant="small" color={colors.page} style={{textAlign: 'center'}}>
        {t('practice.display', data)}
      </Text>
      <Text variant="figure" color={colors.page} testID="practice-code">
        {data.code}
      </Text>
    </View>
  );
}
