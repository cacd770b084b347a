import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Apple from 'lucide-react-native/icons/apple';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { useAccount } from '../features/auth';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

const ATHLETE_TABS = [
  {
    name: 'Today',
    options: { icon: Sun },
    getComponent: () => require('../features/today/screens/TodayScreen').TodayScreen,
  },
  {
    name: 'Train',
    options: { icon: Dumbbell },
    getComponent: () => require('../features/train/screens/TrainScreen').TrainScreen,
  },
  {
    name: 'Food',
    options: { icon: Apple },
    getComponent: () => require('../features/nutrition/screens/FoodScreen').FoodScreen,
  },
  {
    name: 'Body',
    options: { icon: PersonStanding },
    getComponent: () => require('../features/body/screens/BodyScreen').BodyScreen,
  },
];

const COACH_TAB = {
  name: 'Coach',
  options: { icon: Users },
  getComponent: () => require('../features/coaching/screens/ClientListScreen').ClientListScreen,
};

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  const { role } = useAccount();
  const tabs = role === 'coach' ? [...ATHLETE_TABS, COACH_TAB] : ATHLETE_TABS;
  return (
    <Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabs.map((tab) => (
        <Screen key={tab.name} {...tab} />
      ))}
    </Navigator>
  );
}
