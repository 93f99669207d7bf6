import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useAudioCleanupAtStart } from '../hooks/audioCleanup';
import { useAutomaticBackup } from '../hooks/useAutomaticBackup';
import { useNotifications } from '../hooks/useNotifications';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted below every other screen, so it also hosts the work that has no screen. */
export function Tabs() {
  useAudioCleanupAtStart();
  useAutomaticBackup();
  useNotifications();

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
