import {useNavigation} from '@react-navigation/native';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useIsWide} from '../../hooks/usePracticeBox';
import Button from '../ui/Button';

export default function PracticeBoxButton() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {hasPracticeBox} = useAccount();
  if (useIsWide() || !hasPracticeBox) return null;
  return (
    <Button
      tone="plain"
      icon="gesture-tap"
      label={t('practice.show')}
      onPress={() => navigate('PracticeBox')}
    />
  );
}
