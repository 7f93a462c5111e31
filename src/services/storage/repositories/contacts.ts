import type { Contact } from '../../../domain/contact';
import { foldText } from '../../../domain/text';
import type { Database } from '../schema';
import { createNotFoundError, selectJsonList, upsertRow } from '../sqlHelpers';

function selectContactNames(db: Database) {
  return db.selectFrom('contacts').select(['id', 'businessId', 'kind', 'name']);
}

function selectContacts(db: Database) {
  return selectContactNames(db).select(['email', 'phone', 'address', 'taxId']);
}

export function listContacts(
  db: Database,
  businessIds: string[],
): Promise<Contact[]> {
  return selectContacts(db)
    .where('businessId', 'in', businessIds)
    .orderBy('searchText')
    .execute();
}

export function listContactNames(db: Database, businessIds: string[]) {
  return selectContactNames(db)
    .where('businessId', 'in', businessIds)
    .orderBy('searchText')
    .execute();
}

export function listContactNamesById(db: Database, ids: string[]) {
  return selectContactNames(db)
    .where('id', 'in', selectJsonList(ids))
    .orderBy('searchText')
    .execute();
}

export function getContact(db: Database, id: string): Promise<Contact> {
  return selectContacts(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function upsertContact(db: Database, contact: Contact) {
  const row = { ...contact, searchText: foldText(contact.name) };
  await upsertRow(db, 'contacts', row);
}

export async function removeContact(db: Database, id: string) {
  await db.deleteFrom('contacts').where('id', '=', id).execute();
}
