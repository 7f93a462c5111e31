import { type RawBuilder, sql } from 'kysely';

export type SqlExpression = RawBuilder<unknown>;

/** One cell's part of the SQL `format` call that builds a line. A null value prints nothing. */
export interface Cell {
  pattern: string;
  values: SqlExpression[];
  /** The LEFT JOIN clause that `values` need. */
  join?: SqlExpression;
}

/** A column reference, such as `contacts.name`, or an expression without parameters. */
export type Value = string | SqlExpression;

// A spreadsheet runs a cell that starts with one of these characters as a formula.
const FORMULA_GLOB = sql.lit('[-=+@\t\r]*');

export function toExpression(value: Value) {
  return typeof value === 'string' ? sql.ref(value) : value;
}

/** The expression for the text of `cells`, separated by commas and followed by `suffix`. */
export function joinCells(cells: Cell[], suffix = '') {
  const pattern = cells.map(cell => cell.pattern).join(',') + suffix;
  return sql`format(${sql.lit(pattern)}, ${sql.join(cells.flatMap(cell => cell.values))})`;
}

/** For ids, dates, numbers and fixed words, which need no quoting. */
export function formatPlain(value: Value): Cell {
  return { pattern: '%s', values: [toExpression(value)] };
}

/** For the owner's text. `%w` doubles each quotation mark. */
export function formatText(value: Value): Cell {
  const text = toExpression(value);
  // Every formula character sorts before "A", so most text skips the GLOB.
  const guardedText = sql`CASE
    WHEN ${text} >= 'A' THEN ${text}
    WHEN ${text} ISNULL THEN ''
    WHEN ${text} GLOB ${FORMULA_GLOB} THEN '''' || ${text}
    ELSE ${text} END`;
  return { pattern: '"%w"', values: [guardedText] };
}

export function formatBoolean(value: Value): Cell {
  return formatPlain(sql`iif(${toExpression(value)}, 'true', 'false')`);
}
