import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { IsoDate } from '../../../domain/dates/isoDate';
import { getOverdueCutoff } from '../../../domain/dates/overdue';
import { type FigureName, isOutgoingFigure } from '../../../domain/figures';
import type { IncomeStatus } from '../../../domain/transactions/transaction';
import type { TransactionFilter } from '../../../domain/transactions/transactionFilter';
import type { Tables } from '../schema';
import { buildSearchConditions } from './transactionSearch';

const build = expressionBuilder<Tables, 'transactions'>();

const EQUALITY_CRITERIA = [
  'type',
  'categoryId',
  'contactId',
  'projectId',
  'isDeductible',
] as const;

// A literal, because SQLite matches a partial index when it prepares the statement.
export const IS_PENDING = sql<SqlBool>`transactions.status = 'pending'`;

function buildStatusCondition(status: IncomeStatus, today: IsoDate) {
  switch (status) {
    case 'received':
      return build('transactions.status', '=', 'received');
    case 'pending':
      return IS_PENDING;
    case 'overdue':
      return build.and([
        IS_PENDING,
        build('transactions.dueDate', '<=', getOverdueCutoff(today)),
      ]);
  }
}

export function buildFilterCondition(
  filter: TransactionFilter,
  today: IsoDate,
  indexCondition: Expression<SqlBool> | null,
): Expression<SqlBool> {
  // The unary plus stops the planner from preferring an index on `businessId`.
  const conditions: Expression<SqlBool>[] = indexCondition
    ? [
        indexCondition,
        build(sql`+transactions.businessId`, 'in', filter.businessIds),
      ]
    : [build('transactions.businessId', 'in', filter.businessIds)];

  for (const name of EQUALITY_CRITERIA) {
    const value = filter[name];
    if (value !== undefined) {
      const operator = value === null ? 'is' : '=';
      conditions.push(build(`transactions.${name}`, operator, value));
    }
  }
  if (filter.isDeductible !== undefined) {
    conditions.push(build('transactions.type', '=', 'expense'));
  }
  if (filter.range) {
    const { from, to } = filter.range;
    conditions.push(build.between('transactions.date', from, to));
  }
  if (filter.status) {
    conditions.push(buildStatusCondition(filter.status, today));
  }
  if (filter.figure) {
    conditions.push(build(`transactions.${filter.figure}`, '<>', 0));
  }
  conditions.push(...buildSearchConditions(filter.search ?? ''));
  return build.and(conditions);
}

/** What a row adds to its list, in the base currency. Money out is negative. */
export function buildListedAmount(figure: FigureName | undefined) {
  const column = sql.ref<number>(figure ?? 'netAmount');
  return figure && isOutgoingFigure(figure) ? sql<number>`-${column}` : column;
}
