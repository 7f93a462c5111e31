import { sql } from 'kysely';
import type { Database } from '../schema';
import {
  type Cell,
  formatPlain,
  formatText,
  joinCells,
  toExpression,
  type Value,
} from './cells';

interface LinkSource {
  nameColumn: string;
  /** Further columns that the linking rows read. */
  copiedColumns?: string[];
}

const LINK_SOURCES = {
  businesses: { nameColumn: 'name', copiedColumns: ['baseCurrency'] },
  categories: { nameColumn: 'name' },
  contacts: { nameColumn: 'name' },
  projects: { nameColumn: 'name' },
  items: { nameColumn: 'name' },
  invoices: { nameColumn: 'number' },
} satisfies Record<string, LinkSource>;

const EMPTY_LINK_CELLS = sql.lit(',""');

function getLinkTableName(sourceTable: string): string {
  return `${sourceTable}CsvLinks`;
}

/** Readable in a file that has link columns for `businesses`. */
export const BASE_CURRENCY = `${getLinkTableName('businesses')}.baseCurrency`;

/** The id in `idColumn` and the name of its record, as `header_id` and `header`. */
export function createLinkColumns(
  header: string,
  sourceTable: keyof typeof LINK_SOURCES,
  idColumn: string,
): Record<string, Cell> {
  const links = sql.table(getLinkTableName(sourceTable));
  return {
    [`${header}_id,${header}`]: {
      ...formatPlain(sql`coalesce(${links}.cells, ${EMPTY_LINK_CELLS})`),
      join: sql`LEFT JOIN ${links} ON ${links}.id = ${sql.ref(idColumn)}`,
    },
  };
}

/** Like `createLinkColumns`, but faster for an `id` that is constant or mostly null. */
export function createLookupColumns(
  header: string,
  sourceTable: keyof typeof LINK_SOURCES,
  id: Value,
): Record<string, Cell> {
  const links = sql.table(getLinkTableName(sourceTable));
  return {
    [`${header}_id,${header}`]: formatPlain(sql`iif(
      ${toExpression(id)} ISNULL, ${EMPTY_LINK_CELLS},
      (SELECT cells FROM ${links} WHERE id = ${toExpression(id)}))`),
  };
}

async function createLinkTable(
  transaction: Database,
  sourceTable: string,
  { nameColumn, copiedColumns = [] }: LinkSource,
) {
  const links = sql.table(getLinkTableName(sourceTable));
  const columns = ['id', ...copiedColumns].map(name => sql.id(name));
  const cells = joinCells([formatPlain('id'), formatText(nameColumn)]);
  await sql`CREATE TEMP TABLE ${links} (
    ${sql.join(columns.map(column => sql`${column} TEXT`))}, cells TEXT, PRIMARY KEY (id)
  ) WITHOUT ROWID`.execute(transaction);
  await sql`INSERT INTO ${links}
    SELECT ${sql.join(columns)}, ${cells} FROM ${sql.table(sourceTable)}
  `.execute(transaction);
}

/**
 * Runs `task` with the temporary tables that link columns read. They hold each
 * record's two cells, so that a name is quoted once rather than once a row.
 * If this fails, the rollback of `transaction` drops the tables.
 */
export async function withLinkTables(
  transaction: Database,
  task: () => Promise<void>,
) {
  for (const [sourceTable, source] of Object.entries(LINK_SOURCES)) {
    await createLinkTable(transaction, sourceTable, source);
  }
  await task();
  for (const sourceTable of Object.keys(LINK_SOURCES)) {
    await transaction.schema.dropTable(getLinkTableName(sourceTable)).execute();
  }
}
