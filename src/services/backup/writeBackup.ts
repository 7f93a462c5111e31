import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import type { IsoDateTime } from '../../domain/dates/isoDate';
import {
  type ProgressListener,
  createProgressCounter,
} from '../concurrency/progress';
import type { FilePath, FileStore } from '../device/files';
import type { Services } from '../services';
import { formatJsonRow } from '../storage/bulk/jsonRows';
import {
  countRows,
  listSourceTables,
  type SourceTable,
} from '../storage/bulk/sourceTables';
import { visitTextPages } from '../storage/bulk/textPages';
import {
  getDatabaseSize,
  withReadTransaction,
} from '../storage/databases/connections';
import { readSchemaVersion } from '../storage/migrations/applyMigrations';
import {
  type FileReference,
  listFileReferences,
} from '../storage/repositories/booksContents';
import type { Database } from '../storage/schema';
import {
  BACKUP_APP_NAME,
  type BackupHeader,
  toBackupSettings,
} from './backupFormat';
import { listByteRanges } from './byteRanges';
import { assertFreeSpace } from './freeSpace';
import { createJsonWriter, type JsonWriter } from './jsonWriter';

const BASE64_EXPANSION = 4 / 3;
// Weighs rows against file content in the progress bar.
const TYPICAL_ROW_BYTES = 600;

interface BackupResult {
  createdAt: IsoDateTime;
  /** Attachments and logos that have a record but no content. */
  missingFileNames: string[];
}

interface BackupOutput {
  writer: JsonWriter;
  addProgress: (byteCount: number) => void;
}

async function writeTables(
  db: Database,
  tables: SourceTable[],
  { writer, addProgress }: BackupOutput,
) {
  writer.openObject('tables');
  for (const { name, columns, keyColumns } of tables) {
    writer.openArray(name);
    // A restore chooses each stored file's path itself.
    const line = formatJsonRow(
      name === 'storedFiles' ? without(columns, 'path') : columns,
    );
    const query = {
      table: name,
      keyColumns,
      line,
      separator: writer.getSeparator(),
    };
    await visitTextPages(db, query, async ({ text, rowCount }) => {
      await writer.writeElements(text);
      addProgress(rowCount * TYPICAL_ROW_BYTES);
    });
    writer.closeContainer();
  }
  writer.closeContainer();
}

/** Returns the names of the files that are missing. */
async function writeFiles(
  files: FileStore,
  references: FileReference[],
  { writer, addProgress }: BackupOutput,
) {
  const missingFileNames: string[] = [];
  writer.openObject('files');
  for (const { id, path, name } of references) {
    const sizeBytes = await files.getSize(path);
    if (sizeBytes === null) {
      missingFileNames.push(name);
      continue;
    }
    writer.openArray(id);
    // One empty chunk tells an empty file from a missing one.
    if (sizeBytes === 0) {
      await writer.writeElements('""');
    }
    for (const range of listByteRanges(sizeBytes)) {
      await writer.writeElements(`"${await files.readBase64(path, range)}"`);
      addProgress(range.length);
    }
    writer.closeContainer();
  }
  writer.closeContainer();
  return missingFileNames;
}

/** Streams one consistent state of the books to the file at `path`. */
export function writeBackup(
  services: Pick<Services, 'db' | 'files' | 'clock' | 'settings'>,
  path: FilePath,
  onProgress?: ProgressListener,
  waivedInvariants: BackupHeader['waivedInvariants'] = [],
): Promise<BackupResult> {
  const { files, clock, settings } = services;
  return withReadTransaction(services.db, async db => {
    const tables = await listSourceTables(db);
    const references = await listFileReferences(db);
    const fileBytes = sumBy(references, 'sizeBytes');
    await assertFreeSpace(
      files,
      (await getDatabaseSize(db)) + fileBytes * BASE64_EXPANSION,
    );

    const header: BackupHeader = {
      app: BACKUP_APP_NAME,
      schemaVersion: await readSchemaVersion(db),
      createdAt: clock.now().toISOString(),
      settings: toBackupSettings(settings.getSettings()),
      rowCounts: await countRows(
        db,
        tables.map(({ name }) => name),
      ),
      waivedInvariants,
    };
    const rowBytes = sum(Object.values(header.rowCounts)) * TYPICAL_ROW_BYTES;
    const addProgress = createProgressCounter(rowBytes + fileBytes, onProgress);
    const writer = await createJsonWriter(files, path);

    writer.addMembers(header);
    await writeTables(db, tables, { writer, addProgress });
    const missingFileNames = await writeFiles(files, references, {
      writer,
      addProgress,
    });
    await writer.finishDocument();
    return { createdAt: header.createdAt, missingFileNames };
  });
}
