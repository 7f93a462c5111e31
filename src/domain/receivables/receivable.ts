import type { CurrencyGroup } from '../business';
import type { IsoDate } from '../dates/isoDate';
import type { MinorUnits, Money } from '../money/money';

export const RECEIVABLE_KINDS = ['invoice', 'income'] as const;
export type ReceivableKind = (typeof RECEIVABLE_KINDS)[number];

export const AGE_BUCKETS = [
  'notDue',
  'upTo30',
  'upTo60',
  'upTo90',
  'over90',
] as const;
export type AgeBucket = (typeof AGE_BUCKETS)[number];

/** The balance of a sent invoice, or pending income. */
export interface Receivable extends Money {
  kind: ReceivableKind;
  id: string;
  contactId: string | null;
  clientName: string | null;
  /** An invoice's number, or the notes of income. */
  reference: string | null;
  date: IsoDate;
  dueDate: IsoDate | null;
  baseAmount: MinorUnits;
}

/** An undefined criterion matches everything; a null `contactId` matches no client. */
export interface ReceivableCriteria {
  contactId?: string | null;
  kind?: ReceivableKind;
  bucket?: AgeBucket;
}

export type ReceivableFilter = CurrencyGroup & ReceivableCriteria;
