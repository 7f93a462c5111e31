import { UserError } from '../../../domain/errors';
import {
  type ProgressListener,
  scaleProgress,
} from '../../concurrency/progress';
import {
  copyDatabase,
  getDatabaseSize,
  withDatabase,
} from '../../storage/databases/connections';
import type { Snapshot } from '../../storage/databases/snapshots';
import { RECORD_INVARIANT_NAMES } from '../../storage/invariants';
import { assertFreeSpace } from '../freeSpace';
import { checkStagedBooks } from './checkStagedBooks';
import {
  type RestoreDevice,
  type StagedRestore,
  withStagingArea,
} from './stagingArea';

/** Copies and checks a snapshot. It holds no settings, so the current ones stay. */
export async function stageSnapshot(
  device: RestoreDevice,
  snapshot: Snapshot,
  onProgress?: ProgressListener,
): Promise<StagedRestore> {
  const { databases, files } = device;
  // Opening a snapshot that has just been pruned would create it again, empty.
  if (!(await databases.list()).includes(snapshot.name)) {
    throw new UserError('common.errors.notFound');
  }
  return withStagingArea(device, async area => {
    await withDatabase(databases, snapshot.name, async db => {
      await assertFreeSpace(files, await getDatabaseSize(db));
      await copyDatabase(db, databases, area.databaseName);
    });
    // Nobody can edit a snapshot, so its records are as consistent as the books were.
    const checkedBooks = await withDatabase(databases, area.databaseName, db =>
      checkStagedBooks(
        db,
        files,
        area,
        RECORD_INVARIANT_NAMES,
        scaleProgress(onProgress, 0.3, 1),
      ),
    );
    return { ...checkedBooks, createdAt: snapshot.createdAt, settings: {} };
  });
}
