import type { IsoDate, IsoDateTime } from '../dates/isoDate';
import { isPastDue } from '../dates/overdue';
import type { DecimalText } from '../money/decimal';
import type { MinorUnits } from '../money/money';
import type { StoredTaxPart } from '../money/taxParts';

export const TRANSACTION_TYPES = ['income', 'expense'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const STORED_INCOME_STATUSES = ['received', 'pending'] as const;
export type StoredIncomeStatus = (typeof STORED_INCOME_STATUSES)[number];

/** `overdue` is derived from the due date and never stored. */
export type IncomeStatus = StoredIncomeStatus | 'overdue';

/**
 * How a category's transactions reach the figures. A restock is outside profit
 * except for its tax. A tax payment is an expense that is all tax.
 */
export type Treatment = 'standard' | 'outsideProfit' | 'restock' | 'taxPayment';

/** Which command owns the amount. Only a `manual` amount is edited directly. */
export type TransactionSource =
  | 'manual'
  | 'invoicePayment'
  | 'creditNote'
  | 'writeOff'
  | 'restock'
  | 'stockLoss';

export interface Transaction {
  id: string;
  businessId: string;
  type: TransactionType;
  /** The money went the other way, so the amount lowers its category. */
  isRefund: boolean;
  /** Zero only when a credit note or write-off books cost or tax without money. */
  amount: MinorUnits;
  currency: string;
  fxRateToBase: DecimalText;
  baseAmount: MinorUnits;
  /** The tax contained in `amount`. */
  taxAmount: MinorUnits;
  baseTaxAmount: MinorUnits;
  /** Null without tax, with several rates, or when only the tax amount is known. */
  taxPct: DecimalText | null;
  /** Null unless there are several rates. */
  taxParts: StoredTaxPart[] | null;
  /** In the base currency. Negative for returned goods. */
  soldItemsCost: MinorUnits;
  date: IsoDate;
  /** The original date of income that was received later. */
  saleDate: IsoDate | null;
  categoryId: string | null;
  treatment: Treatment;
  contactId: string | null;
  projectId: string | null;
  /** Null for an expense. */
  status: StoredIncomeStatus | null;
  dueDate: IsoDate | null;
  isDeductible: boolean;
  notes: string | null;
  source: TransactionSource;
  invoiceId: string | null;
  /** The item of a restock or a stock loss. */
  itemId: string | null;
  /** The transaction that this fee was taken from. */
  parentId: string | null;
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
}

export function getIncomeStatus(
  { status, dueDate }: Pick<Transaction, 'status' | 'dueDate'>,
  today: IsoDate,
): IncomeStatus | null {
  return status === 'pending' && isPastDue(dueDate, today) ? 'overdue' : status;
}

export function isMoneyIn({
  type,
  isRefund,
}: Pick<Transaction, 'type' | 'isRefund'>): boolean {
  return (type === 'income') !== isRefund;
}

export function isOutsideProfit(treatment: Treatment): boolean {
  return treatment === 'outsideProfit' || treatment === 'restock';
}
