import { sql } from 'kysely';
import type { CategoryIcon } from '../../../../domain/category';
import { truncateRange } from '../../../../domain/dates/intervals';
import type { IsoDate } from '../../../../domain/dates/isoDate';
import type { MinorUnits } from '../../../../domain/money/money';
import type { Transaction } from '../../../../domain/transactions/transaction';
import type { TransactionFilter } from '../../../../domain/transactions/transactionFilter';
import { aggregateJsonRows, parseJsonRows } from '../../jsonResults';
import type { Database } from '../../schema';
import {
  buildFilterCondition,
  buildListedAmount,
} from './transactionConditions';
import { findIndexCondition } from './transactionSearch';
import {
  type DayTotal,
  isExactTotal,
  selectDayTotals,
} from './transactionTotals';

const PAGE_SIZE = 50;

const OWN_COLUMNS = [
  'id',
  'businessId',
  'type',
  'isRefund',
  'source',
  'treatment',
  'amount',
  'currency',
  'baseAmount',
  'date',
  'status',
  'dueDate',
  'notes',
] as const;

export interface TransactionListRow extends Pick<
  Transaction,
  (typeof OWN_COLUMNS)[number]
> {
  sequence: number;
  listedAmount: MinorUnits;
  categoryName: string | null;
  categoryColor: string | null;
  categoryIcon: CategoryIcon | null;
  contactName: string | null;
  /** The number of its invoice, or the name of its item. */
  ownerName: string | null;
  hasAttachments: boolean;
}

/** The last row of the previous page. */
export type TransactionCursor = Pick<TransactionListRow, 'date' | 'sequence'>;

interface TransactionPage {
  rows: TransactionListRow[];
  /** Whole days, so they include rows of the neighboring pages. */
  dayTotals: DayTotal[];
  nextCursor: TransactionCursor | null;
}

// CROSS JOIN keeps `page` as the outer loop, so the rows stay in its order.
const PAGE_ROWS = sql.raw(`
  SELECT ${aggregateJsonRows([
    ...OWN_COLUMNS.map(name => [name, `transactions.${name}`] as const),
    ['sequence', 'page.sequence'],
    ['listedAmount', 'page.listedAmount'],
    ['categoryName', 'categories.name'],
    ['categoryColor', 'categories.color'],
    ['categoryIcon', 'categories.icon'],
    ['contactName', 'contacts.name'],
    ['ownerName', 'coalesce(invoices.number, items.name)'],
    [
      'hasAttachments',
      'EXISTS (SELECT 1 FROM storedFiles WHERE transactionId = transactions.id)',
    ],
  ])}
  FROM page CROSS JOIN transactions USING (sequence)
  LEFT JOIN categories ON categories.id = transactions.categoryId
  LEFT JOIN contacts ON contacts.id = transactions.contactId
  LEFT JOIN invoices ON invoices.id = transactions.invoiceId
  LEFT JOIN items ON items.id = transactions.itemId`);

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
  const indexCondition = await findIndexCondition(
    db,
    filter.search ?? '',
    'page',
  );
  const isAfterCursor = cursor
    ? sql`(date, sequence) < (${cursor.date}, ${cursor.sequence})`
    : sql`1`;
  // SQLite seeks to only one upper bound of `date`, so the range must end at the cursor too.
  const range =
    cursor && filter.range
      ? truncateRange(filter.range, cursor.date)
      : filter.range;
  const isMatch = buildFilterCondition(
    { ...filter, range },
    today,
    indexCondition,
  );
  const result = await sql<{ rows: string; dayTotals: string }>`
    WITH page AS MATERIALIZED (
      SELECT sequence, date, ${buildListedAmount(filter.figure)} AS listedAmount
      FROM transactions
      WHERE ${isMatch} AND ${isAfterCursor}
      ORDER BY date DESC, sequence DESC LIMIT ${sql.lit(PAGE_SIZE)}
    )
    SELECT (${PAGE_ROWS}) AS rows,
      (${selectDayTotals(filter, today, sql`SELECT date FROM page`)}) AS dayTotals
  `.execute(db);

  const rows = parseJsonRows<TransactionListRow>(result.rows[0]?.rows);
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
