import initializeSqlite, { type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { getDirectory } from '../files/opfs';

const POOL_DIRECTORY = 'databases';
const FILE_LOCK_POLL_INTERVAL_MS = 25;

// sqlite-wasm warns about each SQL error that it also throws, and about another
// VFS that is not used here.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

async function waitUntilFileUnlocked(file: FileSystemFileHandle) {
  for (;;) {
    try {
      (await file.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      if ((error as Error).name !== 'NoModificationAllowedError') {
        throw error;
      }
      await new Promise(resolve =>
        setTimeout(resolve, FILE_LOCK_POLL_INTERVAL_MS),
      );
    }
  }
}

async function waitUntilDirectoryUnlocked(
  directory: FileSystemDirectoryHandle,
) {
  const entries = await Array.fromAsync(directory.values());
  await Promise.all(
    entries.map((entry): Promise<void> =>
      entry instanceof FileSystemFileHandle
        ? waitUntilFileUnlocked(entry)
        : waitUntilDirectoryUnlocked(entry as FileSystemDirectoryHandle),
    ),
  );
}

/**
 * After a reload the previous worker can still hold the pool's files, and the
 * VFS deletes its directory when it fails to lock one. So wait for them first.
 */
export async function installPool(): Promise<SAHPoolUtil> {
  const [sqlite] = await Promise.all([
    initializeSqlite(),
    getDirectory(POOL_DIRECTORY, { create: true }).then(
      waitUntilDirectoryUnlocked,
    ),
  ]);
  return sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
}
