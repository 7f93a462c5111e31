import noop from 'lodash/noop';
import { UserError } from '../../../domain/errors';
import type { DatabaseStore } from '../../device/sql';
import {
  applyMigrations,
  readSchemaVersion,
} from '../migrations/applyMigrations';
import { type Migration, MIGRATIONS } from '../migrations/migrations';
import type { Database } from '../schema';
import {
  BOOKS_DATABASE_NAME,
  connectDatabase,
  setPragmas,
} from './connections';
import { listCopies, RETAINED_KINDS } from './databaseCopies';
import {
  createSnapshot,
  type DatabaseDevice,
  pruneSnapshots,
} from './snapshots';

/** An empty database beside copies of earlier books means that the books were lost. */
async function assertFirstLaunch(databases: DatabaseStore) {
  if ((await listCopies(databases, RETAINED_KINDS)).length > 0) {
    throw new UserError('backup.errors.missingDatabase');
  }
}

async function migrateWithSnapshot(
  device: DatabaseDevice,
  db: Database,
  version: number,
  migrations: readonly Migration[],
) {
  const snapshotName = await createSnapshot(device, db, 'beforeMigration');
  try {
    await applyMigrations(db, version, migrations);
  } catch (error) {
    // Otherwise each retry would add another copy of the unchanged books.
    if ((await readSchemaVersion(db)) === version) {
      await device.databases.remove(snapshotName);
    }
    throw error;
  }
  // The books are migrated, so one snapshot too many must not keep them closed.
  await pruneSnapshots(device.databases, 'beforeMigration', snapshotName).catch(
    noop,
  );
}

/** Opens and migrates the books. A file that cannot be used is left untouched. */
export async function openDatabase(
  device: DatabaseDevice,
  migrations = MIGRATIONS,
): Promise<Database> {
  const db = await connectDatabase(device.databases, BOOKS_DATABASE_NAME);
  try {
    const version = await readSchemaVersion(db);
    if (version > migrations.length) {
      throw new UserError('backup.errors.newerDatabase');
    }
    if (version === 0) {
      await assertFirstLaunch(device.databases);
    }
    await setPragmas(db, ['journal_mode = WAL']);
    if (version === 0) {
      await applyMigrations(db, version, migrations);
    } else if (version < migrations.length) {
      await migrateWithSnapshot(device, db, version, migrations);
    }
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
