import type { ScreenRegistry } from '../screenRegistry';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsRoutes> = {};
