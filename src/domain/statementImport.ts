import type { IsoDate, IsoDateTime } from './dates/isoDate';
import type { DecimalText } from './money/decimal';
import type { MinorUnits } from './money/money';

export type StatementFormat = 'csv' | 'sumleaf' | 'ofx' | 'qif' | 'camt';

export type AccountKind = 'bank' | 'card' | 'processor';

export type RowHint = 'payout' | 'transfer' | 'cardRepayment' | 'refund';

export interface StatementImport {
  id: string;
  businessId: string;
  fileName: string;
  format: StatementFormat;
  /** Equal for files whose columns were read alike, so that their text is comparable. */
  columnSignature: string;
  accountKind: AccountKind;
  /** The payment processor that the file came from, when known. */
  processor: string | null;
  firstDate: IsoDate;
  lastDate: IsoDate;
  addedCount: number;
  matchedCount: number;
  /** An undone import remains only to identify the edited transactions that were kept. */
  isUndone: boolean;
  createdAt: IsoDateTime;
}

/** What importing a row did to its transaction. `linked` left it unchanged. */
export type ImportEffect =
  'added' | 'linked' | 'paidInvoice' | 'receivedIncome';

/** A row as its file stated it. Editing the transaction does not change it. */
export interface ImportedRow {
  importId: string;
  effect: ImportEffect;
  /** Null after the transaction was deleted. */
  transactionId: string | null;
  /** The fee that the import added, unless an invoice payment owns it. */
  feeTransactionId: string | null;
  date: IsoDate;
  /** Money in is positive. */
  statedAmount: DecimalText;
  statedCurrency: string | null;
  isMoneyIn: boolean;
  accountId: string | null;
  bankId: string | null;
  hint: RowHint | null;
  /** A bank's or card's row that names a payment processor. */
  isViaProcessor: boolean;
  payeeKey: string;
  keywords: string;
  /** When the owner last chose the category. Null while it is only a proposal. */
  categorizedAt: IsoDateTime | null;
  /** The exchange rate that pending income had before it was received. */
  previousRate: DecimalText | null;
  /** The currency that `previousRate` converts. */
  previousCurrency: string | null;
}

/** An earlier transaction that an import turned into a transfer. */
export interface ImportedTransfer {
  transactionId: string;
  importId: string;
  previousCategoryId: string | null;
}

/** A transaction or an unpaid invoice that a statement row may match. */
export interface MatchCandidate {
  kind: 'transaction' | 'restock' | 'pendingIncome' | 'invoice';
  id: string;
  date: IsoDate;
  /** The day of the invoice or sale behind income that was marked as received later. */
  saleDate: IsoDate | null;
  /** Money in is positive. An invoice's amount is its balance. */
  amount: MinorUnits;
  /** Its linked fees, in `currency`. */
  fee: MinorUnits;
  currency: string;
  baseAmount: MinorUnits;
  contactId: string | null;
  /** The name of its contact, or else its notes, item or category. */
  description: string;
  invoiceNumber: string | null;
  isOutsideProfit: boolean;
}

/** True when matching `candidate` records money that the books do not hold yet. */
export function isReceivable({ kind }: MatchCandidate): boolean {
  return kind === 'invoice' || kind === 'pendingIncome';
}
