import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from '../components/ui/TabBar';
import CareScreen from '../screens/care/CareScreen';
import HealthScreen from '../screens/health/HealthScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TodayScreen from '../screens/today/TodayScreen';

const Tabs = createBottomTabNavigator();

const TABS = [
  {name: 'Today', icon: 'home', component: TodayScreen},
  {name: 'Health', icon: 'heart-pulse', component: HealthScreen},
  {name: 'Care', icon: 'account-heart', component: CareScreen},
  {name: 'Settings', icon: 'cog', component: SettingsScreen},
];

export default function TabStack() {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      {TABS.map(({name, icon, component}) => (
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
