import {useTranslation} from 'react-i18next';
import SeniorScreen from '../../components/circle/SeniorScreen';
import AsNeededCard from '../../components/doses/AsNeededCard';
import PauseCards from '../../components/pauses/PauseCards';
import DayCard from '../../components/today/DayCard';
import DosesNowCard from '../../components/today/DosesNowCard';
import NextDoseCard from '../../components/today/NextDoseCard';
import SyncCards from '../../components/today/SyncCards';
import ZoneCard from '../../components/today/ZoneCard';

export default function SeniorDayScreen() {
  const {t} = useTranslation();
  return (
    <SeniorScreen title={t('tab.Today')}>
      <DosesNowCard />
      <PauseCards />
      <NextDoseCard />
      <SyncCards />
      <ZoneCard />
      <DayCard daysAhead={0} />
      <AsNeededCard />
      <DayCard daysAhead={1} />
    </SeniorScreen>
  );
}
