import { useCallback } from 'react';
import {
  deleteRecurrence,
  setRecurrencePaused,
} from '../services/commands/recurrences/recurrenceStatus';
import {
  saveInvoiceRecurrence,
  saveTransactionRecurrence,
} from '../services/commands/recurrences/saveRecurrence';
import { takeAdditions } from '../services/commands/recurrences/takeAdditions';
import { listCategoriesByRecentUse } from '../services/storage/repositories/categories';
import {
  getInvoice,
  listInvoiceLines,
} from '../services/storage/repositories/invoices/invoices';
import {
  getRecurrence,
  listRecurrences,
  listUnannouncedAdditions,
} from '../services/storage/repositories/recurrences';
import { getTransactionDetails } from '../services/storage/repositories/transactions/transactionDetails';
import { useServices } from './services';
import { useBooksQuery, useInitialQuery } from './useBooksQuery';
import { useCommand } from './useCommand';

/** The recurrence to edit, or the transaction or invoice to repeat. */
export interface RecurrenceSourceIds {
  id?: string;
  transactionId?: string;
  invoiceId?: string;
}

export function useRecurrences(businessIds: string[]) {
  return useBooksQuery(['recurrences', businessIds], ({ db }) =>
    listRecurrences(db, businessIds),
  );
}

export function useRecurrenceEditorData(sourceIds: RecurrenceSourceIds) {
  const { id, transactionId, invoiceId } = sourceIds;
  return useInitialQuery(['recurrenceEditor', sourceIds], async ({ db }) => ({
    recurrence: id ? await getRecurrence(db, id) : undefined,
    transactionDetails: transactionId
      ? await getTransactionDetails(db, transactionId)
      : undefined,
    invoiceDetails: invoiceId
      ? {
          invoice: await getInvoice(db, invoiceId),
          lines: await listInvoiceLines(db, invoiceId),
        }
      : undefined,
    recentCategories: await listCategoriesByRecentUse(db),
  }));
}

/** Reads first: every command triggers a check, so one that always ran would loop. */
export function useTakeAdditions() {
  const { db } = useServices();
  const runCommand = useCommand(takeAdditions);
  return useCallback(async () => {
    const additions = await listUnannouncedAdditions(db);
    return additions.length > 0 ? runCommand() : [];
  }, [db, runCommand]);
}

export const useSaveTransactionRecurrence = () =>
  useCommand(saveTransactionRecurrence);
export const useSaveInvoiceRecurrence = () => useCommand(saveInvoiceRecurrence);
export const useSetRecurrencePaused = () => useCommand(setRecurrencePaused);
export const useDeleteRecurrence = () => useCommand(deleteRecurrence);
