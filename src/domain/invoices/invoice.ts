import type { SellerDetails } from '../business';
import type { PartyDetails } from '../contact';
import type { IsoDate, IsoDateTime } from '../dates/isoDate';
import { isPastDue } from '../dates/overdue';
import type { DecimalText } from '../money/decimal';
import type { MinorUnits } from '../money/money';
import type { StoredTaxPart } from '../money/taxParts';

/** Quotes and credit notes share the invoice's record, totals and template. */
export type InvoiceKind = 'invoice' | 'quote' | 'creditNote';

/**
 * An invoice is draft, sent, paid, credited, writtenOff or void. A quote is
 * draft, sent, accepted or declined. A credit note is issued or void.
 */
export type StoredInvoiceStatus =
  | 'draft'
  | 'sent'
  | 'paid'
  | 'credited'
  | 'writtenOff'
  | 'void'
  | 'accepted'
  | 'declined'
  | 'issued';

/** `overdue` and `expired` are derived from the due date and never stored. */
export type InvoiceStatus = StoredInvoiceStatus | 'overdue' | 'expired';

export interface InvoiceParties {
  seller: SellerDetails;
  client: PartyDetails;
}

export interface Invoice {
  id: string;
  businessId: string;
  kind: InvoiceKind;
  number: string;
  status: StoredInvoiceStatus;
  /** Null after the contact was deleted. */
  contactId: string | null;
  projectId: string | null;
  /** The quote that an invoice came from, or the invoice that a credit note lowers. */
  parentId: string | null;
  currency: string;
  fxRateToBase: DecimalText;
  /** The rate of every line that has none of its own. */
  taxPct: DecimalText;
  isTaxIncluded: boolean;
  discount: MinorUnits;
  total: MinorUnits;
  taxTotal: MinorUnits;
  baseTotal: MinorUnits;
  baseTaxTotal: MinorUnits;
  /** One for each rate in use. Null when no line is taxed. */
  taxParts: StoredTaxPart[] | null;
  /** What is still owed. Zero unless this is a sent invoice. */
  balance: MinorUnits;
  baseBalance: MinorUnits;
  /** In the base currency. Negative on a credit note that returned goods. */
  soldItemsCost: MinorUnits;
  issueDate: IsoDate;
  /** The last valid day of a quote. */
  dueDate: IsoDate;
  supplyDate: IsoDate | null;
  notes: string | null;
  /** Copied on sending, as is `logoFileId`. Null on a draft. */
  parties: InvoiceParties | null;
  logoFileId: string | null;
  sentAt: IsoDateTime | null;
  paidDate: IsoDate | null;
  lastReminderAt: IsoDateTime | null;
  createdAt: IsoDateTime;
}

export interface InvoiceLine {
  description: string;
  quantity: DecimalText;
  unitPrice: DecimalText;
  /** Null takes the invoice's rate. */
  taxPct: DecimalText | null;
  itemId: string | null;
}

export type InvoiceEventKind =
  | 'created'
  | 'sent'
  | 'unsent'
  | 'reminded'
  | 'corrected'
  | 'reopened'
  | 'voided'
  | 'accepted'
  | 'declined';

/** History that moves no money. Settlements hold the rest. */
export interface InvoiceEvent {
  id: string;
  invoiceId: string;
  kind: InvoiceEventKind;
  occurredAt: IsoDateTime;
}

export const NUMBERING_FIELDS = {
  invoice: { prefix: 'invoicePrefix', counter: 'nextInvoiceNo' },
  quote: { prefix: 'quotePrefix', counter: 'nextQuoteNo' },
  creditNote: { prefix: 'creditNotePrefix', counter: 'nextCreditNoteNo' },
} as const;

const NUMBER_DIGIT_COUNT = 4;

export function formatDocumentNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(NUMBER_DIGIT_COUNT, '0');
}

export function getInvoiceStatus(
  { kind, status, dueDate }: Pick<Invoice, 'kind' | 'status' | 'dueDate'>,
  today: IsoDate,
): InvoiceStatus {
  if (status !== 'sent' || !isPastDue(dueDate, today)) {
    return status;
  }
  return kind === 'quote' ? 'expired' : 'overdue';
}

/** True when payments or credit notes cover some of the total, but not all. */
export function isPartlySettled({
  balance,
  total,
}: Pick<Invoice, 'balance' | 'total'>): boolean {
  return balance > 0 && balance < total;
}

/** The tax settings of a business's newest invoice, which its next one starts with. */
export type LastTaxTerms = Pick<
  Invoice,
  'businessId' | 'taxPct' | 'isTaxIncluded'
>;

/** The part of a sent invoice that is no longer owed. */
export function getSettledAmount({
  balance,
  total,
}: Pick<Invoice, 'balance' | 'total'>): MinorUnits {
  return total - balance;
}
