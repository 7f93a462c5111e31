import { type Expression, sql, type SqlBool } from 'kysely';
import { UserError } from '../../domain/errors';
import { assertExact } from '../../domain/money/money';
import { splitSearchTerms } from '../../domain/text';

/** For `executeTakeFirstOrThrow`: the record was deleted while a screen showed it. */
export function createNotFoundError() {
  return new UserError('common.errors.notFound');
}

/** The integer sum of a column, zero for no rows. Check the row with `assertExactRow`. */
export function sumColumn(column: string) {
  return sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;
}

/** Selects the sum of each column under the column's own name. */
export function sumColumns<Column extends string>(columns: readonly Column[]) {
  return columns.map(column => sumColumn(column).as(column));
}

/** Integers arrive as doubles, so a sum above 2^53 must become an error. */
export function assertExactRow<Row extends object>(row: Row): Row {
  for (const value of Object.values(row)) {
    if (typeof value === 'number') {
      assertExact(value);
    }
  }
  return row;
}

/** `term` must be folded, like the `searchText` column. */
export function containsTerm(column: string, term: string) {
  return sql<SqlBool>`instr(${sql.ref(column)}, ${term}) > 0`;
}

export function joinWithAnd(conditions: Expression<SqlBool>[]) {
  return conditions.length === 0
    ? sql<SqlBool>`1`
    : sql<SqlBool>`${sql.join(conditions, sql` AND `)}`;
}

/** True when each word of `search` occurs in at least one of `columns`. */
export function containsEveryTerm(columns: string[], search: string) {
  return joinWithAnd(
    splitSearchTerms(search).map(term => {
      const matches = columns.map(column => containsTerm(column, term));
      return sql<SqlBool>`(${sql.join(matches, sql` OR `)})`;
    }),
  );
}

/**
 * The values for an update. Assigning a key column, even its own value,
 * makes SQLite check every row that references it.
 */
export function omitKeyColumns<Row extends object>(
  row: Row & { id: string; businessId?: string },
) {
  const { id, businessId, ...values } = row;
  return values;
}
