import { sql } from 'kysely';
import { DERIVED_TABLES, EXPECTED_ITEM_QUANTITY } from '../bulk/derivedData';
import type { TotalsTable } from '../migrations/initial/totalsTables';
import { formatTotalsQuery } from '../migrations/totalsQuery';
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

function selectMismatchedTotals(table: TotalsTable) {
  const stored = sql`SELECT * FROM ${sql.table(table.name)}`;
  return sql`
    WITH expected AS MATERIALIZED (${sql.raw(formatTotalsQuery(table))})
    SELECT 1 FROM (SELECT * FROM expected EXCEPT ${stored})
    UNION ALL SELECT 1 FROM (${stored} EXCEPT SELECT * FROM expected)`;
}

export const DERIVED_INVARIANTS = {
  stockMatchesMovements: defineInvariant(
    sql`SELECT 1 FROM items WHERE quantity <> ${EXPECTED_ITEM_QUANTITY}`,
  ),

  totalsMatchTransactions: defineInvariant(
    ...DERIVED_TABLES.map(selectMismatchedTotals),
  ),

  searchIndexMatchesTransactions: isSearchIndexCurrent,
};
