import type { Services } from '../services';

/** Starts the backup interval, unless an earlier change already has. */
export async function recordChange({
  settings,
  clock,
}: Pick<Services, 'settings' | 'clock'>) {
  if (settings.getSettings().firstChangeSinceBackupAt === null) {
    await settings.updateSettings({
      firstChangeSinceBackupAt: clock.now().toISOString(),
    });
  }
}
