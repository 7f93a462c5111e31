import { type Expression, type RawBuilder, sql } from 'kysely';
import type { SqlValue } from '../../device/sql';
import type { Database } from '../schema';

const PAGE_ROW_COUNT = 4000;

interface TextPageQuery {
  table: string;
  /** LEFT JOIN clauses that match at most one row each. */
  joins?: Expression<unknown>[];
  /** Selects rows by the columns of `table` alone. */
  condition?: Expression<unknown>;
  /** Indexed columns of `table` that together are unique. They order the rows. */
  keyColumns: string[];
  /** The text of one row. It must bind no parameters. */
  line: RawBuilder<unknown>;
  separator: string;
}

export interface TextPage {
  /** The page's lines, with the separator between them. */
  text: string;
  rowCount: number;
}

/**
 * Reads a whole table as text, one page at a time. SQLite builds the text,
 * because passing each cell to JavaScript costs more than formatting it.
 */
export async function visitTextPages(
  db: Database,
  {
    table,
    joins = [],
    condition = sql`1`,
    keyColumns,
    line,
    separator,
  }: TextPageQuery,
  visitPage: (page: TextPage) => Promise<void>,
) {
  const key = sql.join(keyColumns.map(column => sql.id(table, column)));
  const joinedTables = sql.join([sql.table(table), ...joins], sql` `);
  // The expression is large, so it is compiled once for all pages.
  const compiledLine = sql.raw(line.compile(db).sql);
  let isAfterCursor = sql`1`;
  for (;;) {
    const remainingRows = sql`WHERE ${condition} AND ${isAfterCursor} ORDER BY ${key}`;
    const pageResult = await sql<TextPage>`
      SELECT group_concat(line, ${separator}) AS text, count(*) AS rowCount FROM (
        SELECT ${compiledLine} AS line FROM ${joinedTables}
        ${remainingRows} LIMIT ${sql.lit(PAGE_ROW_COUNT)}
      )`.execute(db);
    const [page] = pageResult.rows;
    if (page && page.rowCount > 0) {
      await visitPage(page);
    }

    const cursorResult = await sql<Record<string, SqlValue>>`
      SELECT ${key} FROM ${sql.table(table)}
      ${remainingRows} LIMIT 1 OFFSET ${sql.lit(PAGE_ROW_COUNT - 1)}`.execute(
      db,
    );
    const [cursor] = cursorResult.rows;
    if (!cursor) {
      return;
    }
    isAfterCursor = sql`(${key}) > (${sql.join(Object.values(cursor))})`;
  }
}
