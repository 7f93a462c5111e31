import { type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../schema';
import { BOOLEAN_COLUMN } from '../sqlDialect';
import type { SourceTable } from './sourceTables';

export type JsonRow = Record<string, string | number | boolean | null>;

/** `"column": value`, or null when the value is null. */
function formatJsonMember(column: string) {
  const value = sql.id(column);
  const json = BOOLEAN_COLUMN.test(column)
    ? sql`iif(${value}, 'true', 'false')`
    : sql`json_quote(${value})`;
  return sql`CASE WHEN ${value} NOT NULL THEN ${sql.lit(`"${column}": `)} || ${json} END`;
}

/** The expression for one row as a JSON object that omits its null columns. */
export function formatJsonRow(columns: string[]) {
  return sql`'{' || concat_ws(', ', ${sql.join(columns.map(formatJsonMember))}) || '}'`;
}

/** One statement inserts all of `rows`. An omitted column is null. */
export async function insertJsonRows(
  db: Database,
  { name, columns }: Pick<SourceTable, 'name' | 'columns'>,
  rows: JsonRow[],
) {
  const [firstRow = {}] = rows;
  // Most columns are equal in every row of a batch, so SQLite reads them once.
  const varyingColumns = columns.filter(column =>
    rows.some(row => row[column] !== firstRow[column]),
  );
  const tuples = rows.map(row => varyingColumns.map(column => row[column]));
  const values = columns.map(column =>
    varyingColumns.includes(column)
      ? sql`tuple ->> ${sql.lit(varyingColumns.indexOf(column))}`
      : sql`${JSON.stringify(firstRow[column] ?? null)} ->> '$'`,
  );
  // Materializing parses each tuple once, instead of once for each column.
  await sql`
    WITH tuples AS MATERIALIZED (
      SELECT jsonb(value) AS tuple FROM json_each(${JSON.stringify(tuples)})
    )
    INSERT INTO ${sql.table(name)} (${sql.join(columns.map(column => sql.id(column)))})
    SELECT ${sql.join(values)} FROM tuples`.execute(db);
}

/** Every row must have the same columns. There is no limit on their number. */
export async function insertRows<Name extends keyof Tables>(
  db: Database,
  name: Name,
  rows: Insertable<Tables[Name]>[],
) {
  const [firstRow] = rows;
  if (firstRow) {
    await insertJsonRows(
      db,
      { name, columns: Object.keys(firstRow) },
      rows as JsonRow[],
    );
  }
}
