import type { ScreenRegistry } from '../screenRegistry';

export type ContactRoutes = {
  Contacts: undefined;
  ContactDetail: { id: string };
};

export const contactScreens: ScreenRegistry<ContactRoutes> = {};
