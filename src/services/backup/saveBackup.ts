import noop from 'lodash/noop';
import { toIsoDate } from '../../domain/dates/isoDate';
import { createId } from '../../domain/ids';
import type { ProgressListener } from '../concurrency/progress';
import type { FilePath } from '../device/files';
import type { Services } from '../services';
import { writeBackup } from './writeBackup';

/** Writes a backup and opens the system's save dialog. Only a confirmed save counts. */
export async function saveBackup(
  services: Services,
  onProgress?: ProgressListener,
) {
  const { files, sharer, settings, clock } = services;
  const directory: FilePath = `cache/backup/${createId()}`;
  const path: FilePath = `${directory}/sumleaf-backup-${toIsoDate(clock.now())}.json`;
  try {
    const { createdAt, missingFileNames } = await writeBackup(
      services,
      path,
      onProgress,
    );
    onProgress?.(1);
    const outcome = await sharer.saveFile({
      path,
      mimeType: 'application/json',
    });
    const isSaved = outcome === 'saved';
    if (isSaved) {
      await settings.updateSettings({
        lastBackupAt: createdAt,
        firstChangeSinceBackupAt: null,
      });
    }
    return { isSaved, missingFileNames };
  } finally {
    // The next launch removes whatever this leaves.
    await files.remove(directory).catch(noop);
  }
}
