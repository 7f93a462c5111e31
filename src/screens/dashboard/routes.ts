import type { CurrencyGroup } from '../../domain/business';
import type { ScreenRegistry } from '../screenRegistry';
import { DashboardScreen } from './DashboardScreen';
import { DashboardEditorScreen } from './editor/DashboardEditorScreen';
import { OutstandingScreen } from './OutstandingScreen';

export type DashboardRoutes = {
  Dashboard: undefined;
  DashboardEditor: undefined;
  Outstanding: { group: CurrencyGroup };
};

export const dashboardScreens: ScreenRegistry<DashboardRoutes> = {
  Dashboard: { getComponent: () => DashboardScreen },
  DashboardEditor: { getComponent: () => DashboardEditorScreen },
  Outstanding: { getComponent: () => OutstandingScreen },
};
