import type { TransactionFilter } from '../domain/transactions/transactionFilter';
import { updateInvoiceTransaction } from '../services/commands/invoices/updateInvoiceTransaction';
import { deleteTransaction } from '../services/commands/transactions/deleteTransaction';
import { markIncomeReceived } from '../services/commands/transactions/markIncomeReceived';
import { saveTransaction } from '../services/commands/transactions/saveTransaction';
import { listCategoriesByRecentUse } from '../services/storage/repositories/categories';
import { getTransactionDetails } from '../services/storage/repositories/transactions/transactionDetails';
import {
  listTransactionPage,
  type TransactionCursor,
} from '../services/storage/repositories/transactions/transactionPages';
import { listFilterTotals } from '../services/storage/repositories/transactions/transactionTotals';
import { useToday } from './today';
import { useBooksQuery, useInitialQuery, usePagedQuery } from './useBooksQuery';
import { useCommand } from './useCommand';

export function useTransactionPages(filter: TransactionFilter) {
  const today = useToday();
  return usePagedQuery(
    ['transactionPages', filter, today],
    ({ db }, cursor: TransactionCursor | null) =>
      listTransactionPage(db, filter, today, cursor),
  );
}

export function useFilterTotals(filter: TransactionFilter) {
  const today = useToday();
  return useBooksQuery(['filterTotals', filter, today], ({ db }) =>
    listFilterTotals(db, filter, today),
  );
}

/** `id` is the transaction to edit or to duplicate, if any. */
export function useTransactionEditorData(id: string | undefined) {
  return useInitialQuery(['transactionEditor', id], async ({ db }) => ({
    details: id ? await getTransactionDetails(db, id) : null,
    recentCategories: await listCategoriesByRecentUse(db),
  }));
}

export const useSaveTransaction = () => useCommand(saveTransaction);
export const useDeleteTransaction = () => useCommand(deleteTransaction);
export const useMarkIncomeReceived = () => useCommand(markIncomeReceived);
export const useUpdateInvoiceTransaction = () =>
  useCommand(updateInvoiceTransaction);
