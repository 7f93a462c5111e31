import { type Contact, contactInputSchema } from '../../domain/contact';
import { createId } from '../../domain/ids';
import { reassignInputSchema } from '../../domain/validation';
import {
  getContact,
  removeContact,
  upsertContact,
} from '../storage/repositories/contacts';
import { reassignLinks } from '../storage/repositories/links';
import { defineCommand } from './defineCommand';

export const saveContact = defineCommand(
  contactInputSchema,
  async ({ db }, { id = createId(), ...fields }) => {
    const contact: Contact = { ...fields, id };
    await upsertContact(db, contact);
    return contact;
  },
);

export const deleteContact = defineCommand(
  reassignInputSchema,
  async ({ db }, { id, replacementId }) => {
    const contact = await getContact(db, id);
    await reassignLinks(db, 'contactId', contact, replacementId);
    await removeContact(db, id);
  },
);
