import { type Expression, sql, type SqlBool } from 'kysely';
import type { IsoDate } from '../../../../domain/dates/isoDate';
import type { MinorUnits } from '../../../../domain/money/money';
import type { TransactionFilter } from '../../../../domain/transactions/transactionFilter';
import { formatJsonObject } from '../../jsonResults';
import type { Database } from '../../schema';
import { assertExactRow } from '../../sqlHelpers';
import {
  buildFilterCondition,
  buildListedAmount,
} from './transactionConditions';
import { planSearch, type SearchPlan } from './transactionSearch';

/** The matching rows of one base currency. */
export interface ListTotal {
  currency: string;
  transactionCount: number;
  /** Money in minus money out, or the sum of the filter's figure. */
  amount: MinorUnits;
  pendingIncome: MinorUnits;
  /** The stock losses that `amount` leaves out. Zero in the list of a figure. */
  stockLoss: MinorUnits;
}

export type DayTotal = ListTotal & { date: IsoDate };

const DAY_TOTAL_JSON = sql.raw(
  formatJsonObject(
    [
      'date',
      'currency',
      'transactionCount',
      'amount',
      'pendingIncome',
      'stockLoss',
    ].map(name => [name, name]),
  ),
);

const DAILY_TOTALS = {
  table: sql`dailyTotals`,
  count: sql`sum(transactionCount)`,
};

/** True when each criterion is a key column of `dailyTotals`. Pending rows are few, and have an index. */
function canUseDailyTotals(filter: TransactionFilter): boolean {
  const {
    businessIds,
    type,
    range,
    isDeductible,
    status,
    search,
    ...rowCriteria
  } = filter;
  return (
    !search &&
    (status === undefined || status === 'received') &&
    Object.values(rowCriteria).every(value => value === undefined)
  );
}

/**
 * `netAmount` counts a stock loss as money out, though that money left with the
 * restock. These rows cancel it, which costs one read of a small index.
 */
function selectStockLossCorrections(
  filter: TransactionFilter,
  condition: Expression<SqlBool>,
  dateColumn: Expression<unknown>,
) {
  if (filter.figure) {
    return sql``;
  }
  return sql`UNION ALL
    SELECT businessId ${dateColumn}, 0, baseAmount, 0, baseAmount
    FROM transactions INDEXED BY stockLosses WHERE source = 'stockLoss' AND ${condition}`;
}

/** Sums by business first, in index order, so that only those sums are sorted by currency. */
function selectTotals(
  filter: TransactionFilter,
  searchPlan: SearchPlan,
  condition: Expression<SqlBool>,
  dateColumn: Expression<unknown> = sql``,
) {
  const { table, count } = canUseDailyTotals(filter)
    ? DAILY_TOTALS
    : { table: searchPlan.table, count: sql`count(*)` };
  return sql<ListTotal>`
    SELECT baseCurrency AS currency ${dateColumn}, sum(transactionCount) AS transactionCount,
      sum(amount) AS amount, sum(pendingIncome) AS pendingIncome, sum(stockLoss) AS stockLoss
    FROM (
      SELECT businessId ${dateColumn}, ${count} AS transactionCount,
        sum(${buildListedAmount(filter.figure)}) AS amount, sum(pendingIncome) AS pendingIncome,
        0 AS stockLoss
      FROM ${table} AS transactions WHERE ${condition} GROUP BY businessId ${dateColumn}
      ${selectStockLossCorrections(filter, condition, dateColumn)}
    ) CROSS JOIN businesses ON businesses.id = businessId
    GROUP BY baseCurrency ${dateColumn}`;
}

export async function listFilterTotals(
  db: Database,
  filter: TransactionFilter,
  today: IsoDate,
): Promise<ListTotal[]> {
  const searchPlan = await planSearch(db, filter.search ?? '', 'total');
  if (!searchPlan) {
    return [];
  }
  const isMatch = buildFilterCondition(filter, today, searchPlan);
  const { rows } = await selectTotals(filter, searchPlan, isMatch).execute(db);
  return rows.map(assertExactRow);
}

/**
 * Selects a JSON array with the `DayTotal`s of a page. The enclosing query must
 * have the table `page`, and its `firstDate` and `lastDate`.
 */
export function selectDayTotals(
  filter: TransactionFilter,
  searchPlan: SearchPlan,
  isMatch: Expression<SqlBool>,
) {
  // A range needs no temporary table, but may span many transactions that do not match.
  const condition = canUseDailyTotals(filter)
    ? sql<SqlBool>`${isMatch} AND date BETWEEN firstDate AND lastDate`
    : sql<SqlBool>`${isMatch} AND date IN (SELECT date FROM page)`;
  const totals = selectTotals(filter, searchPlan, condition, sql`, date`);
  return sql`SELECT json_group_array(${DAY_TOTAL_JSON}) FROM (${totals})`;
}

export function isExactTotal({
  amount,
  pendingIncome,
  stockLoss,
}: ListTotal): boolean {
  return [amount, pendingIncome, stockLoss].every(Number.isSafeInteger);
}
