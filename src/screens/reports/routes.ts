import type { ScreenRegistry } from '../screenRegistry';
import { ReportsScreen } from './ReportsScreen';

export type ReportRoutes = {
  Reports: undefined;
};

export const reportScreens: ScreenRegistry<ReportRoutes> = {
  Reports: { getComponent: () => ReportsScreen },
};
