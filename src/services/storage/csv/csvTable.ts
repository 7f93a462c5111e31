import { type Expression, sql } from 'kysely';
import compact from 'lodash/compact';
import { type TextPage, visitTextPages } from '../bulk/textPages';
import type { Database, Tables } from '../schema';
import { type Cell, joinCells } from './cells';

// Excel needs the mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

export interface CsvTable {
  fileName: string;
  table: keyof Tables;
  /** Each joined table, with the column that holds its id. */
  joins?: { [Table in keyof Tables]?: string };
  /** Selects rows of `table`. By default all are exported. */
  condition?: Expression<unknown>;
  /** The row order. By default it is the order of recording. */
  keyColumns?: string[];
  /** The cells by header. */
  columns: Record<string, Cell>;
}

/** Passes the file's text to `visitPage` in order, the header first. Call it inside `withLinkTables`. */
export async function visitCsvPages(
  db: Database,
  { table, joins = {}, condition, keyColumns = ['rowid'], columns }: CsvTable,
  visitPage: (page: TextPage) => Promise<void>,
) {
  const header = Object.keys(columns).join(',');
  await visitPage({ text: BYTE_ORDER_MARK + header + LINE_BREAK, rowCount: 0 });

  const cells = Object.values(columns);
  const joinClauses = Object.entries(joins).map(
    ([name, idColumn]) =>
      sql`LEFT JOIN ${sql.table(name)} ON ${sql.id(name, 'id')} = ${sql.ref(idColumn)}`,
  );
  const query = {
    table,
    condition,
    keyColumns,
    joins: [...joinClauses, ...compact(cells.map(cell => cell.join))],
    line: joinCells(cells, LINE_BREAK),
    separator: '',
  };
  await visitTextPages(db, query, visitPage);
}
