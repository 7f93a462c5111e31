import { sql } from 'kysely';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Database } from '../schema';
import { DERIVED_COLUMNS, DERIVED_TABLES } from './derivedData';

/** A table that holds records, with the columns that nothing else determines. */
export interface SourceTable {
  name: string;
  columns: string[];
  /** The columns that give the rows' stored order. */
  keyColumns: string[];
}

interface ColumnRow {
  tableName: string;
  name: string;
  hasRowid: boolean;
  /** The 1-based position in the primary key, or 0. */
  keyPosition: number;
}

const EXCLUDED_TABLES = [
  ...DERIVED_TABLES.map(({ name }) => name),
  'pendingReplacements',
];

function listKeyColumns(columns: ColumnRow[]): string[] {
  if (columns.some(column => column.hasRowid)) {
    return ['rowid'];
  }
  const keyColumns = columns.filter(column => column.keyPosition > 0);
  return sortBy(keyColumns, 'keyPosition').map(column => column.name);
}

/** Read from the schema, so that backup, restore and deletion cover a new table unchanged. */
export async function listSourceTables(db: Database): Promise<SourceTable[]> {
  // `table_info` omits generated columns, and the type omits the search index.
  const { rows } = await sql<ColumnRow>`
    SELECT tables.name AS tableName, columns.name, NOT tables.wr AS hasRowid,
      columns.pk AS keyPosition
    FROM pragma_table_list tables, pragma_table_info(tables.name, 'main') columns
    WHERE tables.schema = 'main' AND tables.type = 'table'
      AND tables.name NOT GLOB 'sqlite_*'
      AND tables.name NOT IN (${sql.join(EXCLUDED_TABLES)})
      AND tables.name || '.' || columns.name NOT IN (${sql.join(DERIVED_COLUMNS)})
    ORDER BY tables.name, columns.cid`.execute(db);
  return Object.entries(groupBy(rows, 'tableName')).map(([name, columns]) => ({
    name,
    columns: columns.map(column => column.name),
    keyColumns: listKeyColumns(columns),
  }));
}

export function countRows<Name extends string>(
  db: Database,
  tableNames: readonly Name[],
): Promise<Record<Name, number>> {
  const counts = tableNames.map((name: string) =>
    sql<number>`(SELECT count(*) FROM ${sql.table(name)})`.as(name),
  );
  return db.selectNoFrom(counts).executeTakeFirstOrThrow() as Promise<
    Record<Name, number>
  >;
}
