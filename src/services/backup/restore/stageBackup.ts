import {
  type ProgressListener,
  scaleProgress,
} from '../../concurrency/progress';
import type { FilePath } from '../../device/files';
import { writeWithoutTriggers } from '../../storage/bulk/replaceRows';
import { countRows, listSourceTables } from '../../storage/bulk/sourceTables';
import { setPragmas, withDatabase } from '../../storage/databases/connections';
import { applyMigrations } from '../../storage/migrations/applyMigrations';
import { MIGRATIONS } from '../../storage/migrations/migrations';
import type { Database } from '../../storage/schema';
import { type BackupHeader, toRestoredSettings } from '../backupFormat';
import { assertFreeSpace } from '../freeSpace';
import { assertSupportedVersion, checkStagedBooks } from './checkStagedBooks';
import { loadBackup } from './loadBackup';
import { readBackupVersion } from './readBackupVersion';
import { createInvalidRecordsError } from './stageRows';
import {
  type RestoreDevice,
  type StagedRestore,
  withStagingArea,
} from './stagingArea';

// With their indexes, rows take more space in the database than in the file.
const STAGED_BYTES_PER_FILE_BYTE = 1.5;

/** Detects rows that were removed from a file that is still valid JSON. */
async function assertRowCounts(db: Database, header: BackupHeader) {
  const tableNames = (await listSourceTables(db)).map(({ name }) => name);
  const rowCounts = await countRows(db, tableNames);
  const incompleteName = tableNames.find(
    name => rowCounts[name] !== header.rowCounts[name],
  );
  if (incompleteName) {
    throw createInvalidRecordsError(incompleteName);
  }
}

/** Reads and checks the whole backup at `path`. The books are not touched. */
export async function stageBackup(
  device: RestoreDevice,
  path: FilePath,
  onProgress?: ProgressListener,
): Promise<StagedRestore> {
  const { databases, files } = device;
  const schemaVersion = await readBackupVersion(
    files,
    path,
    scaleProgress(onProgress, 0, 0.05),
  );
  assertSupportedVersion(schemaVersion);
  const fileBytes = (await files.getSize(path)) ?? 0;
  await assertFreeSpace(files, fileBytes * STAGED_BYTES_PER_FILE_BYTE);

  return withStagingArea(device, area =>
    withDatabase(databases, area.databaseName, async db => {
      await applyMigrations(db, 0, MIGRATIONS.slice(0, schemaVersion));
      // Tables arrive in any order. An invariant checks the links afterwards.
      await setPragmas(db, ['foreign_keys = OFF']);
      const header = await db
        .transaction()
        .execute(transaction =>
          writeWithoutTriggers(transaction, () =>
            loadBackup(
              { db: transaction, files, area },
              path,
              scaleProgress(onProgress, 0.05, 0.8),
            ),
          ),
        );
      await setPragmas(db, ['foreign_keys = ON']);
      await assertRowCounts(db, header);
      return {
        ...(await checkStagedBooks(
          db,
          files,
          area,
          header.waivedInvariants,
          scaleProgress(onProgress, 0.85, 1),
        )),
        createdAt: header.createdAt,
        settings: toRestoredSettings(header),
      };
    }),
  );
}
