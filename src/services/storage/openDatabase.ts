import { Kysely, sql } from 'kysely';
import { UserError } from '../../domain/errors';
import type { DatabaseStore } from '../device/sql';
import {
  migrateDatabase,
  readSchemaVersion,
} from './migrations/migrateDatabase';
import { MIGRATIONS } from './migrations/migrations';
import type { Database, Tables } from './schema';
import { createSqlDialect } from './sqlDialect';

export const BOOKS_DATABASE_NAME = 'sumleaf.db';

// Defaults differ between SQLite builds, so every one that matters is set.
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On Apple systems a plain fsync does not flush the drive's cache.
  'fullfsync = ON',
  'foreign_keys = ON',
  // Android gives SQLite no directory for temporary files.
  'temp_store = MEMORY',
];

/** Opens and migrates the database. A file that cannot be used is left untouched. */
export async function openDatabase(
  databases: DatabaseStore,
  name = BOOKS_DATABASE_NAME,
): Promise<Database> {
  const dialect = createSqlDialect(await databases.open(name));
  const db = new Kysely<Tables>({ dialect });
  try {
    // The background check holds a second connection.
    await sql`PRAGMA busy_timeout = 10000`.execute(db);
    const version = await readSchemaVersion(db);
    if (version > MIGRATIONS.length) {
      throw new UserError('backup.errors.newerDatabase');
    }
    for (const pragma of PRAGMAS) {
      await sql.raw(`PRAGMA ${pragma}`).execute(db);
    }
    await migrateDatabase(db, version);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
