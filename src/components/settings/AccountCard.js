import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import Card from '../ui/Card';
import Row from '../ui/Row';
import NameSheet from './NameSheet';

export default function AccountCard() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {user} = useAccount();
  const [isRenaming, setRenaming] = useState(false);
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
      <Row
        icon="pencil"
        title={t('settings.rename')}
        onPress={() => setRenaming(true)}
      />
      {isRenaming && user && (
        <NameSheet user={user} onClose={() => setRenaming(false)} />
      )}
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
