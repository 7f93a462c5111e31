import { deleteContact, saveContact } from '../services/commands/contacts';
import { getContact } from '../services/storage/repositories/contacts';
import { getContactSummary } from '../services/storage/repositories/reports/contactSummaries';
import { useBooksQuery } from './useBooksQuery';
import { useCommand } from './useCommand';
import { useSavedRecord } from './useSavedRecord';

export function useContactSummary(id: string) {
  return useBooksQuery(['contactSummary', id], ({ db }) =>
    getContactSummary(db, id),
  );
}

export function useContactEditorData(id: string | undefined) {
  return useSavedRecord('contact', id, getContact);
}

export const useSaveContact = () => useCommand(saveContact);
export const useDeleteContact = () => useCommand(deleteContact);
