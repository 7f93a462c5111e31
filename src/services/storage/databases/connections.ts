import { Kysely, sql } from 'kysely';
import noop from 'lodash/noop';
import type { DatabaseStore } from '../../device/sql';
import type { Database, Tables } from '../schema';
import { createSqlDialect } from '../sqlDialect';

export const BOOKS_DATABASE_NAME = 'sumleaf.db';

// Defaults differ between SQLite builds, so every one that matters is set.
// None of these writes to the file.
const CONNECTION_PRAGMAS = [
  // The background check and the daily snapshot each hold another connection.
  'busy_timeout = 10000',
  'synchronous = FULL',
  // On Apple systems a plain fsync does not flush the drive's cache.
  'fullfsync = ON',
  'foreign_keys = ON',
  // For new files. Scans and large commits need a quarter of the default's system calls.
  'page_size = 16384',
  // In KiB. The default of 2 MB is smaller than the indexes that an import updates.
  'cache_size = -32000',
  // Android gives SQLite no directory for temporary files.
  'temp_store = MEMORY',
];

export async function setPragmas(db: Database, pragmas: string[]) {
  for (const pragma of pragmas) {
    await sql.raw(`PRAGMA ${pragma}`).execute(db);
  }
}

/** Connects without migrating. */
export async function connectDatabase(
  databases: DatabaseStore,
  name: string,
): Promise<Database> {
  const dialect = createSqlDialect(await databases.open(name));
  const db = new Kysely<Tables>({ dialect });
  try {
    await setPragmas(db, CONNECTION_PRAGMAS);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function withDatabase<Result>(
  databases: DatabaseStore,
  name: string,
  task: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await connectDatabase(databases, name);
  try {
    return await task(db);
  } finally {
    await db.destroy();
  }
}

/** Every query of `task` sees the same state. Other connections can still write. */
export function withReadTransaction<Result>(
  db: Database,
  task: (db: Database) => Promise<Result>,
): Promise<Result> {
  return db.connection().execute(async connection => {
    try {
      await sql`BEGIN DEFERRED`.execute(connection);
      const result = await task(connection);
      await sql`COMMIT`.execute(connection);
      return result;
    } catch (error) {
      // Some errors end the transaction, and then this statement fails too.
      await sql`ROLLBACK`.execute(connection).catch(noop);
      throw error;
    }
  });
}

/** `connection` must be held, and outside a transaction, where the pragma has no effect. */
export async function withoutForeignKeys(
  connection: Database,
  task: () => Promise<void>,
) {
  await setPragmas(connection, ['foreign_keys = OFF']);
  try {
    await task();
  } finally {
    await setPragmas(connection, ['foreign_keys = ON']);
  }
}

/** Writes a consistent, compact copy of `db` as the new database `name`. */
export async function copyDatabase(
  db: Database,
  databases: DatabaseStore,
  name: string,
) {
  await sql`VACUUM INTO ${databases.getPath(name)}`.execute(db);
}

export async function getDatabaseSize(db: Database): Promise<number> {
  const { rows } = await sql<{ sizeBytes: number }>`
    SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size
  `.execute(db);
  return rows[0]?.sizeBytes ?? 0;
}
