import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo} from 'react';
import QuestionBanner from '../components/box/QuestionBanner';
import ReminderBanner from '../components/today/ReminderBanner';
import {useLook} from '../context/LookProvider';
import {SeniorProvider, useSenior} from '../context/SeniorProvider';
import {useWords} from '../context/WordsProvider';
import {useAccount} from '../hooks/useAccount';
import {noteNewScreen} from '../hooks/useJustTapped';
import BoxScreen from '../screens/box/BoxScreen';
import PairingScreen from '../screens/box/PairingScreen';
import PracticeBoxScreen from '../screens/box/PracticeBoxScreen';
import HandlingScreen from '../screens/box/HandlingScreen';
import BookingReviewScreen from '../screens/care/BookingReviewScreen';
import BookingScreen from '../screens/care/BookingScreen';
import BookingsScreen from '../screens/care/BookingsScreen';
import CaretakerScreen from '../screens/care/CaretakerScreen';
import CircleScreen from '../screens/care/CircleScreen';
import JoinScreen from '../screens/care/JoinScreen';
import ResultsScreen from '../screens/care/ResultsScreen';
import AppointmentEditorScreen from '../screens/health/AppointmentEditorScreen';
import AppointmentsScreen from '../screens/health/AppointmentsScreen';
import HealthScreen from '../screens/health/HealthScreen';
import MilestoneEditorScreen from '../screens/health/MilestoneEditorScreen';
import ReadingEditorScreen from '../screens/health/ReadingEditorScreen';
import MedicineEditorScreen from '../screens/medicines/MedicineEditorScreen';
import MedicineInfoScreen from '../screens/medicines/MedicineInfoScreen';
import MedicinesScreen from '../screens/medicines/MedicinesScreen';
import PauseScreen from '../screens/medicines/PauseScreen';
import ProfileScreen from '../screens/settings/ProfileScreen';
import CodeScreen from '../screens/signIn/CodeScreen';
import RoleScreen from '../screens/signIn/RoleScreen';
import StartingScreen from '../screens/signIn/StartingScreen';
import WelcomeScreen from '../screens/signIn/WelcomeScreen';
import AwayScreen from '../screens/today/AwayScreen';
import HistoryScreen from '../screens/today/HistoryScreen';
import ToDoScreen from '../screens/today/ToDoScreen';
import TomorrowScreen from '../screens/today/TomorrowScreen';
import ProfileSetupScreen from '../screens/work/ProfileSetupScreen';
import SeniorDayScreen from '../screens/work/SeniorDayScreen';
import {navigationTheme} from '../theme/libraries';
import TabStack from './TabStack';

const Stack = createNativeStackNavigator();

const SIGN_IN = {Welcome: WelcomeScreen, Code: CodeScreen, Role: RoleScreen};
const ACCOUNT = {
  Tabs: TabStack,
  Join: JoinScreen,
  NewProfile: ProfileScreen,
  PracticeBox: PracticeBoxScreen,
  AllBookings: BookingsScreen,
  Booking: BookingScreen,
  ProfileSetup: ProfileSetupScreen,
};
const SENIOR = {
  Profile: ProfileScreen,
  Medicines: MedicinesScreen,
  MedicineEditor: MedicineEditorScreen,
  Pause: PauseScreen,
  History: HistoryScreen,
  Box: BoxScreen,
  Pairing: PairingScreen,
  Handling: HandlingScreen,
  Away: AwayScreen,
  ToDo: ToDoScreen,
  Tomorrow: TomorrowScreen,
  MedicineInfo: MedicineInfoScreen,
  Appointments: AppointmentsScreen,
  AppointmentEditor: AppointmentEditorScreen,
  ReadingEditor: ReadingEditorScreen,
  MilestoneEditor: MilestoneEditorScreen,
  Circle: CircleScreen,
  Results: ResultsScreen,
  Caretaker: CaretakerScreen,
  BookingReview: BookingReviewScreen,
  SeniorDay: SeniorDayScreen,
  SeniorLog: HealthScreen,
};

const screensOf = (table, navigationKey) =>
  Object.entries(table).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      navigationKey={navigationKey}
    />
  ));

// Memoised, or every change to a household would draw the whole navigator again.
const Screens = memo(function Screens({seniorId}) {
  const {user, link} = useAccount();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {screensOf(user ? ACCOUNT : SIGN_IN)}
      {/* A change of senior closes these, so nothing is saved to the wrong one. */}
      {user && seniorId && screensOf(SENIOR, seniorId)}
      {user && link === 'expired' && screensOf({SignInAgain: CodeScreen})}
    </Stack.Navigator>
  );
});

function ScreensOfSenior() {
  const seniorId = useSenior().household.profile?.id;
  return (
    <>
      <Screens seniorId={seniorId} />
      {seniorId && <QuestionBanner />}
    </>
  );
}

export default function RootStack() {
  const {t} = useWords();
  const look = useLook();
  if (!useAccount().isOpen) return <StartingScreen />;
  return (
    <SeniorProvider>
      <NavigationContainer
        theme={navigationTheme(look)}
        onStateChange={noteNewScreen}
        documentTitle={{formatter: () => t('appName')}}>
        <ReminderBanner />
        <ScreensOfSenior />
      </NavigationContainer>
    </SeniorProvider>
  );
}
