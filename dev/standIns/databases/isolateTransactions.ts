import { Mutex } from 'async-mutex';
import memoize from 'lodash/memoize';
import type { SqlConnection } from '../../../src/services/device/sql';

const getMutex = memoize<(path: string) => Mutex>(() => new Mutex());

/**
 * Callers that open the same `path` share one SQLite connection. This makes
 * each wait for the others' transactions instead of joining them.
 */
export function isolateTransactions(
  path: string,
  connection: SqlConnection,
): SqlConnection {
  const mutex = getMutex(path);
  let isInTransaction = false;

  function releaseLock() {
    if (isInTransaction) {
      isInTransaction = false;
      mutex.release();
    }
  }

  return {
    async execute(sql, parameters) {
      const runStatement = () => connection.execute(sql, parameters);
      if (!isInTransaction && sql.startsWith('BEGIN')) {
        await mutex.acquire();
        isInTransaction = true;
        return runStatement().catch(error => {
          releaseLock();
          throw error;
        });
      }
      if (!isInTransaction) {
        return mutex.runExclusive(runStatement);
      }
      if (sql === 'ROLLBACK') {
        return runStatement().finally(releaseLock);
      }
      const result = await runStatement();
      if (sql === 'COMMIT') {
        releaseLock();
      }
      return result;
    },
    close: () => connection.close().finally(releaseLock),
  };
}
