import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { Business } from '../../domain/business';
import type { Category } from '../../domain/category';
import type { Contact } from '../../domain/contact';
import type { FigureName } from '../../domain/figures';
import type {
  Invoice,
  InvoiceEvent,
  InvoiceLine,
} from '../../domain/invoices/invoice';
import type { Settlement } from '../../domain/invoices/settlement';
import type { Milestone, Project } from '../../domain/project';
import type { RecurrenceFields } from '../../domain/recurrences/recurrence';
import type {
  ImportedTransfer,
  ImportedRow,
  StatementImport,
} from '../../domain/statementImport';
import type { Item, StockMovement } from '../../domain/stock/item';
import type { StoredFile } from '../../domain/storedFile';
import type { Transaction } from '../../domain/transactions/transaction';

/** `searchText` holds `foldText` of the searchable fields. */
interface Searchable {
  searchText: string;
}

/** `sequence` is the order in which rows were recorded. */
interface Sequenced {
  sequence: Generated<number>;
}

type WithJsonColumns<Row, Column extends keyof Row> = Omit<Row, Column> &
  Record<Column, string | null>;

export type FigureColumn = FigureName | 'netAmount';

type ItemTable = Omit<Item, 'quantity' | 'isLowAlertSent' | 'isLowStock'> & {
  quantity: GeneratedAlways<number>;
  isLowStock: GeneratedAlways<boolean>;
  isLowAlertSent: Generated<boolean>;
};

export interface Tables {
  businesses: Business;
  contacts: Contact & Searchable;
  categories: Category & Searchable;
  projects: Project;
  milestones: Milestone;
  items: ItemTable & Searchable;
  stockMovements: StockMovement & Sequenced;
  invoices: WithJsonColumns<Invoice, 'parties' | 'taxParts'> & Searchable;
  invoiceLines: InvoiceLine & { invoiceId: string; position: number };
  invoiceEvents: InvoiceEvent;
  settlements: Settlement & Sequenced;
  transactions: WithJsonColumns<Transaction, 'taxParts'> &
    Searchable &
    Sequenced &
    Record<FigureColumn, GeneratedAlways<number>>;
  storedFiles: StoredFile;
  /** `template` is JSON. */
  recurrences: RecurrenceFields & { template: string };
  statementImports: StatementImport;
  importedRows: ImportedRow & { sequence: Generated<number> };
  importedTransfers: ImportedTransfer;
  /** A category, contact or project that an import created, with its JSON at that time. */
  importedRecords: { recordId: string; importId: string; snapshot: string };
  /** `settings` is JSON. */
  statementLayouts: { layoutKey: string; settings: string };
  dailyTotals: Pick<Transaction, 'businessId' | 'date' | 'type'> &
    Record<FigureColumn | 'transactionCount', number>;
  projectTotals: { projectId: string } & Record<
    'income' | 'expenses' | 'costOfGoods' | 'profit',
    number
  >;
}

/** The database, or an open transaction on it. */
export type Database = Kysely<Tables>;
