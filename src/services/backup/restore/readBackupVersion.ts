import { UserError } from '../../../domain/errors';
import type { ProgressListener } from '../../concurrency/progress';
import type { FilePath, FileStore } from '../../device/files';
import { BACKUP_APP_NAME, backupHeaderSchema } from '../backupFormat';
import { type BackupValue, readJsonValues } from './readJsonValues';

const SYNTAX_ERROR_KEYS = [
  'backup.errors.damagedBackup',
  'backup.errors.truncated',
];

function isSyntaxError(error: unknown): boolean {
  return error instanceof UserError && SYNTAX_ERROR_KEYS.includes(error.key);
}

/**
 * Identifies the file and returns its `schemaVersion`. This reads one chunk,
 * unless an editor has moved those members further down.
 */
export async function readBackupVersion(
  files: FileStore,
  path: FilePath,
  onProgress?: ProgressListener,
): Promise<number> {
  const members = new Map<string, unknown>();
  const isBackup = () => members.get('app') === BACKUP_APP_NAME;

  async function collectMembers(values: BackupValue[]) {
    values.forEach(({ section, value }) => members.set(section, value));
    return members.has('app') && members.has('schemaVersion')
      ? 'stop'
      : 'continue';
  }

  try {
    await readJsonValues(files, path, collectMembers, onProgress);
  } catch (error) {
    if (isBackup() || !isSyntaxError(error)) {
      throw error;
    }
  }
  if (!isBackup()) {
    throw new UserError('backup.errors.notABackup');
  }
  const version = backupHeaderSchema.shape.schemaVersion.safeParse(
    members.get('schemaVersion'),
  );
  if (!version.success) {
    throw new UserError('backup.errors.damagedBackup');
  }
  return version.data;
}
