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
  /** `settings` is JSON. */
  statementLayouts: { layoutKey: string; settings: string };
}
