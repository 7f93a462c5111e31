import { commitRestore } from '../../../src/services/backup/restore/commitRestore';
import { stageBackup } from '../../../src/services/backup/restore/stageBackup';
import { saveBackup } from '../../../src/services/backup/saveBackup';

/** Saves a backup as if the owner chose `destination` in the save dialog. */
export function saveBackupTo(services, destination) {
  async function saveFile({ path }) {
    await services.files.remove(destination);
    await services.files.copy(path, destination);
    return 'saved';
  }
  return saveBackup({ ...services, sharer: { saveFile } });
}

export async function restoreBackup(services, path) {
  return commitRestore(services, await stageBackup(services, path));
}
