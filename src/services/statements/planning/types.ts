import type { Category } from '../../../domain/category';
import type { Contact } from '../../../domain/contact';
import type { DateRange, IsoDate } from '../../../domain/dates/isoDate';
import type { DecimalText } from '../../../domain/money/decimal';
import type { MinorUnits } from '../../../domain/money/money';
import type { Project } from '../../../domain/project';
import type {
  MatchCandidate,
  StatementImport,
} from '../../../domain/statementImport';
import type { Database } from '../../storage/schema';
import type { LayoutSettings } from '../layoutSettings';
import type { SkippedRow, Statement, StatementRow } from '../reading/types';

export interface ImportRequest {
  businessId: string;
  fileName: string;
  statement: Pick<
    Statement,
    'format' | 'layoutKey' | 'accountKind' | 'rows' | 'skippedRows'
  >;
  /** The settings that `statement` was read with. */
  settings?: LayoutSettings;
  /** A rate to the base currency for each currency of `listRequiredRates`. */
  rates?: Record<string, DecimalText>;
}

/**
 * Only `new` and `matched` rows are imported. A `deleted` row was imported
 * before and its transaction removed; an `excluded` one is the owner's choice.
 */
export type RowOutcome =
  'new' | 'matched' | 'duplicate' | 'deleted' | 'excluded';

export interface Classification {
  category: Category | null;
  isRefund: boolean;
}

export interface PlannedRow extends Classification {
  /** Its position in `ImportPlan.rows`. */
  index: number;
  source: StatementRow;
  date: IsoDate;
  /** Before `fee`. Money in is positive. */
  amount: MinorUnits;
  fee: MinorUnits;
  currency: string;
  fxRateToBase: DecimalText;
  /** The payee and the notes, through `toKeywords`. */
  keywords: string;
  /** Empty when the row names no payee. */
  payeeKey: string;
  contact: Contact | null;
  project: Project | null;
  outcome: RowOutcome;
  /** Set when `outcome` is `matched`. */
  match: MatchCandidate | null;
  isCategorizedByOwner: boolean;
}

export type ImportedFile = Pick<
  StatementImport,
  | 'businessId'
  | 'fileName'
  | 'format'
  | 'columnSignature'
  | 'accountKind'
  | 'processor'
>;

/** What importing would do. Planning writes nothing. */
export interface ImportPlan {
  file: ImportedFile;
  baseCurrency: string;
  range: DateRange;
  layoutKey: string;
  settings: LayoutSettings;
  /** Oldest first. */
  rows: PlannedRow[];
  skippedRows: SkippedRow[];
  /** Everything that the owner can match a row to. */
  candidates: MatchCandidate[];
  /** Categories that the file names and the books lack. Only those in use are created. */
  newCategories: Category[];
  /** Transactions of earlier imports that this file shows to be transfers. */
  earlierTransferIds: string[];
  isConvertingEarlierTransfers: boolean;
  /** The plan is stale once the business's imports differ from these. */
  earlierImportIds: string[];
}

/** What each planning step reads. The steps fill in `rows` in place. */
export interface PlanningContext extends Pick<
  ImportPlan,
  'file' | 'baseCurrency' | 'range' | 'rows'
> {
  db: Database;
  earlierImports: StatementImport[];
}
