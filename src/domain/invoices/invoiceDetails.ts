import type { Transaction } from '../transactions/transaction';
import type { Invoice, InvoiceEvent, InvoiceLine } from './invoice';
import type { Settlement } from './settlement';

/** A document with the records that belong to it. */
export interface InvoiceDetails {
  invoice: Invoice;
  lines: InvoiceLine[];
  events: InvoiceEvent[];
  settlements: Settlement[];
  /** Payments, their fees, refunds and write-offs. */
  transactions: Transaction[];
  parent: Invoice | null;
  /** The credit notes of an invoice, or the invoices made from a quote. */
  children: Invoice[];
  /** The name as it was sent. A draft has its contact's current name. */
  clientName: string | null;
  projectName: string | null;
}
