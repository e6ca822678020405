import AddSeniorButtons from '../../components/circle/AddSeniorButtons';
import DeleteProfileButton from '../../components/circle/DeleteProfileButton';
import MembersCard from '../../components/circle/MembersCard';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';

export default function CircleScreen() {
  const {t} = useWords();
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
