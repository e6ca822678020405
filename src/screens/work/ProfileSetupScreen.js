import {useTranslation} from 'react-i18next';
import Screen from '../../components/ui/Screen';
import ProfileSteps from '../../components/work/ProfileSteps';

export default function ProfileSetupScreen({route}) {
  const {t} = useTranslation();
  return (
    <Screen title={t('profile.edit')} subtitle={t('setup.editSubtitle')}>
      <ProfileSteps caretaker={route.params.caretaker} />
    </Screen>
  );
}
