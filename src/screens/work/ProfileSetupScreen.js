import Screen from '../../components/ui/Screen';
import ProfileSteps from '../../components/work/ProfileSteps';
import {useWords} from '../../context/WordsProvider';

export default function ProfileSetupScreen({route}) {
  const {t} = useWords();
  return (
    <Screen title={t('profile.edit')} subtitle={t('setup.editSubtitle')}>
      <ProfileSteps caretaker={route.params.caretaker} />
    </Screen>
  );
}
