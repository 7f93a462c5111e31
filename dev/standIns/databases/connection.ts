import type { PreparedStatement, SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlResult, SqlValue } from '../../../src/services/device/sql';

const MAX_CACHED_STATEMENTS = 200;

export type Connection = ReturnType<typeof openConnection>;

function readRows(statement: PreparedStatement): SqlResult['rows'] {
  const rows: SqlResult['rows'] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    // The first step recompiles the statement if the schema has changed.
    columnNames ??= statement.getColumnNames();
    const row: Record<string, SqlValue> = {};
    columnNames.forEach((name, index) => {
      const value = statement.get(index);
      // op-sqlite returns every integer as a double.
      row[name] =
        typeof value === 'bigint' ? Number(value) : (value as SqlValue);
    });
    rows.push(row);
  }
  return rows;
}

export function openConnection(pool: SAHPoolUtil, path: string) {
  const database = new pool.OpfsSAHPoolDb(path);
  // This VFS has no shared memory, so WAL works only with exclusive locking.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  // Insertion order is least recently used first.
  const statementCache = new Map<string, PreparedStatement>();

  function cacheStatement(sql: string, statement: PreparedStatement) {
    statementCache.set(sql, statement);
    const [oldestEntry] = statementCache;
    if (oldestEntry && statementCache.size > MAX_CACHED_STATEMENTS) {
      const [oldestSql, oldestStatement] = oldestEntry;
      statementCache.delete(oldestSql);
      oldestStatement.finalize();
    }
  }

  function execute(sql: string, parameters: readonly SqlValue[]): SqlResult {
    const statement = statementCache.get(sql) ?? database.prepare(sql);
    statementCache.delete(sql);
    try {
      if (parameters.length > 0) {
        statement.bind([...parameters]);
      }
      const rows = readRows(statement);
      cacheStatement(sql, statement.reset().clearBindings());
      return { rows, changedRowCount: database.changes() };
    } catch (error) {
      statement.finalize();
      throw error;
    }
  }

  function close() {
    // SQLite keeps the file open while any statement is not finalized.
    statementCache.forEach(statement => statement.finalize());
    database.close();
  }

  return { execute, close };
}
