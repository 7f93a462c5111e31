import type { ComponentType } from 'react';

export interface ScreenDefinition<Params> {
  /** A getter, so that Metro's inline requires load the screen on first use. */
  getComponent: () => ComponentType<{ route: { params: Params } }>;
  /** A form hides the tab bar, which leaves its pinned action at the bottom. */
  isForm?: boolean;
}

/** An area's screens, by route name. Every tab's stack can push every screen. */
export type ScreenRegistry<Routes> = {
  [Name in keyof Routes]: ScreenDefinition<Routes[Name]>;
};
