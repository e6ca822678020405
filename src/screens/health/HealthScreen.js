import {useTranslation} from 'react-i18next';
import SeniorScreen from '../../components/circle/SeniorScreen';
import AboutCard from '../../components/circle/AboutCard';

export default function HealthScreen() {
  const {t} = useTranslation();
  return (
    <SeniorScreen
      title={t('tab.Health')}
      subtitle={t('profile.healthSubtitle')}>
      <AboutCard />
    </SeniorScreen>
  );
}
