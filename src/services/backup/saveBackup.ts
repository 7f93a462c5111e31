import noop from 'lodash/noop';
import { toIsoDate } from '../../domain/dates/isoDate';
import { createId } from '../../domain/ids';
import type { ProgressListener } from '../concurrency/progress';
import type { FilePath } from '../device/files';
import type { Services } from '../services';
import {
  listViolatedRecordInvariants,
  RECORD_INVARIANT_NAMES,
} from '../storage/invariants';
import { writeBackup } from './writeBackup';

/**
 * Writes a backup and opens the system's save dialog. Only a confirmed save counts.
 * The backup waives what `listViolations` finds, so that a restore accepts it.
 */
export async function saveBackup(
  services: Services,
  onProgress?: ProgressListener,
  listViolations = () => listViolatedRecordInvariants(services.db),
) {
  const { files, sharer, settings, clock } = services;
  const directory: FilePath = `cache/backup/${createId()}`;
  const path: FilePath = `${directory}/sumleaf-backup-${toIsoDate(clock.now())}.json`;
  // Books too damaged to check need a backup most of all.
  const waivedInvariants = await listViolations().catch(
    () => RECORD_INVARIANT_NAMES,
  );
  try {
    const { createdAt, missingFileNames } = await writeBackup(
      services,
      path,
      onProgress,
      waivedInvariants,
    );
    onProgress?.(1);
    const outcome = await sharer.saveFile({
      path,
      mimeType: 'application/json',
    });
    const isSaved = outcome === 'saved';
    if (isSaved) {
      // The file is saved either way. A failure only brings the next reminder early.
      await settings
        .updateSettings({
          lastBackupAt: createdAt,
          firstChangeSinceBackupAt: null,
        })
        .catch(noop);
    }
    return { isSaved, missingFileNames };
  } finally {
    // The next launch removes whatever this leaves.
    await files.remove(directory).catch(noop);
  }
}
