import type { InvoiceKind, InvoiceStatus } from './invoice';

/** `unpaid` matches both `sent` and `overdue`. */
export type StatusFilter = InvoiceStatus | 'unpaid';

export interface InvoiceFilter {
  businessIds: string[];
  /** Defaults to `invoice`. */
  kind?: InvoiceKind;
  status?: StatusFilter;
  contactId?: string;
  projectId?: string;
  search?: string;
}
