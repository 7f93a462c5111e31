import type { ScreenRegistry } from '../screenRegistry';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {
  Settings: { getComponent: () => SettingsScreen },
};
