import type { InvoiceFilter } from '../domain/invoices/invoiceFilter';
import {
  deleteDraft,
  markInvoiceSent,
  recordReminderSent,
  returnInvoiceToDraft,
  voidInvoice,
} from '../services/commands/invoices/invoiceStatus';
import { issueCreditNote } from '../services/commands/invoices/issueCreditNote';
import {
  recordPayment,
  writeOffInvoice,
} from '../services/commands/invoices/payments';
import {
  answerQuote,
  convertQuoteToInvoice,
} from '../services/commands/invoices/quotes';
import { saveInvoice } from '../services/commands/invoices/saveInvoice';
import {
  returnInvoiceToSent,
  undoSettlement,
  voidCreditNote,
} from '../services/commands/invoices/undoSettlement';
import {
  findPaymentCategoryId,
  listLastCurrencies,
  listLastTaxTerms,
} from '../services/storage/repositories/invoices/invoiceDefaults';
import { getInvoiceDetails } from '../services/storage/repositories/invoices/invoiceDetails';
import {
  listInvoicePage,
  listInvoiceRows,
  listInvoiceTotals,
  listUsedStatuses,
} from '../services/storage/repositories/invoices/invoicePages';
import { listCreditedLines } from '../services/storage/repositories/invoices/invoices';
import { useToday } from './today';
import { useBooksQuery, useInitialQuery, usePagedQuery } from './useBooksQuery';
import { useCommand } from './useCommand';

export function useInvoicePages(filter: InvoiceFilter) {
  const today = useToday();
  return usePagedQuery(
    ['invoicePages', filter, today],
    ({ db }, cursor: number | null) =>
      listInvoicePage(db, filter, today, cursor),
  );
}

export function useFirstInvoices(filter: InvoiceFilter, limit: number) {
  const today = useToday();
  return useBooksQuery(['firstInvoices', filter, limit, today], ({ db }) =>
    listInvoiceRows(db, filter, today, { limit }),
  );
}

/** The counts and the unpaid and overdue amounts, for each base currency with a match. */
export function useInvoiceTotals(filter: InvoiceFilter) {
  const today = useToday();
  return useBooksQuery(['invoiceTotals', filter, today], ({ db }) =>
    listInvoiceTotals(db, filter, today),
  );
}

export function useUsedStatuses(businessIds: string[]) {
  return useBooksQuery(['usedInvoiceStatuses', businessIds], ({ db }) =>
    listUsedStatuses(db, businessIds),
  );
}

export function useInvoiceDetails(id: string) {
  return useBooksQuery(['invoiceDetails', id], async ({ db }) => {
    const details = await getInvoiceDetails(db, id);
    const { businessId } = details.invoice;
    return {
      details,
      paymentCategoryId: await findPaymentCategoryId(db, businessId),
    };
  });
}

/** `id` is the document to edit, duplicate or credit, if any. */
export function useInvoiceEditorData(id: string | undefined) {
  return useInitialQuery(['invoiceEditor', id], async ({ db }) => ({
    details: id ? await getInvoiceDetails(db, id) : null,
    creditedLines: id ? await listCreditedLines(db, id) : [],
    lastTaxTerms: await listLastTaxTerms(db),
  }));
}

export function useLastCurrencies() {
  return useInitialQuery(['lastCurrencies'], ({ db }) =>
    listLastCurrencies(db),
  );
}

export const useSaveInvoice = () => useCommand(saveInvoice);
export const useDeleteDraft = () => useCommand(deleteDraft);
export const useMarkInvoiceSent = () => useCommand(markInvoiceSent);
export const useReturnInvoiceToDraft = () => useCommand(returnInvoiceToDraft);
export const useRecordReminderSent = () => useCommand(recordReminderSent);
export const useRecordPayment = () => useCommand(recordPayment);
export const useUndoSettlement = () => useCommand(undoSettlement);
export const useReturnInvoiceToSent = () => useCommand(returnInvoiceToSent);
export const useWriteOffInvoice = () => useCommand(writeOffInvoice);
export const useVoidInvoice = () => useCommand(voidInvoice);
export const useIssueCreditNote = () => useCommand(issueCreditNote);
export const useVoidCreditNote = () => useCommand(voidCreditNote);
export const useAnswerQuote = () => useCommand(answerQuote);
export const useConvertQuoteToInvoice = () => useCommand(convertQuoteToInvoice);
