import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DeadlinesScreen } from '../screens/Deadlines/DeadlinesScreen';
import { LogScreen } from '../screens/Log/LogScreen';
import { ProjectsScreen } from '../screens/Projects/ProjectsScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

// A frozen tab does not recompute its lists when an entry is saved on another.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = props => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Deadlines" component={DeadlinesScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
