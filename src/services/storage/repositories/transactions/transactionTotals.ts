import { type Expression, sql, type SqlBool } from 'kysely';
import type { IsoDate } from '../../../../domain/dates/isoDate';
import type { MinorUnits } from '../../../../domain/money/money';
import type { TransactionFilter } from '../../../../domain/transactions/transactionFilter';
import { aggregateJsonRows } from '../../jsonResults';
import type { Database } from '../../schema';
import { assertExactRow } from '../../sqlHelpers';
import {
  buildFilterCondition,
  buildListedAmount,
} from './transactionConditions';
import { findIndexCondition } from './transactionSearch';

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

const DAY_TOTALS_JSON = sql.raw(
  aggregateJsonRows(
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

/**
 * Sums by business first, in index order, so that only those sums are sorted by currency.
 * `indexedCondition` selects the same rows as `condition`, through the search index.
 */
function selectTotals(
  filter: TransactionFilter,
  condition: Expression<SqlBool>,
  grouping: 'currency' | 'currencyAndDate',
  indexedCondition = condition,
) {
  const [table, count] = canUseDailyTotals(filter)
    ? [sql`dailyTotals`, sql`sum(transactionCount)`]
    : [sql`transactions`, sql`count(*)`];
  const dateColumn = grouping === 'currency' ? sql`` : sql`, date`;
  return sql<ListTotal>`
    SELECT baseCurrency AS currency ${dateColumn}, sum(transactionCount) AS transactionCount,
      sum(amount) AS amount, sum(pendingIncome) AS pendingIncome, sum(stockLoss) AS stockLoss
    FROM (
      SELECT businessId ${dateColumn}, ${count} AS transactionCount,
        sum(${buildListedAmount(filter.figure)}) AS amount, sum(pendingIncome) AS pendingIncome,
        0 AS stockLoss
      FROM ${table} AS transactions WHERE ${indexedCondition} GROUP BY businessId ${dateColumn}
      ${selectStockLossCorrections(filter, condition, dateColumn)}
    ) CROSS JOIN businesses ON businesses.id = businessId
    GROUP BY baseCurrency ${dateColumn}`;
}

export async function listFilterTotals(
  db: Database,
  filter: TransactionFilter,
  today: IsoDate,
): Promise<ListTotal[]> {
  const indexCondition = await findIndexCondition(
    db,
    filter.search ?? '',
    'total',
  );
  const { rows } = await selectTotals(
    filter,
    buildFilterCondition(filter, today, null),
    'currency',
    buildFilterCondition(filter, today, indexCondition),
  ).execute(db);
  return rows.map(assertExactRow);
}

/** Selects a JSON array with the `DayTotal`s of the days that `dateQuery` selects. */
export function selectDayTotals(
  filter: TransactionFilter,
  today: IsoDate,
  dateQuery: Expression<IsoDate>,
) {
  const condition = sql<SqlBool>`${buildFilterCondition(filter, today, null)} AND date IN (${dateQuery})`;
  return sql`SELECT ${DAY_TOTALS_JSON} FROM (${selectTotals(filter, condition, 'currencyAndDate')})`;
}

export function isExactTotal({
  amount,
  pendingIncome,
  stockLoss,
}: ListTotal): boolean {
  return [amount, pendingIncome, stockLoss].every(Number.isSafeInteger);
}
