import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useAccount } from '../features/auth';
import { TabBar } from './TabBar';
import { ATHLETE_TABS, COACH_TAB } from './tabRoutes';

const { Navigator, Screen } = createBottomTabNavigator();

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
