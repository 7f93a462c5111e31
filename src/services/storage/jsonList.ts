import { sql } from 'kysely';

/** A subquery for `IN` that binds one parameter, however many `values` there are. */
export function selectJsonList<Value extends string | number>(values: Value[]) {
  return sql<Value>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
