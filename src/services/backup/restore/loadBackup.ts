import { UserError } from '../../../domain/errors';
import type { ProgressListener } from '../../concurrency/progress';
import type { FilePath, FileStore } from '../../device/files';
import {
  listSourceTables,
  type SourceTable,
} from '../../storage/bulk/sourceTables';
import type { Database } from '../../storage/schema';
import { type BackupHeader, backupHeaderSchema } from '../backupFormat';
import { type BackupValue, readJsonValues } from './readJsonValues';
import { stageRows } from './stageRows';
import type { StagingArea } from './stagingArea';

const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/]/;
const BASE64_PADDING = /={1,2}$/;

// The phones' decoders skip invalid characters, which would alter the file silently.
function isBase64(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    value.length % 4 === 0 &&
    !NON_BASE64_CHARACTER.test(value.replace(BASE64_PADDING, ''))
  );
}

async function stageFileChunk(
  files: FileStore,
  { directory, filePathsById }: StagingArea,
  { owner: fileId, value: chunk }: BackupValue,
) {
  if (!isBase64(chunk)) {
    throw new UserError('backup.errors.damagedBackup');
  }
  const existingPath = filePathsById.get(fileId);
  if (existingPath) {
    await files.append(existingPath, chunk, 'base64');
    return;
  }
  // Named by a counter, because `fileId` comes from the backup.
  const path: FilePath = `${directory}/${filePathsById.size}`;
  filePathsById.set(fileId, path);
  await files.write(path, chunk, 'base64');
}

async function stageTableRows(
  db: Database,
  tables: SourceTable[],
  rows: BackupValue[],
) {
  for (const tableName of new Set(rows.map(({ owner }) => owner))) {
    const table = tables.find(({ name }) => name === tableName);
    if (!table) {
      throw new UserError('backup.errors.damagedBackup');
    }
    const tableRows = rows.filter(({ owner }) => owner === tableName);
    await stageRows(
      db,
      table,
      tableRows.map(({ value }) => value),
    );
  }
}

interface LoadTarget {
  /** The staging database, at the backup's schema version. */
  db: Database;
  files: FileStore;
  area: StagingArea;
}

/** Streams the backup's rows into `db` and its files into `area`. Returns its header. */
export async function loadBackup(
  { db, files, area }: LoadTarget,
  path: FilePath,
  onProgress?: ProgressListener,
): Promise<BackupHeader> {
  const tables = await listSourceTables(db);
  const headerMembers: Record<string, unknown> = {};

  async function stageValues(values: BackupValue[]) {
    const rows: BackupValue[] = [];
    for (const backupValue of values) {
      if (backupValue.section === 'tables') {
        rows.push(backupValue);
      } else if (backupValue.section === 'files') {
        await stageFileChunk(files, area, backupValue);
      } else {
        headerMembers[backupValue.section] = backupValue.value;
      }
    }
    await stageTableRows(db, tables, rows);
    return 'continue' as const;
  }

  await readJsonValues(files, path, stageValues, onProgress);
  const header = backupHeaderSchema.safeParse(headerMembers);
  if (!header.success) {
    throw new UserError('backup.errors.damagedBackup');
  }
  return header.data;
}
