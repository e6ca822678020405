import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import SyncCards from '../today/SyncCards';
import Card from '../ui/Card';
import Text from '../ui/Text';
import AddSeniorButtons from './AddSeniorButtons';

export default function NobodyYet() {
  const {t} = useWords();
  const {user, seniors} = useAccount();
  const isLoading = user?.role === 'senior' || seniors.length > 0;
  return (
    <>
      <SyncCards />
      {isLoading && <Text>{t('common.loading')}</Text>}
      {!isLoading && (
        <Card title={t('circle.nobody.title')}>
          <Text>{t('circle.nobody.text')}</Text>
          <AddSeniorButtons isMain />
        </Card>
      )}
    </>
  );
}
