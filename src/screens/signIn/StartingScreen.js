import {View} from 'react-native';
import Text from '../../components/ui/Text';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {useSignal} from '../../hooks/useSignal';

export default function StartingScreen() {
  const {t} = useWords();
  const {isSecondTab, failure} = useSignal(useRuntime().device);
  const reason =
    (failure && 'failed') || (isSecondTab && 'secondTab') || 'opening';
  return (
    <View className="flex-1 items-center justify-center p-8">
      <Text style={{textAlign: 'center'}}>{t(`starting.${reason}`)}</Text>
    </View>
  );
}
