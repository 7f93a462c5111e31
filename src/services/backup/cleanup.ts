import { STORED_FILES_DIRECTORY, type FilePath } from '../../domain/storedFile';
import type { DeviceServices } from '../device/deviceServices';
import type { DatabaseStore } from '../device/sql';
import { withDatabase } from '../storage/databases/connections';
import {
  type DatabaseCopy,
  listCopies,
  removeCopies,
  RETAINED_KINDS,
} from '../storage/databases/databaseCopies';
import {
  type FileReference,
  listFileReferences,
} from '../storage/repositories/booksContents';
import type { Database } from '../storage/schema';

/** Not under `cache/`, which the OS may clear in the middle of a restore. */
export const STAGING_DIRECTORY = 'data/staging';

type CleanupDevice = Pick<DeviceServices, 'databases' | 'files'>;

export interface CleanupServices extends CleanupDevice {
  db: Database;
}

/** Only for moments when no picked file, export or restore is in use, such as launch. */
export async function removeTemporaryData({ databases, files }: CleanupDevice) {
  for (const name of await files.list('cache/')) {
    await files.remove(`cache/${name}`);
  }
  await files.remove(STAGING_DIRECTORY);
  await removeCopies(databases, await listCopies(databases, ['temporary']));
}

function excludeReferenced(paths: FilePath[], references: FileReference[]) {
  const referencedPaths = new Set(references.map(({ path }) => path));
  return paths.filter(path => !referencedPaths.has(path));
}

/** Null when the copy cannot be read. */
async function readReferences(databases: DatabaseStore, copy: DatabaseCopy) {
  if (copy.kind === 'unreadable') {
    return null;
  }
  return withDatabase(databases, copy.name, listFileReferences).catch(
    () => null,
  );
}

/** Removes the stored files that neither the books nor any retained copy names. */
export async function removeUnreferencedFiles({
  db,
  databases,
  files,
}: CleanupServices) {
  const fileNames = await files.list(STORED_FILES_DIRECTORY);
  // A save copies its file inside its transaction. Taking the write lock after
  // the listing therefore waits for the save of every listed file.
  let orphanPaths = excludeReferenced(
    fileNames.map((name): FilePath => `${STORED_FILES_DIRECTORY}/${name}`),
    await db.transaction().execute(listFileReferences),
  );
  if (orphanPaths.length === 0) {
    return;
  }

  for (const copy of await listCopies(databases, RETAINED_KINDS)) {
    const references = await readReferences(databases, copy);
    // An unreadable copy may name any file older than itself. Ids ascend with time.
    orphanPaths = references
      ? excludeReferenced(orphanPaths, references)
      : orphanPaths.filter(
          path => path > `${STORED_FILES_DIRECTORY}/${copy.id}`,
        );
  }
  for (const path of orphanPaths) {
    await files.remove(path);
  }
}
