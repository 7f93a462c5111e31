import assert from 'node:assert/strict';
import type {
  DatabaseStore,
  SqlConnection,
  SqlResult,
  SqlValue,
} from '../../src/services/device/sql';

/** Cases assert with node:assert, so that both Jest and Playwright run them. */
export interface ContractCase {
  name: string;
  /** Reads rows from a statement that does not start with SELECT. */
  hasNonSelectQueries?: boolean;
  /** `store` is empty. */
  run(store: DatabaseStore): Promise<void>;
}

/** Opens a WAL database whose table `items` holds `values`. */
export async function createDatabase(
  store: DatabaseStore,
  name: string,
  values: SqlValue[],
) {
  const connection = await store.open(name);
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute('CREATE TABLE items (value UNIQUE)');
  for (const value of values) {
    await connection.execute('INSERT INTO items VALUES (?)', [value]);
  }
  return connection;
}

export async function assertRows(
  connection: SqlConnection,
  sql: string,
  expected: SqlResult['rows'],
) {
  const { rows } = await connection.execute(sql);
  // The copies drop the driver's prototypes, which deepEqual would compare.
  assert.deepEqual(
    Array.from(rows, row => ({ ...row })),
    expected,
  );
}
