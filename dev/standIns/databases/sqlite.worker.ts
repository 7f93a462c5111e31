import type { SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../../src/services/device/sql';
import { serveMethods } from '../support/workerRpc';
import { type Connection, openConnection } from './connection';
import { installPool } from './installPool';

// The pool cannot grow during a statement, and one statement can create
// several files: a database, its journals and temporary files.
const RESERVED_FILE_COUNT = 6;

let pool: SAHPoolUtil;

// The VFS has no locks, so two connections to one file would corrupt it.
// Callers that open the same path share a connection.
const openDatabases = new Map<
  string,
  { connection: Connection; referenceCount: number }
>();

function getOpenDatabase(path: string) {
  const database = openDatabases.get(path);
  if (!database) {
    throw new Error(`Database ${path} is not open.`);
  }
  return database;
}

function assertClosed(path: string) {
  if (openDatabases.has(path)) {
    throw new Error(`Database ${path} must be closed first.`);
  }
}

async function reserveFileCapacity() {
  await pool.reserveMinimumCapacity(pool.getFileCount() + RESERVED_FILE_COUNT);
}

const methods = {
  async initialize() {
    pool = await installPool();
  },
  async open(path: string) {
    await reserveFileCapacity();
    const database = openDatabases.get(path) ?? {
      connection: openConnection(pool, path),
      referenceCount: 0,
    };
    database.referenceCount += 1;
    openDatabases.set(path, database);
  },
  async execute(path: string, sql: string, parameters: readonly SqlValue[]) {
    await reserveFileCapacity();
    return getOpenDatabase(path).connection.execute(sql, parameters);
  },
  close(path: string) {
    const database = getOpenDatabase(path);
    database.referenceCount -= 1;
    if (database.referenceCount === 0) {
      openDatabases.delete(path);
      database.connection.close();
    }
  },
  listPaths: () => pool.getFileNames(),
  readFile: async (path: string) => new Uint8Array(await pool.exportFile(path)),
  async importFile(path: string, url: string) {
    await reserveFileCapacity();
    const response = await fetch(url);
    await pool.importDb(path, await response.arrayBuffer());
  },
  assertClosed,
  remove(path: string) {
    assertClosed(path);
    for (const suffix of ['-wal', '-journal', '']) {
      pool.unlink(path + suffix);
    }
  },
};

export type SqliteWorkerMethods = typeof methods;

serveMethods(methods);
