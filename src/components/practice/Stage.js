import {ScrollView, View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useIsWide} from '../../hooks/usePracticeBox';
import {PHONE_WIDTH} from '../../theme/sizes';
import Text from '../ui/Text';
import PracticePanel from './PracticePanel';
import PracticeSound from './PracticeSound';

/** Keeps the app phone-sized in a wide window, with the practice box beside it. */
export default function Stage({children}) {
  const {t} = useWords();
  const {colors} = useLook();
  const {hasPracticeBox} = useAccount();
  const isBeside = useIsWide() && hasPracticeBox;
  return (
    <View
      className="flex-1 flex-row justify-center"
      style={{backgroundColor: colors.plain.tint}}>
      <View
        role="main"
        testID="phone"
        className="flex-1"
        style={{maxWidth: PHONE_WIDTH, backgroundColor: colors.page}}>
        {children}
      </View>
      {isBeside && (
        <ScrollView role="complementary" style={{maxWidth: 560}}>
          <View className="gap-4 p-6">
            <Text variant="heading">{t('practice.title')}</Text>
            <Text muted>{t('practice.subtitle')}</Text>
            <PracticePanel />
          </View>
        </ScrollView>
      )}
      {hasPracticeBox && <PracticeSound />}
    </View>
  );
}
