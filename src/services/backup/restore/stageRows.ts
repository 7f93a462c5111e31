import isPlainObject from 'lodash/isPlainObject';
import { UserError } from '../../../domain/errors';
import { createStoredFilePath } from '../../../domain/storedFile';
import { insertJsonRows, type JsonRow } from '../../storage/bulk/jsonRows';
import type { SourceTable } from '../../storage/bulk/sourceTables';
import type { Database } from '../../storage/schema';
import { isConstraintError } from '../../storage/sqlErrors';

export function createInvalidRecordsError(tableName: string) {
  return new UserError('backup.errors.invalidRecords', { table: tableName });
}

/** An unknown column is refused, because ignoring it would lose its data. */
function isJsonRow(value: unknown, columns: Set<string>): value is JsonRow {
  return (
    isPlainObject(value) &&
    Object.entries(value as object).every(
      ([column, cell]) =>
        columns.has(column) && (cell === null || typeof cell !== 'object'),
    )
  );
}

/** Whatever path the row states, the file gets a new one inside the app's directory. */
function assignFilePath(row: JsonRow): JsonRow {
  return { ...row, path: createStoredFilePath(String(row.name)) };
}

export async function stageRows(
  db: Database,
  table: SourceTable,
  values: unknown[],
) {
  const columns = new Set(table.columns);
  if (!values.every(value => isJsonRow(value, columns))) {
    throw createInvalidRecordsError(table.name);
  }
  const rows =
    table.name === 'storedFiles' ? values.map(assignFilePath) : values;
  try {
    await insertJsonRows(db, table, rows);
  } catch (error) {
    throw isConstraintError(error)
      ? createInvalidRecordsError(table.name)
      : error;
  }
}
