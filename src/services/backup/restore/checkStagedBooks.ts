import { UserError } from '../../../domain/errors';
import { i18n } from '../../../i18n/i18n';
import type { ProgressListener } from '../../concurrency/progress';
import type { FileStore } from '../../device/files';
import { getDatabaseSize } from '../../storage/databases/connections';
import { listViolatedInvariants } from '../../storage/invariants';
import {
  applyMigrations,
  readSchemaVersion,
} from '../../storage/migrations/applyMigrations';
import { MIGRATIONS } from '../../storage/migrations/migrations';
import {
  getBooksContents,
  listFileReferences,
} from '../../storage/repositories/booksContents';
import type { Database } from '../../storage/schema';
import type { StagedRestore, StagingArea } from './stagingArea';

export function assertSupportedVersion(schemaVersion: number) {
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserError('backup.errors.newerBackup');
  }
  // A snapshot file that has lost its content opens as an empty database.
  if (schemaVersion < 1) {
    throw new UserError('backup.errors.damagedBackup');
  }
}

async function planFileMoves(
  db: Database,
  files: FileStore,
  area: StagingArea,
) {
  const fileMoves: StagedRestore['fileMoves'] = [];
  const missingFileNames: string[] = [];
  for (const { id, path, name } of await listFileReferences(db)) {
    const source = area.filePathsById.get(id);
    if (source) {
      fileMoves.push({ source, destination: path });
    } else if ((await files.getSize(path)) === null) {
      missingFileNames.push(name);
    }
  }
  return { fileMoves, missingFileNames };
}

/** Migrates the staging database `db`, requires each invariant that is not waived, and describes what it holds. */
export async function checkStagedBooks(
  db: Database,
  files: FileStore,
  area: StagingArea,
  waivedInvariants: string[],
  onProgress: ProgressListener,
): Promise<Omit<StagedRestore, 'createdAt' | 'settings'>> {
  const schemaVersion = await readSchemaVersion(db);
  assertSupportedVersion(schemaVersion);
  await applyMigrations(db, schemaVersion);

  const violatedInvariants = await listViolatedInvariants(db, onProgress);
  const violatedName = violatedInvariants.find(
    name => !waivedInvariants.includes(name),
  );
  if (violatedName) {
    throw new UserError('backup.errors.inconsistent', {
      cause: i18n.t(`backup.invariants.${violatedName}`),
    });
  }
  const filePlan = await planFileMoves(db, files, area);
  onProgress(1);
  return {
    ...filePlan,
    area,
    violatedInvariants,
    contents: await getBooksContents(db),
    databaseBytes: await getDatabaseSize(db),
  };
}
