import noop from 'lodash/noop';
import { createId } from '../../../domain/ids';
import type { ProgressListener } from '../../concurrency/progress';
import type { Services } from '../../services';
import { replaceRowsFrom } from '../../storage/bulk/replaceRows';
import {
  getDatabaseSize,
  withoutForeignKeys,
} from '../../storage/databases/connections';
import {
  createSnapshot,
  pruneSnapshots,
} from '../../storage/databases/snapshots';
import { hasBusiness } from '../../storage/repositories/booksContents';
import { listPendingReplacements } from '../../storage/repositories/pendingReplacements';
import { finishReplacements } from '../finishReplacements';
import { assertFreeSpace } from '../freeSpace';
import {
  discardStagingArea,
  moveStagedFiles,
  type StagedRestore,
} from './stagingArea';

interface RestoreOutcome {
  /** False when the records are restored but the settings wait for the next launch. */
  isFinished: boolean;
}

async function replaceBooks(
  services: Services,
  staged: StagedRestore,
  onProgress?: ProgressListener,
) {
  const { db, databases, files } = services;
  const booksBytes = await getDatabaseSize(db);
  const logBytes = Math.max(booksBytes, staged.databaseBytes);
  // The snapshot, the write-ahead log and the growth of the books file.
  await assertFreeSpace(files, booksBytes + logBytes + (logBytes - booksBytes));

  const snapshotName = (await hasBusiness(db))
    ? await createSnapshot(services, db, 'beforeRestore')
    : null;
  const id = createId();
  try {
    await moveStagedFiles(files, staged);
    const sourcePath = databases.getPath(staged.area.databaseName);
    const replaceRows = () =>
      replaceRowsFrom(
        db,
        sourcePath,
        {
          id,
          kind: 'restore',
          settings: staged.settings,
        },
        onProgress,
      );
    if (staged.violatedInvariants.includes('linksResolve')) {
      await withoutForeignKeys(db, replaceRows);
    } else {
      await replaceRows();
    }
  } catch (error) {
    // A COMMIT can take effect and still report an error.
    const replacements = await listPendingReplacements(db);
    if (!replacements.some(replacement => replacement.id === id)) {
      if (snapshotName) {
        await databases.remove(snapshotName);
      }
      throw error;
    }
  }
  if (snapshotName) {
    // A failure leaves one snapshot too many, which the next restore prunes.
    await pruneSnapshots(databases, 'beforeRestore', snapshotName).catch(noop);
  }
}

/** Replaces the open books in one transaction. If it throws, they are unchanged. */
export function commitRestore(
  services: Services,
  staged: StagedRestore,
  onProgress?: ProgressListener,
): Promise<RestoreOutcome> {
  return services.maintenanceMutex.runExclusive(async () => {
    try {
      // Holding the connection keeps a save from falling between snapshot and commit.
      await services.db
        .connection()
        .execute(db => replaceBooks({ ...services, db }, staged, onProgress));
    } finally {
      await discardStagingArea(services, staged.area);
    }
    return { isFinished: await finishReplacements(services) };
  });
}
