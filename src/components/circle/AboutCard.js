import {useNavigation} from '@react-navigation/native';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';

export default function AboutCard() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {
    household: {profile},
    manages,
  } = useSenior();
  return (
    <Card title={t('profile.about', profile)}>
      <Row
        icon="clipboard-pulse"
        title={t('profile.conditions')}
        detail={profile.conditions || t('profile.none')}
      />
      <Row
        icon="alert"
        tone="bad"
        title={t('profile.emergencyNote')}
        detail={profile.emergencyNote || t('profile.none')}
      />
      {manages && (
        <Button
          tone="info"
          icon="pencil"
          label={t('profile.edit')}
          onPress={() => navigate('Profile')}
        />
      )}
    </Card>
  );
}
