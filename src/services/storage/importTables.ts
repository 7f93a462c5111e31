import type { Generated } from 'kysely';
import type {
  ImportedRow,
  ImportedTransfer,
  StatementImport,
} from '../../domain/statementImport';

export interface ImportTables {
  statementImports: StatementImport;
  importedRows: ImportedRow & { sequence: Generated<number> };
  importedTransfers: ImportedTransfer;
  /** A category, contact or project that an import created, with its JSON at that time. */
  importedRecords: { recordId: string; importId: string; snapshot: string };
  /** `settings` is JSON. */
  statementLayouts: { layoutKey: string; settings: string };
}
