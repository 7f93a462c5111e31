import type { ScreenRegistry } from '../screenRegistry';
import { BusinessEditorScreen } from './BusinessEditorScreen';
import { BusinessesScreen } from './BusinessesScreen';

export type BusinessRoutes = {
  Businesses: undefined;
  BusinessEditor: { id?: string };
};

export const businessScreens: ScreenRegistry<BusinessRoutes> = {
  Businesses: { getComponent: () => BusinessesScreen },
  BusinessEditor: {
    getComponent: () => BusinessEditorScreen,
    isTabBarHidden: true,
  },
};
