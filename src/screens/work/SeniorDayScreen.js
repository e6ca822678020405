import SeniorScreen from '../../components/circle/SeniorScreen';
import AsNeededRows from '../../components/doses/AsNeededRows';
import PauseCards from '../../components/pauses/PauseCards';
import DayCard from '../../components/today/DayCard';
import {TheirDay} from '../../components/today/Greeting';
import NowCards from '../../components/today/NowCards';
import SyncCards from '../../components/today/SyncCards';
import {useWords} from '../../context/WordsProvider';

export default function SeniorDayScreen() {
  const {t} = useWords();
  return (
    <SeniorScreen title={t('tab.Today')} subtitle={<TheirDay />}>
      <NowCards />
      <PauseCards />
      <SyncCards />
      <DayCard daysAhead={0} />
      <AsNeededRows />
      <DayCard daysAhead={1} />
    </SeniorScreen>
  );
}
