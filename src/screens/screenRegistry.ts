import type { ComponentType } from 'react';

export interface ScreenDefinition<Params> {
  /** A getter, so that Metro's inline requires load the screen on first use. */
  getComponent: () => ComponentType<{ route: { params: Params } }>;
  /** Set it for a screen with pinned actions, which take the tab bar's position. */
  isTabBarHidden?: boolean;
}

/** An area's screens, by route name. Every tab's stack can push every screen. */
export type ScreenRegistry<Routes> = {
  [Name in keyof Routes]: ScreenDefinition<Routes[Name]>;
};
