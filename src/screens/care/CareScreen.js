import {useTranslation} from 'react-i18next';
import AddSeniorButtons from '../../components/circle/AddSeniorButtons';
import MembersCard from '../../components/circle/MembersCard';
import SeniorScreen from '../../components/circle/SeniorScreen';
import Card from '../../components/ui/Card';

export default function CareScreen() {
  const {t} = useTranslation();
  return (
    <SeniorScreen title={t('tab.Care')} subtitle={t('circle.subtitle')}>
      <MembersCard />
      <Card title={t('circle.others')}>
        <AddSeniorButtons />
      </Card>
    </SeniorScreen>
  );
}
