import { type Expression, sql } from 'kysely';
import compact from 'lodash/compact';
import { type TextPage, visitTextPages } from '../bulk/textPages';
import type { Database, Tables } from '../schema';
import { type Cell, joinCells } from './cells';
import { withLinkTables } from './linkTables';

// Excel needs the mark to read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

export interface CsvTable {
  /** Tables with the same name share one file, and must have the same headers. */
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

function toTextQuery({
  table,
  joins = {},
  condition,
  keyColumns = ['rowid'],
  columns,
}: CsvTable) {
  const cells = Object.values(columns);
  const joinClauses = Object.entries(joins).map(
    ([name, idColumn]) =>
      sql`LEFT JOIN ${sql.table(name)} ON ${sql.id(name, 'id')} = ${sql.ref(idColumn)}`,
  );
  return {
    table,
    condition,
    keyColumns,
    joins: [...joinClauses, ...compact(cells.map(cell => cell.join))],
    line: joinCells(cells, LINE_BREAK),
    separator: '',
  };
}

/** Passes each file's text to `visitPage` in order, the header first. */
export function visitCsvPages(
  db: Database,
  csvTables: CsvTable[],
  visitPage: (fileName: string, page: TextPage) => Promise<void>,
) {
  const startedFileNames = new Set<string>();
  return withLinkTables(db, async () => {
    for (const csvTable of csvTables) {
      const { fileName, columns } = csvTable;
      if (!startedFileNames.has(fileName)) {
        startedFileNames.add(fileName);
        const header = Object.keys(columns).join(',');
        const text = BYTE_ORDER_MARK + header + LINE_BREAK;
        await visitPage(fileName, { text, rowCount: 0 });
      }
      await visitTextPages(db, toTextQuery(csvTable), page =>
        visitPage(fileName, page),
      );
    }
  });
}
