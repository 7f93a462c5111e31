import type { ScreenRegistry } from '../screenRegistry';
import { MoreScreen } from './MoreScreen';

export type MoreRoutes = {
  More: undefined;
};

export const moreScreens: ScreenRegistry<MoreRoutes> = {
  More: { getComponent: () => MoreScreen },
};
