import type { CategoryIcon } from '../category';
import type { IsoDate } from '../dates/isoDate';
import type { InvoiceLine } from '../invoices/invoice';
import type { DecimalText } from '../money/decimal';
import type { MinorUnits } from '../money/money';
import type { IncludedTax } from '../transactions/includedTax';
import { isMoneyIn, type TransactionType } from '../transactions/transaction';
import type { Schedule } from './schedule';

export type RecurrenceKind = TransactionType | 'invoice';

export interface RecurrenceFields extends Schedule {
  id: string;
  businessId: string;
  kind: RecurrenceKind;
  isRefund: boolean;
  /** Of one occurrence. For an invoice, its total. */
  amount: MinorUnits;
  currency: string;
  fxRateToBase: DecimalText;
  baseAmount: MinorUnits;
  /** Days from an occurrence to its due date. Null when it has no due date. */
  paymentTermsDays: number | null;
  categoryId: string | null;
  contactId: string | null;
  projectId: string | null;
  notes: string | null;
  /** The latest occurrence that was added, and the record that it became. */
  lastDate: IsoDate | null;
  lastRecordId: string | null;
  /** Occurrences added since the app last told the owner. */
  unannouncedCount: number;
}

export interface TransactionRecurrence extends RecurrenceFields {
  kind: TransactionType;
  template: IncludedTax & {
    isDeductible: boolean;
    soldItems: { itemId: string; quantity: number }[];
  };
}

export interface InvoiceRecurrence extends RecurrenceFields {
  kind: 'invoice';
  paymentTermsDays: number;
  template: {
    lines: InvoiceLine[];
    taxPct: DecimalText;
    isTaxIncluded: boolean;
    discount: DecimalText | null;
  };
}

export type Recurrence = TransactionRecurrence | InvoiceRecurrence;

/** A recurrence with the current state of the records that it refers to. */
export type RecurrenceDetails = Recurrence & {
  contactName: string | null;
  categoryName: string | null;
  categoryIcon: CategoryIcon | null;
  categoryColor: string | null;
  /** Template items that have been deleted or archived. */
  missingItemIds: string[];
};

type MissingRecordKind = 'client' | 'category' | 'item';

/** The deleted record that stops `recurrence` until the owner edits it. */
export function findMissingRecord(
  recurrence: RecurrenceDetails,
): MissingRecordKind | null {
  if (recurrence.kind === 'invoice' && recurrence.contactId === null) {
    return 'client';
  }
  // Without its category, an entry that was outside profit would count in it.
  if (recurrence.kind !== 'invoice' && recurrence.categoryId === null) {
    return 'category';
  }
  return recurrence.missingItemIds.length > 0 ? 'item' : null;
}

export function isRecurringMoneyIn({ kind, isRefund }: Recurrence): boolean {
  return kind === 'invoice' || isMoneyIn({ type: kind, isRefund });
}

export type RecurrenceAddition = Pick<
  RecurrenceFields,
  'kind' | 'unannouncedCount' | 'lastDate' | 'lastRecordId'
>;
