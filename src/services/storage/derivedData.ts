import { sql } from 'kysely';
import { formatDailyTotalKey } from './migrations/initial/derivedTables';
import { FIGURE_COLUMNS } from './migrations/initial/transactions';
import type { Database } from './schema';

/** Tables that triggers fill from other tables. */
export const DERIVED_TABLES = ['dailyTotals'];

/** Ordinary columns that triggers fill. */
export const DERIVED_COLUMNS = ['items.quantity'];

const TRANSACTION_KEY = sql.raw(formatDailyTotalKey('transactions'));

export const EXPECTED_DAILY_TOTALS = sql`
  SELECT ${TRANSACTION_KEY}, count(*),
    ${sql.join(FIGURE_COLUMNS.map(column => sql`sum(${sql.ref(column)})`))}
  FROM transactions GROUP BY ${TRANSACTION_KEY}`;

export const EXPECTED_ITEM_QUANTITY = sql`(
  SELECT coalesce(sum(stockChange), 0) FROM stockMovements WHERE itemId = items.id
)`;

/**
 * Recomputes all that triggers maintain, after rows were written without them.
 * It also runs before an older backup is migrated, so it must suit every released schema.
 */
export async function rebuildDerivedData(db: Database) {
  const statements = [
    sql`DELETE FROM dailyTotals`,
    sql`INSERT INTO dailyTotals ${EXPECTED_DAILY_TOTALS}`,
    sql`INSERT INTO transactionSearch (transactionSearch) VALUES ('rebuild')`,
    sql`UPDATE items SET quantity = ${EXPECTED_ITEM_QUANTITY}`,
  ];
  for (const statement of statements) {
    await statement.execute(db);
  }
}
