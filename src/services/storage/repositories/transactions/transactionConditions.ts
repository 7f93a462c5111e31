import { type Expression, sql, type SqlBool } from 'kysely';
import type { DateRange, IsoDate } from '../../../../domain/dates/isoDate';
import { getOverdueCutoff } from '../../../../domain/dates/overdue';
import { type FigureName, isOutgoingFigure } from '../../../../domain/figures';
import type { IncomeStatus } from '../../../../domain/transactions/transaction';
import type { TransactionFilter } from '../../../../domain/transactions/transactionFilter';
import { joinWithAnd } from '../../sqlHelpers';
import type { SearchPlan } from './transactionSearch';

const EQUALITY_CRITERIA = [
  'type',
  'categoryId',
  'contactId',
  'projectId',
  'isDeductible',
] as const;

// A literal, because SQLite matches a partial index when it prepares the statement.
export const IS_PENDING = sql<SqlBool>`transactions.status = 'pending'`;

const NET_AMOUNT = sql<number>`netAmount`;

function buildStatusCondition(
  status: IncomeStatus,
  today: IsoDate,
): Expression<SqlBool> {
  switch (status) {
    case 'received':
      return sql`status = 'received'`;
    case 'pending':
      return IS_PENDING;
    case 'overdue':
      return sql`${IS_PENDING} AND dueDate <= ${getOverdueCutoff(today)}`;
  }
}

export function buildRangeCondition({ from, to }: DateRange) {
  return sql<SqlBool>`date BETWEEN ${from} AND ${to}`;
}

/** For a query whose only table is named `transactions`. */
export function buildFilterCondition(
  filter: TransactionFilter,
  today: IsoDate,
  searchPlan: SearchPlan,
): Expression<SqlBool> {
  const conditions: Expression<SqlBool>[] = [
    sql`businessId IN (${sql.join(filter.businessIds)})`,
  ];

  for (const name of EQUALITY_CRITERIA) {
    const value = filter[name];
    if (value === null) {
      conditions.push(sql`${sql.id(name)} ISNULL`);
    } else if (value !== undefined) {
      conditions.push(sql`${sql.id(name)} = ${value}`);
    }
  }
  if (filter.isDeductible !== undefined) {
    conditions.push(sql`type = 'expense'`);
  }
  if (filter.range) {
    conditions.push(buildRangeCondition(filter.range));
  }
  if (filter.status) {
    conditions.push(buildStatusCondition(filter.status, today));
  }
  if (filter.figure) {
    conditions.push(sql`${sql.id(filter.figure)} <> 0`);
  }
  conditions.push(...searchPlan.conditions);
  return joinWithAnd(conditions);
}

/** What a row adds to its list, in the base currency. Money out is negative. */
export function buildListedAmount(figure: FigureName | undefined) {
  if (!figure) {
    return NET_AMOUNT;
  }
  const column = sql.id<number>(figure);
  return isOutgoingFigure(figure) ? sql<number>`-${column}` : column;
}
