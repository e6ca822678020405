import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from '../components/ui/TabBar';
import {useAccount} from '../hooks/useAccount';
import BookingsScreen from '../screens/care/BookingsScreen';
import CareScreen from '../screens/care/CareScreen';
import HealthScreen from '../screens/health/HealthScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TodayScreen from '../screens/today/TodayScreen';
import WorkScreen from '../screens/work/WorkScreen';

const Tabs = createBottomTabNavigator();

const SETTINGS = {name: 'Settings', icon: 'cog', component: SettingsScreen};

const FAMILY_TABS = [
  {name: 'Today', icon: 'home', component: TodayScreen},
  {name: 'Health', icon: 'heart-pulse', component: HealthScreen},
  {name: 'Care', icon: 'account-heart', component: CareScreen},
  SETTINGS,
];

const CARETAKER_TABS = [
  {name: 'Home', icon: 'home', component: WorkScreen},
  {name: 'Bookings', icon: 'calendar', component: BookingsScreen},
  SETTINGS,
];

export default function TabStack() {
  const tabs =
    useAccount().user?.role === 'caretaker' ? CARETAKER_TABS : FAMILY_TABS;
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false, freezeOnBlur: true}}
      tabBar={props => <TabBar {...props} />}>
      {tabs.map(({name, icon, component}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{icon}}
        />
      ))}
    </Tabs.Navigator>
  );
}
