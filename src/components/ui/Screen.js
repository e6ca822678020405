import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

function BackButton() {
  const {t} = useWords();
  const {colors} = useLook();
  const navigation = useNavigation();
  return (
    <Touch style={{alignSelf: 'flex-start'}} onPress={navigation.goBack}>
      <View className="flex-row items-center gap-2 px-4">
        <Icon name="arrow-left" />
        <Text variant="strong" color={colors.info.ink}>
          {t('common.back')}
        </Text>
      </View>
    </Touch>
  );
}

/** The header scrolls with the page, so that large text leaves room to read. */
export default function Screen({
  title,
  subtitle,
  header,
  footer,
  scrollRef,
  children,
}) {
  const {key} = useRoute();
  const isRoot = useNavigationState(
    ({type, routes}) => type === 'tab' || routes[0].key === key,
  );
  const {colors, isCramped} = useLook();
  const {top, bottom} = useSafeAreaInsets();
  const white = {backgroundColor: colors.card};
  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <View style={[white, {paddingTop: top}]}>
        {!isRoot && <BackButton />}
      </View>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}>
        <View
          className={`${isCramped ? 'px-3 pb-1' : 'px-5 pb-3'} ${isRoot && !isCramped ? 'pt-3' : ''}`}
          style={white}>
          <Text variant="title">{title}</Text>
          {subtitle && (
            <Text muted variant={isCramped ? 'small' : 'body'}>
              {subtitle}
            </Text>
          )}
          {header}
        </View>
        <View
          className="gap-3"
          style={{padding: isCramped ? 6 : 12, marginBottom: bottom + 16}}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}
