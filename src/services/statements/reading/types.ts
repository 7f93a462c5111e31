import type { IsoDate } from '../../../domain/dates/isoDate';
import type { DecimalText } from '../../../domain/money/decimal';
import type {
  AccountKind,
  RowHint,
  StatementFormat,
} from '../../../domain/statementImport';
import type { TaxPartInput } from '../../../domain/transactions/includedTax';
import type { Sign } from './cells/flagCell';

export type { AccountKind, RowHint, StatementFormat };

/** Labels are at `statementReading.roles.ROLE`. */
export const COLUMN_ROLES = [
  'ignored',
  'date',
  'amount',
  'moneyIn',
  'moneyOut',
  'direction',
  'fee',
  'refundedAmount',
  'balance',
  'currency',
  'payee',
  'payer',
  'notes',
  'category',
  'type',
  'status',
  'bankId',
  'account',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface TableRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
  /** Set when the file's structure already shows that the row is not to be read. */
  skipReason?: SkipReason;
  /** 1 under a heading such as `Income`, and -1 under one such as `Expenses`. */
  sectionSign?: Sign | null;
}

/** A decoded file. Every format becomes a table, so one reader serves all. */
export interface StatementSource {
  format: StatementFormat;
  /** Equal for files with the same columns. Store `ReadSettings` under it. */
  layoutKey: string;
  /** Empty when the file has no header row. */
  header: string[];
  titleRows: TableRow[];
  rows: TableRow[];
  detectedRoles: ColumnRole[];
  /** Set when the format declares it; otherwise it is inferred on reading. */
  accountKind: AccountKind | null;
}

/** The owner's corrections. JSON-serializable. */
export interface ReadSettings {
  /** Maps `StatementQuestion.id` to `QuestionOption.value`. */
  answers?: Record<string, string>;
  /** One role for each column; replaces the detected roles. */
  roles?: ColumnRole[];
}

/** Fields that only Sumleaf's own transactions CSV has. */
export interface SumleafFields {
  type: 'income' | 'expense';
  isRefund: boolean;
  /** Converts the row's currency to `baseCurrency`. */
  exchangeRate: DecimalText | null;
  baseCurrency: string | null;
  /** Unsigned, in the row's currency. */
  taxAmount: DecimalText | null;
  taxPct: DecimalText | null;
  taxParts: TaxPartInput[] | null;
  isOutsideProfit: boolean;
  isRestock: boolean;
  projectName: string | null;
  status: 'received' | 'pending' | 'overdue' | null;
  dueDate: IsoDate | null;
  isDeductible: boolean;
}

export interface StatementRow {
  /** Not unique: one line of an OFX file can hold several rows. */
  line: number;
  date: IsoDate;
  /** In major units, before `fee`. Money in is positive. Never zero. */
  amount: DecimalText;
  /** The balance moves by `amount - fee`. A returned fee is negative. */
  fee: DecimalText | null;
  /** Null when the file names none. May be a withdrawn code: check `isCurrencyCode`. */
  currency: string | null;
  payee: string;
  notes: string;
  categoryName: string | null;
  /** Banks repeat ids, so it is not unique. */
  bankId: string | null;
  accountId: string | null;
  hint: RowHint | null;
  /** Set when `amount` is all that has been refunded of a sale so far. */
  isRefundTotal?: true;
  sumleaf?: SumleafFields;
}

/** Text is at `statementReading.skipReasons.REASON`. */
export type SkipReason =
  | 'title'
  | 'repeatedHeader'
  | 'balance'
  | 'pending'
  | 'notCompleted'
  | 'informational'
  | 'noDate'
  | 'invalidDate'
  | 'noYear'
  | 'noAmount'
  | 'invalidAmount'
  | 'zeroAmount'
  | 'amountTooLarge'
  | 'unknownDirection'
  | 'extraCells'
  | 'otherColumns'
  | 'investment'
  | 'dateTooFar'
  | 'taxAboveAmount';

export interface RowExcerpt {
  line: number;
  /** The row's cells, joined and shortened for display. */
  text: string;
}

export interface SkippedRow extends RowExcerpt {
  reason: SkipReason;
}

export type QuestionKind =
  | 'dateOrder'
  | 'decimalMark'
  | 'amountDirection'
  | 'columnDirection'
  | 'flagDirection'
  | 'summaryRow';

export interface QuestionOption {
  /** Its label is at `statementReading.questions.KIND.options.VALUE`. */
  value: string;
  /** The question's sample rows as they read with this option. */
  rows: StatementRow[];
}

export interface StatementQuestion {
  id: string;
  /** The title is at `statementReading.questions.KIND.title` and takes `params`. */
  kind: QuestionKind;
  params: { example: string; column?: number };
  samples: RowExcerpt[];
  options: QuestionOption[];
}

export interface StatementColumn {
  index: number;
  header: string | null;
  sampleCells: string[];
  /** The role in effect: the owner's if given, else the detected one. */
  role: ColumnRole;
}

export interface Statement {
  format: StatementFormat;
  layoutKey: string;
  accountKind: AccountKind;
  columns: StatementColumn[];
  /** While not empty, no row is read. Text is at `statementReading.missingRoles.ROLE`. */
  missingRoles: ('date' | 'amount')[];
  /** Unanswered. While not empty, `rows` is provisional and must not be imported. */
  questions: StatementQuestion[];
  /** Ambiguities that `ReadSettings.answers` settled, so that they can be changed. */
  answeredQuestions: StatementQuestion[];
  /** In file order. */
  rows: StatementRow[];
  skippedRows: SkippedRow[];
}
