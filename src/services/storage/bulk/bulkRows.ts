import { type Expression, sql } from 'kysely';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import type { ProgressListener } from '../../concurrency/progress';
import type { Database } from '../schema';
import { createRowProgress } from './rowProgress';
import { listSourceTables, type SourceTable } from './sourceTables';

// SQLite holds the pages that one statement changes in memory, so statements stay small.
const BATCH_ROW_COUNT = 10_000;

function joinColumns(columns: string[]) {
  return sql.join(columns.map(column => sql.id(column)));
}

/** Deletes the rows of a table that match `condition`. */
export async function deleteInBatches(
  transaction: Database,
  { name, keyColumns }: Pick<SourceTable, 'name' | 'keyColumns'>,
  condition: Expression<unknown>,
  onBatchDeleted?: (rowCount: number) => void,
) {
  const table = sql.id('main', name);
  const key = joinColumns(keyColumns);
  const deleteBatch = sql`DELETE FROM ${table} WHERE (${key}) IN (
    SELECT ${key} FROM ${table} WHERE ${condition}
    ORDER BY ${key} LIMIT ${sql.lit(BATCH_ROW_COUNT)}
  )`;
  let deletedCount: number;
  do {
    const { numAffectedRows } = await deleteBatch.execute(transaction);
    deletedCount = Number(numAffectedRows);
    onBatchDeleted?.(deletedCount);
  } while (deletedCount === BATCH_ROW_COUNT);
}

export async function deleteSourceRows(
  transaction: Database,
  onProgress: ProgressListener,
) {
  const tables = await listSourceTables(transaction);
  const { rowCounts, addProgress } = await createRowProgress(
    transaction,
    tables.map(({ name }) => name),
    onProgress,
  );
  // Largest first, so that no delete cascades to a large table.
  for (const table of orderBy(tables, ({ name }) => rowCounts[name], 'desc')) {
    await deleteInBatches(transaction, table, sql`1`, addProgress);
  }
}

/** Copies every record from the attached database `sourceSchema`, in its stored order. */
export async function copySourceRows(
  transaction: Database,
  sourceSchema: string,
  onProgress: ProgressListener,
) {
  const tables = await listSourceTables(transaction);
  const getSourceName = (name: string) => `${sourceSchema}.${name}`;
  const { rowCounts, addProgress } = await createRowProgress(
    transaction,
    tables.map(({ name }) => getSourceName(name)),
    onProgress,
  );
  for (const { name, columns, keyColumns } of tables) {
    const sourceName = getSourceName(name);
    for (const offset of range(0, rowCounts[sourceName], BATCH_ROW_COUNT)) {
      const { numAffectedRows } = await sql`
        INSERT INTO ${sql.id('main', name)} (${joinColumns(columns)})
        SELECT ${joinColumns(columns)} FROM ${sql.table(sourceName)}
        ORDER BY ${joinColumns(keyColumns)}
        LIMIT ${sql.lit(BATCH_ROW_COUNT)} OFFSET ${sql.lit(offset)}`.execute(
        transaction,
      );
      addProgress(Number(numAffectedRows));
    }
  }
}
