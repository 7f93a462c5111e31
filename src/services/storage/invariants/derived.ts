import { sql } from 'kysely';
import { EXPECTED_DAILY_TOTALS, EXPECTED_ITEM_QUANTITY } from '../derivedData';
import { formatDailyTotalKey } from '../migrations/initial/derivedTables';
import type { Database } from '../schema';
import { isCorruptionError } from '../sqlErrors';
import { defineInvariant } from './defineInvariant';

/** FTS5 writes nothing for this command, and reports a mismatch as corruption. */
async function isSearchIndexCurrent(db: Database): Promise<boolean> {
  try {
    await sql`INSERT INTO transactionSearch (transactionSearch, rank)
      VALUES ('integrity-check', 1)`.execute(db);
    return true;
  } catch (error) {
    if (isCorruptionError(error)) {
      return false;
    }
    throw error;
  }
}

export const DERIVED_INVARIANTS = {
  stockMatchesMovements: defineInvariant(
    sql`SELECT 1 FROM items WHERE quantity <> ${EXPECTED_ITEM_QUANTITY}`,
  ),

  dailyTotalsMatchTransactions: defineInvariant(
    sql`${EXPECTED_DAILY_TOTALS} EXCEPT SELECT * FROM dailyTotals`,
    sql`SELECT 1 FROM dailyTotals day WHERE NOT EXISTS (
      SELECT 1 FROM transactions
      WHERE (${sql.raw(formatDailyTotalKey('transactions'))}) = (${sql.raw(formatDailyTotalKey('day'))})
    )`,
  ),

  searchIndexMatchesTransactions: isSearchIndexCurrent,
};
