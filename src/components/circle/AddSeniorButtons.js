import {useNavigation} from '@react-navigation/native';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';

export default function AddSeniorButtons({isMain}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  return (
    <>
      <Button
        tone={isMain ? undefined : 'info'}
        icon="account-plus"
        label={t('circle.addSenior')}
        onPress={() => navigate('NewProfile')}
      />
      <Button
        tone="info"
        icon="key"
        label={t('circle.join')}
        onPress={() => navigate('Join')}
      />
    </>
  );
}
