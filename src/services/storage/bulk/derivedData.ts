import { sql } from 'kysely';
import intersectionBy from 'lodash/intersectionBy';
import { TOTALS_TABLES } from '../migrations/initial/totalsTables';
import { formatTotalsQuery } from '../migrations/totalsQuery';
import { CATEGORY_TOTALS } from '../migrations/version2/categoryTotals';
import type { Database } from '../schema';

/** Tables that triggers fill from other tables. */
export const DERIVED_TABLES = [...TOTALS_TABLES, CATEGORY_TOTALS];

/** Ordinary columns that triggers fill. */
export const DERIVED_COLUMNS = ['items.quantity'];

export const EXPECTED_ITEM_QUANTITY = sql`(
  SELECT coalesce(sum(stockChange), 0) FROM stockMovements WHERE itemId = items.id
)`;

async function listExistingDerivedTables(db: Database) {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM main.sqlite_schema`.execute(db);
  return intersectionBy(DERIVED_TABLES, rows, 'name');
}

/**
 * Recomputes all that triggers maintain, after rows were written without them.
 * It also runs before an older backup is migrated, so it must suit every released schema.
 */
export async function rebuildDerivedData(db: Database) {
  const statements = [
    ...(await listExistingDerivedTables(db)).flatMap(table => [
      sql`DELETE FROM ${sql.table(table.name)}`,
      sql`INSERT INTO ${sql.table(table.name)} ${sql.raw(formatTotalsQuery(table))}`,
    ]),
    sql`INSERT INTO transactionSearch (transactionSearch) VALUES ('rebuild')`,
    sql`UPDATE items SET quantity = ${EXPECTED_ITEM_QUANTITY}`,
  ];
  for (const statement of statements) {
    await statement.execute(db);
  }
}
