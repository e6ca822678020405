import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import {PHONE_WIDTH} from '../../theme/sizes';
import Button from './Button';
import {SheetAbove} from './SheetStack';
import Text from './Text';
import {AllSteady} from './Touch';

/** A bottom sheet. It is shown for as long as it is rendered. */
export default function Sheet({title, closeLabel, onClose, children}) {
  const {t} = useWords();
  const {colors} = useLook();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      aria-label={title}
      animationInTiming={150}
      backdropOpacity={0.6}
      onBackButtonPress={onClose}
      style={{margin: 0}}>
      {/* The modal's own avoidKeyboard does nothing on Android. */}
      <KeyboardAvoidingView
        testID="sheet"
        behavior="padding"
        style={{flex: 1, justifyContent: 'flex-end', paddingTop: top}}>
        <View
          className="w-full self-center rounded-t-3xl border-t-2"
          style={{
            maxHeight: '92%',
            maxWidth: PHONE_WIDTH,
            backgroundColor: colors.card,
            borderColor: colors.line,
          }}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 p-5" style={{marginBottom: bottom}}>
              <Text variant="heading">{title}</Text>
              <AllSteady value>
                {children}
                <Button
                  tone="plain"
                  label={closeLabel ?? t('common.close')}
                  onPress={onClose}
                />
              </AllSteady>
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <SheetAbove />
    </Modal>
  );
}
