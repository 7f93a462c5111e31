import type { IsoDate, IsoDateTime } from './dates/isoDate';
import type { DecimalText } from './money/decimal';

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
  payeeKey: string;
  keywords: string;
  /** When the owner last chose the category. Null while it is only a proposal. */
  categorizedAt: IsoDateTime | null;
  /** The exchange rate that pending income had before it was received. */
  previousRate: DecimalText | null;
}

/** An earlier transaction that an import turned into a transfer. */
export interface ImportedTransfer {
  transactionId: string;
  importId: string;
  previousCategoryId: string | null;
}
