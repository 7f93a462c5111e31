import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { navigationRef } from '../navigation/navigationRef';

export function NavigationProvider({ children }: PropsWithChildren) {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.page },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
