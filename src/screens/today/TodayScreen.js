import {useTranslation} from 'react-i18next';
import BoxWarnings from '../../components/box/BoxWarnings';
import BookingNotices from '../../components/care/BookingNotices';
import SeniorScreen from '../../components/circle/SeniorScreen';
import AsNeededCard from '../../components/doses/AsNeededCard';
import PassedDosesCard from '../../components/doses/PassedDosesCard';
import DoubleQuestions from '../../components/medicines/DoubleQuestions';
import PauseCards from '../../components/pauses/PauseCards';
import AppointmentCard from '../../components/today/AppointmentCard';
import BoxCard from '../../components/today/BoxCard';
import DayCard from '../../components/today/DayCard';
import DosesNowCard from '../../components/today/DosesNowCard';
import LatestReadingCard from '../../components/today/LatestReadingCard';
import NextDoseCard from '../../components/today/NextDoseCard';
import NoticeCards from '../../components/today/NoticeCards';
import OpeningQuestions from '../../components/today/OpeningQuestions';
import RefillCards from '../../components/today/RefillCards';
import ReminderProblem from '../../components/today/ReminderProblem';
import Shortcuts from '../../components/today/Shortcuts';
import SyncCards from '../../components/today/SyncCards';
import TodaysDate from '../../components/today/TodaysDate';
import WeekCard from '../../components/today/WeekCard';
import ZoneCard from '../../components/today/ZoneCard';
import {Unhurried} from '../../context/SeniorProvider';

export default function TodayScreen() {
  const {t} = useTranslation();
  return (
    <SeniorScreen title={t('tab.Today')} subtitle={<TodaysDate />}>
      <OpeningQuestions />
      <DosesNowCard />
      <Unhurried isFirst>
        <PauseCards />
        <NextDoseCard />
      </Unhurried>
      <Unhurried>
        <DoubleQuestions />
        <NoticeCards />
        <BookingNotices />
        <ReminderProblem />
        <BoxWarnings />
        <RefillCards />
        <SyncCards />
        <ZoneCard />
        <Shortcuts />
        <PassedDosesCard />
        <DayCard daysAhead={0} />
        <AsNeededCard />
        <DayCard daysAhead={1} />
        <BoxCard />
        <AppointmentCard />
        <LatestReadingCard />
        <DayCard daysAhead={-1} />
        <WeekCard />
      </Unhurried>
    </SeniorScreen>
  );
}
