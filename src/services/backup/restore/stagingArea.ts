import type { IsoDateTime } from '../../../domain/dates/isoDate';
import { UserError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import type { Settings } from '../../../domain/settings';
import type { DeviceServices } from '../../device/deviceServices';
import type { FilePath, FileStore } from '../../device/files';
import { createCopyName } from '../../storage/databases/databaseCopies';
import type { InvariantName } from '../../storage/invariants';
import type { BooksContents } from '../../storage/repositories/booksContents';
import { isConstraintError, isCorruptionError } from '../../storage/sqlErrors';
import { STAGING_DIRECTORY } from '../cleanup';

/** A restore is staged without the books, which may be unreadable. */
export type RestoreDevice = Pick<
  DeviceServices,
  'databases' | 'files' | 'clock'
>;

export interface StagingArea {
  databaseName: string;
  directory: FilePath;
  /** The staged content of each stored file. A snapshot's files need no staging. */
  filePathsById: Map<string, FilePath>;
}

/** Books that have passed every required check. Commit them or discard them. */
export interface StagedRestore {
  area: StagingArea;
  createdAt: IsoDateTime;
  settings: Partial<Settings>;
  contents: BooksContents;
  databaseBytes: number;
  fileMoves: { source: FilePath; destination: FilePath }[];
  missingFileNames: string[];
  /** Each of these is waived. */
  violatedInvariants: InvariantName[];
}

/** Never throws: the next launch removes whatever this leaves. */
export async function discardStagingArea(
  { databases, files }: RestoreDevice,
  area: StagingArea,
) {
  await Promise.allSettled([
    databases.remove(area.databaseName),
    files.remove(area.directory),
  ]);
}

/** Gives `stageBooks` a new staging area, and discards it on failure. */
export async function withStagingArea(
  device: RestoreDevice,
  stageBooks: (area: StagingArea) => Promise<StagedRestore>,
): Promise<StagedRestore> {
  const area: StagingArea = {
    databaseName: createCopyName('temporary', device.clock.now()),
    directory: `${STAGING_DIRECTORY}/${createId()}`,
    filePathsById: new Map(),
  };
  try {
    return await stageBooks(area);
  } catch (error) {
    await discardStagingArea(device, area);
    const isDamaged = isCorruptionError(error) || isConstraintError(error);
    throw isDamaged ? new UserError('backup.errors.damagedBackup') : error;
  }
}

/** Runs before the records commit, so that a row never lacks its file. */
export async function moveStagedFiles(files: FileStore, staged: StagedRestore) {
  for (const { source, destination } of staged.fileMoves) {
    await files.move(source, destination);
  }
}
