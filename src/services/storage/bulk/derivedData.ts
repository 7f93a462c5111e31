import { sql } from 'kysely';
import {
  TOTALS_TABLES,
  type TotalsTable,
} from '../migrations/initial/totalsTables';
import type { Database } from '../schema';

/** Tables that triggers fill from other tables. */
export const DERIVED_TABLES = TOTALS_TABLES.map(table => table.name);

/** Ordinary columns that triggers fill. */
export const DERIVED_COLUMNS = ['items.quantity'];

export function selectExpectedTotals({
  formatKey,
  formatCondition,
  figures,
}: TotalsTable) {
  const key = sql.raw(formatKey('transactions'));
  return sql`
    SELECT ${key}, count(*), ${sql.join(figures.map(figure => sql`sum(${sql.ref(figure)})`))}
    FROM transactions WHERE ${sql.raw(formatCondition('transactions'))} GROUP BY ${key}`;
}

export const EXPECTED_ITEM_QUANTITY = sql`(
  SELECT coalesce(sum(stockChange), 0) FROM stockMovements WHERE itemId = items.id
)`;

/**
 * Recomputes all that triggers maintain, after rows were written without them.
 * It also runs before an older backup is migrated, so it must suit every released schema.
 */
export async function rebuildDerivedData(db: Database) {
  const statements = [
    ...TOTALS_TABLES.flatMap(table => [
      sql`DELETE FROM ${sql.table(table.name)}`,
      sql`INSERT INTO ${sql.table(table.name)} ${selectExpectedTotals(table)}`,
    ]),
    sql`INSERT INTO transactionSearch (transactionSearch) VALUES ('rebuild')`,
    sql`UPDATE items SET quantity = ${EXPECTED_ITEM_QUANTITY}`,
  ];
  for (const statement of statements) {
    await statement.execute(db);
  }
}
