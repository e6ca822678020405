import {useRef} from 'react';
import OutingCards from '../../components/away/OutingCards';
import OpeningQuestions from '../../components/box/OpeningQuestions';
import BookingNotices from '../../components/care/BookingNotices';
import SeniorScreen from '../../components/circle/SeniorScreen';
import SeniorSwitcher from '../../components/circle/SeniorSwitcher';
import PassedDosesCard from '../../components/doses/PassedDosesCard';
import DoubleQuestions from '../../components/medicines/DoubleQuestions';
import PauseCards from '../../components/pauses/PauseCards';
import ToDoRow from '../../components/toDos/ToDoRow';
import DayCard from '../../components/today/DayCard';
import FamilyCards from '../../components/today/FamilyCards';
import GlanceCard from '../../components/today/GlanceCard';
import {Greeting, TheirDay} from '../../components/today/Greeting';
import NowCards from '../../components/today/NowCards';
import QuickActions from '../../components/today/QuickActions';
import ReminderProblem from '../../components/today/ReminderProblem';
import RoundFooter from '../../components/today/RoundFooter';
import SyncCards from '../../components/today/SyncCards';
import Text from '../../components/ui/Text';
import {useLook} from '../../context/LookProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {Deferred, useSenior} from '../../context/SeniorProvider';
import {useIsAtBox} from '../../hooks/useIsAtBox';
import {useSignal} from '../../hooks/useSignal';

function FirstCards() {
  const {isOwn} = useSenior();
  const {isCramped} = useLook();
  const {isPresent} = useIsAtBox();
  return (
    <>
      {isCramped && !isOwn && (
        <Text muted>
          <TheirDay />
        </Text>
      )}
      {isPresent && <NowCards hasFooter />}
      {!isOwn && <FamilyCards />}
    </>
  );
}

export default function TodayScreen() {
  const {isCramped} = useLook();
  // Coming from a reminder, it starts afresh: at the top, where the dose is.
  const {count} = useSignal(useRuntime().reminders.visits);
  const scroll = useRef(null);
  const showTop = () => scroll.current.scrollTo({y: 0, animated: false});
  const header = (
    <>
      <SeniorSwitcher isNamed />
      <QuickActions />
    </>
  );
  return (
    <SeniorScreen
      key={count}
      title={<Greeting />}
      subtitle={!isCramped && <TheirDay />}
      header={header}
      scrollRef={scroll}
      footer={<RoundFooter onTaken={showTop} />}>
      <OpeningQuestions />
      <FirstCards />
      <Deferred>
        <ReminderProblem />
        <DoubleQuestions />
        <PauseCards />
        <OutingCards onlyRunning />
        <SyncCards />
        <ToDoRow />
        <BookingNotices />
        <DayCard daysAhead={0} />
        <PassedDosesCard isBrief />
        <GlanceCard />
      </Deferred>
    </SeniorScreen>
  );
}
