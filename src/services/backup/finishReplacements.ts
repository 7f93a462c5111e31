import { settingsSchema } from '../../domain/settings';
import type { KeyValueStore } from '../device/deviceServices';
import { EVENT_QUEUE_KEY } from '../diagnostics/diagnostics';
import {
  removeFreePages,
  truncateWriteAheadLog,
} from '../storage/bulk/replaceRows';
import {
  listCopies,
  removeCopies,
  RETAINED_KINDS,
} from '../storage/databases/databaseCopies';
import {
  listPendingReplacements,
  type PendingReplacement,
  removePendingReplacement,
} from '../storage/repositories/pendingReplacements';
import type { SettingsStore } from '../storage/settingsStore';
import {
  type CleanupServices,
  removeTemporaryData,
  removeUnreferencedFiles,
} from './cleanup';

interface ReplacementServices extends CleanupServices {
  settings: SettingsStore;
  keyValues: KeyValueStore;
}

async function removeDeletedData(services: ReplacementServices) {
  const { databases, db, keyValues } = services;
  await keyValues.removeItem(EVENT_QUEUE_KEY);
  await removeCopies(databases, await listCopies(databases, RETAINED_KINDS));
  await removeTemporaryData(services);
  // Not the whole directory: on a repeat, new books may have files in it.
  await removeUnreferencedFiles(services);
  await removeFreePages(db);
}

/** Each step is safe to repeat. */
async function finishReplacement(
  services: ReplacementServices,
  replacement: PendingReplacement,
) {
  await services.settings.updateSettings(current =>
    settingsSchema.parse({ ...current, ...replacement.settings }),
  );
  if (replacement.kind === 'deletion') {
    await removeDeletedData(services);
  }
  await truncateWriteAheadLog(services.db);
  await removePendingReplacement(services.db, replacement.id);
}

/**
 * Completes each committed restore or deletion. It never throws, because the
 * books are usable either way: false means that the next launch repeats it.
 */
export async function finishReplacements(
  services: ReplacementServices,
): Promise<boolean> {
  try {
    for (const replacement of await listPendingReplacements(services.db)) {
      await finishReplacement(services, replacement);
    }
    return true;
  } catch {
    return false;
  }
}
