import type { ContactKind } from '../../domain/contact';
import type { ScreenRegistry } from '../screenRegistry';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactEditorScreen } from './ContactEditorScreen';
import { ContactsScreen } from './ContactsScreen';

export type ContactRoutes = {
  Contacts: undefined;
  ContactDetail: { id: string };
  /** `kind` presets a new contact. */
  ContactEditor: { id?: string; kind?: ContactKind };
};

export const contactScreens: ScreenRegistry<ContactRoutes> = {
  Contacts: { getComponent: () => ContactsScreen },
  ContactDetail: { getComponent: () => ContactDetailScreen },
  ContactEditor: {
    getComponent: () => ContactEditorScreen,
    isTabBarHidden: true,
  },
};
