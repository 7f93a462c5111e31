import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Light status bar icons for a gradient header, while its screen is in view. */
export function FocusedStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
