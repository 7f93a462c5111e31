import { type Expression, sql, type SqlBool, type Insertable } from 'kysely';
import { UserError } from '../../domain/errors';
import { assertExact } from '../../domain/money/money';
import { splitSearchTerms } from '../../domain/text';
import type { Tables, Database } from './schema';

/** For `executeTakeFirstOrThrow`: the record was deleted while a screen showed it. */
export function createNotFoundError() {
  return new UserError('common.errors.notFound');
}

/** The integer sum of a column, zero for no rows. Check the row with `assertExactRow`. */
export function sumColumn(column: string) {
  return sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;
}

/** Selects the sum of each column under the column's own name. */
export function sumColumns<const Column extends string>(
  columns: readonly Column[],
) {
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
    : conditions.reduce((left, right) => sql`${left} AND ${right}`);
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

/** A subquery for `IN` that binds one parameter, however many `values` there are. */
export function selectJsonList<Value extends string | number>(values: Value[]) {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

type RecordTable = {
  [Table in keyof Tables]: Tables[Table] extends { id: string } ? Table : never;
}[keyof Tables];

/** Inserts `row`, or updates the row that has its `id`. */
export async function upsertRow<Table extends RecordTable>(
  db: Database,
  table: Table,
  row: Insertable<Tables[Table]> & { id: string },
) {
  // Kysely cannot check the update against a generic table.
  const changes = omitKeyColumns(row) as never;
  await db
    .insertInto(table)
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(changes))
    .execute();
}
