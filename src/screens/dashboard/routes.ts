import type { ScreenRegistry } from '../screenRegistry';
import { DashboardScreen } from './DashboardScreen';
import { DashboardEditorScreen } from './editor/DashboardEditorScreen';

export type DashboardRoutes = {
  Dashboard: undefined;
  DashboardEditor: undefined;
};

export const dashboardScreens: ScreenRegistry<DashboardRoutes> = {
  Dashboard: { getComponent: () => DashboardScreen },
  DashboardEditor: { getComponent: () => DashboardEditorScreen },
};
