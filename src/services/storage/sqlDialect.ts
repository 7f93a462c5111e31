import { Mutex } from 'async-mutex';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import noop from 'lodash/noop';
import type { SqlConnection, SqlValue } from '../device/sql';

// SQLite has no boolean type, so the column name marks a 0 or 1 as one.
export const BOOLEAN_COLUMN = /^(is|has)[A-Z]/;

function encodeParameter(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

export function decodeBooleans(rows: Record<string, unknown>[]) {
  for (const column of Object.keys(rows[0] ?? {})) {
    if (BOOLEAN_COLUMN.test(column)) {
      for (const row of rows) {
        row[column] = Boolean(row[column]);
      }
    }
  }
}

function wrapConnection(connection: SqlConnection): DatabaseConnection {
  return {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, changedRowCount } = await connection.execute(
        query.sql,
        query.parameters.map(encodeParameter),
      );
      decodeBooleans(rows);
      return { rows: rows as Row[], numAffectedRows: BigInt(changedRowCount) };
    },
    streamQuery() {
      throw new Error('SqlConnection cannot stream rows; use keyset paging.');
    },
  };
}

/** The mutex keeps other queries from joining an open transaction. */
function createDriver(connection: SqlConnection): Driver {
  const wrappedConnection = wrapConnection(connection);
  const mutex = new Mutex();
  return {
    async init() {},
    async acquireConnection() {
      await mutex.acquire();
      return wrappedConnection;
    },
    async releaseConnection() {
      mutex.release();
    },
    async beginTransaction() {
      // Taking the write lock first lets `busy_timeout` wait for another connection.
      await connection.execute('BEGIN IMMEDIATE');
    },
    async commitTransaction() {
      await connection.execute('COMMIT');
    },
    async rollbackTransaction() {
      // After SQLITE_FULL the transaction has ended already, and the error of
      // this statement would hide the original one.
      await connection.execute('ROLLBACK').catch(noop);
    },
    destroy: () => mutex.runExclusive(() => connection.close()),
  };
}

export function createSqlDialect(connection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(connection),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
