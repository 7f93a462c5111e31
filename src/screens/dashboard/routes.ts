import type { ScreenRegistry } from '../screenRegistry';
import { DashboardScreen } from './DashboardScreen';

export type DashboardRoutes = {
  Dashboard: undefined;
};

export const dashboardScreens: ScreenRegistry<DashboardRoutes> = {
  Dashboard: { getComponent: () => DashboardScreen },
};
