import { sql } from 'kysely';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import type { Database } from './schema';
import { countRows, listSourceTables } from './sourceTables';

// SQLite holds the pages that one statement changes in memory, so statements stay small.
const BATCH_ROW_COUNT = 10_000;

function joinColumns(columns: string[]) {
  return sql.join(columns.map(column => sql.id(column)));
}

export async function deleteSourceRows(transaction: Database) {
  const tables = await listSourceTables(transaction);
  const rowCounts = await countRows(
    transaction,
    tables.map(({ name }) => name),
  );
  // Largest first, so that no delete cascades to a large table.
  for (const { name, keyColumns } of orderBy(
    tables,
    table => rowCounts[table.name],
    'desc',
  )) {
    const table = sql.id('main', name);
    const key = joinColumns(keyColumns);
    for (
      let remaining = rowCounts[name] ?? 0;
      remaining > 0;
      remaining -= BATCH_ROW_COUNT
    ) {
      await sql`DELETE FROM ${table} WHERE (${key}) IN (
        SELECT ${key} FROM ${table} ORDER BY ${key} LIMIT ${sql.lit(BATCH_ROW_COUNT)}
      )`.execute(transaction);
    }
  }
}

/** Copies every record from the attached database `sourceSchema`, in its stored order. */
export async function copySourceRows(
  transaction: Database,
  sourceSchema: string,
) {
  const tables = await listSourceTables(transaction);
  const getSourceName = (name: string) => `${sourceSchema}.${name}`;
  const rowCounts = await countRows(
    transaction,
    tables.map(({ name }) => getSourceName(name)),
  );
  for (const { name, columns, keyColumns } of tables) {
    const sourceName = getSourceName(name);
    for (const offset of range(0, rowCounts[sourceName], BATCH_ROW_COUNT)) {
      await sql`INSERT INTO ${sql.id('main', name)} (${joinColumns(columns)})
        SELECT ${joinColumns(columns)} FROM ${sql.table(sourceName)}
        ORDER BY ${joinColumns(keyColumns)}
        LIMIT ${sql.lit(BATCH_ROW_COUNT)} OFFSET ${sql.lit(offset)}`.execute(
        transaction,
      );
    }
  }
}
