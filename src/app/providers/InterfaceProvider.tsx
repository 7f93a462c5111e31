import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import styled, { ThemeProvider } from 'styled-components/native';
import { ConfirmProvider } from '../../components/modals/ConfirmProvider';
import { ToastHost } from '../../components/modals/ToastHost';
import type { Settings } from '../../domain/settings';
import { darkTheme, getColor, lightTheme } from '../../theme/theme';
import { NavigationProvider } from './NavigationProvider';

interface InterfaceProviderProps extends PropsWithChildren {
  appearance: Settings['appearance'];
}

/** The theme, navigation container, dialogs and toasts. It needs no open books. */
export function InterfaceProvider({
  appearance,
  children,
}: InterfaceProviderProps) {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
      <Backdrop>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <NavigationProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </NavigationProvider>
        <ToastHost />
      </Backdrop>
    </ThemeProvider>
  );
}

const Backdrop = styled.View`
  flex: 1;
  background-color: ${getColor('page')};
`;
