import type { ScreenRegistry } from '../screenRegistry';

export type BusinessRoutes = {
  Businesses: undefined;
  BusinessEditor: { id?: string };
};

export const businessScreens: ScreenRegistry<BusinessRoutes> = {};
