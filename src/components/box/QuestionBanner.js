import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWords} from '../../context/WordsProvider';
import {useRouteName} from '../../hooks/useRouteName';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import OpeningQuestions, {useOwnQuestions} from './OpeningQuestions';

const SHOWS_THEM_ITSELF = ['Tabs', 'Today', 'Handling'];

/** Brings a question about an opening to any screen, and leaves that screen as it is. */
export default function QuestionBanner() {
  const {t} = useWords();
  const {bottom} = useSafeAreaInsets();
  const [isOpen, setOpen] = useState(false);
  const count = useOwnQuestions().length;
  const route = useRouteName();
  if (count === 0 && isOpen) setOpen(false);
  if (count === 0 || SHOWS_THEM_ITSELF.includes(route)) return null;
  const close = () => setOpen(false);
  return (
    <View className="p-1" style={{marginBottom: bottom}}>
      <Button
        steady
        tone="lit"
        icon="help-circle"
        label={t('opening.banner', {count})}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('box.title')} onClose={close}>
          <OpeningQuestions onLeave={close} />
        </Sheet>
      )}
    </View>
  );
}
