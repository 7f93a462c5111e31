import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { LeaveGuardHost } from '../../components/forms/LeaveGuardHost';
import { isTabBarHidden, SCREENS } from './screens';
import type { TabName } from './tabs';

const Stack = createNativeStackNavigator();

interface TabStackProps {
  tabName: TabName;
}

export function TabStack({ tabName }: TabStackProps) {
  const insets = useSafeAreaInsets();
  // Wherever the tab bar shows, it covers the bottom inset.
  const insetsAboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  return (
    <Stack.Navigator
      initialRouteName={tabName}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <SafeAreaInsetsContext
          value={isTabBarHidden(route.name) ? insets : insetsAboveTabBar}
        >
          <LeaveGuardHost>{children}</LeaveGuardHost>
        </SafeAreaInsetsContext>
      )}
    >
      {Object.entries(SCREENS).map(([name, { getComponent }]) => (
        // Each area's registry has already checked the params against the component.
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
