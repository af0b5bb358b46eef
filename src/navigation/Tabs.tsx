import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillsScreen } from '@/features/bills/BillsScreen';
import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { FarmersScreen } from '@/features/farmers/FarmersScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { MoreScreen } from '@/features/more/MoreScreen';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { useCameraRecovery } from '@/features/visits/photos/useCameraRecovery';

import type { TabRoutes } from './routes';
import { createTabIcon, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Home: createTabIcon('home', 'home-outline'),
  Farmers: createTabIcon('account-group', 'account-group-outline'),
  Calendar: createTabIcon('calendar-month', 'calendar-month-outline'),
  Bills: createTabIcon('file-document', 'file-document-outline'),
  Reports: createTabIcon('chart-box', 'chart-box-outline'),
  More: createTabIcon('dots-horizontal-circle', 'dots-horizontal-circle-outline'),
};

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  useCameraRecovery();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: TAB_ICONS[route.name],
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Farmers" component={FarmersScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Bills" component={BillsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
