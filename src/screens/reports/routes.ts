import type { ScreenRegistry } from '../screenRegistry';

export type ReportRoutes = {
  Reports: undefined;
};

export const reportScreens: ScreenRegistry<ReportRoutes> = {};
