import { type Expression, sql, type SqlBool } from 'kysely';
import { truncateRange } from '../../../../domain/dates/intervals';
import type { DateRange, IsoDate } from '../../../../domain/dates/isoDate';
import type { TransactionFilter } from '../../../../domain/transactions/transactionFilter';
import { parseJsonRows } from '../../jsonResults';
import type { Database } from '../../schema';
import { joinWithAnd } from '../../sqlHelpers';
import {
  buildFilterCondition,
  buildRangeCondition,
  buildListedAmount,
} from './transactionConditions';
import {
  PAGE_SUMMARY,
  parseListRows,
  type TransactionListRow,
} from './transactionListRows';
import { planSearch } from './transactionSearch';
import {
  type DayTotal,
  isExactTotal,
  selectDayTotals,
} from './transactionTotals';

const PAGE_SIZE = 50;

// With an OFFSET, SQLite reads `page` once instead of inlining it at each use.
const PAGE_LIMIT = sql.raw(`LIMIT ${PAGE_SIZE} OFFSET 0`);

/** The last row of the previous page. */
export type TransactionCursor = Pick<TransactionListRow, 'date' | 'sequence'>;

interface TransactionPage {
  rows: TransactionListRow[];
  /** Whole days, so they include rows of the neighboring pages. */
  dayTotals: DayTotal[];
  nextCursor: TransactionCursor | null;
}

function buildPageBounds(
  range: DateRange | undefined,
  cursor: TransactionCursor | null,
) {
  const bounds: Expression<SqlBool>[] = [];
  if (range) {
    // SQLite seeks to only one upper bound of `date`, so the range must end at the cursor too.
    bounds.push(
      buildRangeCondition(cursor ? truncateRange(range, cursor.date) : range),
    );
  }
  if (cursor) {
    bounds.push(sql`(date, sequence) < (${cursor.date}, ${cursor.sequence})`);
  }
  return bounds;
}

/**
 * Newest first. Keyset paging costs the same on the last page as on the first.
 * `page` has no join, so that SQLite reads at most one page from each business.
 */
export async function listTransactionPage(
  db: Database,
  filter: TransactionFilter,
  today: IsoDate,
  cursor: TransactionCursor | null = null,
): Promise<TransactionPage> {
  const searchPlan = await planSearch(db, filter.search ?? '', 'page');
  if (!searchPlan) {
    return { rows: [], dayTotals: [], nextCursor: null };
  }
  // The page's days are in the range, so their totals need not test it.
  const { range, ...criteria } = filter;
  const isMatch = buildFilterCondition(criteria, today, searchPlan);
  const isOnPage = joinWithAnd([isMatch, ...buildPageBounds(range, cursor)]);
  const result = await sql<{ rows: string; dayTotals: string }>`
    WITH page AS (
      SELECT sequence, date, ${buildListedAmount(filter.figure)} AS listedAmount
      FROM ${searchPlan.table} AS transactions WHERE ${isOnPage}
      ORDER BY date DESC, sequence DESC ${PAGE_LIMIT}
    )
    SELECT rows, (${selectDayTotals(filter, searchPlan, isMatch)}) AS dayTotals
    FROM (${PAGE_SUMMARY})`.execute(db);

  const rows = parseListRows(result.rows[0]?.rows);
  const dayTotals = parseJsonRows<DayTotal>(result.rows[0]?.dayTotals);
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    rows,
    // A day too large to total still lists its rows, so that they can be corrected.
    dayTotals: dayTotals.filter(isExactTotal),
    nextCursor: lastRow
      ? { date: lastRow.date, sequence: lastRow.sequence }
      : null,
  };
}
