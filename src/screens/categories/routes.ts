import type { ScreenRegistry } from '../screenRegistry';

export type CategoryRoutes = {
  Categories: undefined;
};

export const categoryScreens: ScreenRegistry<CategoryRoutes> = {};
