import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useCurrentUser } from '../store/session/sessionHooks';
import type { TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';
import { listTabs } from './tabs';

const BottomTabs = createBottomTabNavigator<TabParamList>();

// A browser's Back retraces every step. Android's returns to the first tab and then leaves the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export function TabNavigator(): ReactNode {
  const tabs = listTabs(useCurrentUser().role);
  return (
    <BottomTabs.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <BottomTabs.Screen key={name} name={name} component={component} />
      ))}
    </BottomTabs.Navigator>
  );
}
