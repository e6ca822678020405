import {useTranslation} from 'react-i18next';
import AddSeniorButtons from '../../components/circle/AddSeniorButtons';
import DeleteProfileButton from '../../components/circle/DeleteProfileButton';
import MembersCard from '../../components/circle/MembersCard';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';

export default function CircleScreen() {
  const {t} = useTranslation();
  const {profile} = useSenior().household;
  return (
    <Screen title={t('circle.title')} subtitle={t('circle.showing', profile)}>
      <MembersCard />
      <Card title={t('circle.others')}>
        <AddSeniorButtons />
      </Card>
      <DeleteProfileButton />
    </Screen>
  );
}
