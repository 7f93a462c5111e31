import { type Expression, sql, type SqlBool } from 'kysely';
import type { IsoDate } from '../../../domain/dates/isoDate';
import type { MinorUnits } from '../../../domain/money/money';
import type { TransactionFilter } from '../../../domain/transactions/transactionFilter';
import type { Database } from '../schema';
import { assertExactRow, sumColumn } from '../sqlHelpers';
import {
  buildFilterCondition,
  buildListedAmount,
} from './transactionConditions';
import { findIndexCondition } from './transactionSearch';

/** The matching rows of one base currency. */
export interface ListTotal {
  currency: string;
  transactionCount: number;
  /** The sum of the rows' listed amounts. */
  amount: MinorUnits;
  pendingIncome: MinorUnits;
}

export type DayTotal = ListTotal & { date: IsoDate };

function canUseDailyTotals(filter: TransactionFilter): boolean {
  const { businessIds, type, range, search, ...rowCriteria } = filter;
  return (
    !search && Object.values(rowCriteria).every(value => value === undefined)
  );
}

function selectMatches(
  db: Database,
  filter: TransactionFilter,
  today: IsoDate,
  indexCondition: Expression<SqlBool> | null,
) {
  const columns = ['businessId', 'date', 'pendingIncome'] as const;
  const amount = buildListedAmount(filter.figure).as('amount');
  if (!canUseDailyTotals(filter)) {
    return db
      .selectFrom('transactions')
      .select([...columns, amount, sql<number>`1`.as('transactionCount')])
      .where(buildFilterCondition(filter, today, indexCondition))
      .as('matches');
  }

  let query = db
    .selectFrom('dailyTotals')
    .select([...columns, amount, 'transactionCount'])
    .where('businessId', 'in', filter.businessIds);
  if (filter.type) {
    query = query.where('type', '=', filter.type);
  }
  if (filter.range) {
    const { from, to } = filter.range;
    query = query.where(build => build.between('date', from, to));
  }
  return query.as('matches');
}

function selectTotals(db: Database, matches: ReturnType<typeof selectMatches>) {
  return db
    .selectFrom(matches)
    .crossJoin('businesses')
    .whereRef('businesses.id', '=', 'matches.businessId')
    .select([
      'businesses.baseCurrency as currency',
      sumColumn('transactionCount').as('transactionCount'),
      sumColumn('amount').as('amount'),
      sumColumn('pendingIncome').as('pendingIncome'),
    ])
    .groupBy('businesses.baseCurrency');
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
  const matches = selectMatches(db, filter, today, indexCondition);
  const totals = await selectTotals(db, matches).execute();
  return totals.map(assertExactRow);
}

/** Whole-day totals, which include rows on pages that are not loaded yet. */
export async function listDayTotals(
  db: Database,
  filter: TransactionFilter,
  today: IsoDate,
  dates: IsoDate[],
): Promise<DayTotal[]> {
  const totals = await selectTotals(db, selectMatches(db, filter, today, null))
    .select('date')
    .where('date', 'in', dates)
    .groupBy('date')
    .execute();
  // A day too large to total still lists its rows, so that they can be corrected.
  return totals.filter(
    ({ amount, pendingIncome }) =>
      Number.isSafeInteger(amount) && Number.isSafeInteger(pendingIncome),
  );
}
