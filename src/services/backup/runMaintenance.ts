import { toIsoDate } from '../../domain/dates/isoDate';
import type { Services } from '../services';
import {
  BOOKS_DATABASE_NAME,
  getDatabaseSize,
  withDatabase,
} from '../storage/databases/connections';
import { listCopies } from '../storage/databases/databaseCopies';
import { createSnapshot, pruneSnapshots } from '../storage/databases/snapshots';
import { hasBusiness } from '../storage/repositories/booksContents';
import { removeUnreferencedFiles } from './cleanup';
import { hasFreeSpace } from './freeSpace';

async function isDailySnapshotDue({ db, databases, files, clock }: Services) {
  const today = toIsoDate(clock.now());
  const snapshots = await listCopies(databases, ['daily']);
  return (
    snapshots.every(
      ({ createdAt }) => toIsoDate(new Date(createdAt)) !== today,
    ) &&
    (await hasBusiness(db)) &&
    (await hasFreeSpace(files, await getDatabaseSize(db)))
  );
}

async function takeDailySnapshot(services: Services) {
  // On a connection of its own, the copy delays no query or save.
  const name = await withDatabase(services.databases, BOOKS_DATABASE_NAME, db =>
    createSnapshot(services, db, 'daily'),
  );
  await pruneSnapshots(services.databases, 'daily', name);
}

/** Takes today's snapshot unless it exists, then removes the files that nothing names. */
export function runMaintenance(services: Services): Promise<void> {
  return services.maintenanceMutex.runExclusive(async () => {
    if (await isDailySnapshotDue(services)) {
      await takeDailySnapshot(services);
    }
    await removeUnreferencedFiles(services);
  });
}
