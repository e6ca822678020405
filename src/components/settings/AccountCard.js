import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSenior} from '../../context/SeniorProvider';
import {useAccount} from '../../hooks/useAccount';
import Card from '../ui/Card';
import Row from '../ui/Row';

export default function AccountCard() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {user} = useAccount();
  const {
    household: {profile},
    manages,
  } = useSenior();
  return (
    <Card title={t('settings.account')}>
      <Row
        icon="account"
        title={user?.displayName}
        detail={user?.email ?? user?.phone}
      />
      {manages && (
        <Row
          icon="card-account-details"
          title={t('settings.profile', profile)}
          detail={t('settings.profileDetail')}
          onPress={() => navigate('Profile')}
        />
      )}
    </Card>
  );
}
