import type { InvoiceFilter } from '../domain/invoices/invoiceFilter';
import {
  listInvoicePage,
  listInvoiceRows,
  listInvoiceTotals,
  listUsedStatuses,
} from '../services/storage/repositories/invoicePages';
import { useToday } from './today';
import { useBooksQuery, usePagedQuery } from './useBooksQuery';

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
