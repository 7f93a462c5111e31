import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { isDecimalText } from '../../domain/money/decimal';
import { type Settings, settingsSchema } from '../../domain/settings';

export const BACKUP_APP_NAME = 'Sumleaf';

/** The members of a backup other than `tables` and `files`. */
export const backupHeaderSchema = z.object({
  app: z.literal(BACKUP_APP_NAME),
  schemaVersion: z.int().min(1),
  createdAt: z.iso.datetime(),
  settings: z.record(z.string(), z.unknown()),
  rowCounts: z.record(z.string(), z.int()),
  /** The invariants that the books already violated. A restore does not require them. */
  waivedInvariants: z.array(z.string()).default([]),
});

export type BackupHeader = z.output<typeof backupHeaderSchema>;

export function toBackupSettings(settings: Settings): BackupHeader['settings'] {
  return omit(settings, 'lastBackupAt', 'firstChangeSinceBackupAt');
}

/** A backup can turn analytics off, but never on. */
export function toRestoredSettings(header: BackupHeader): Partial<Settings> {
  const { isAnalyticsEnabled, ...settings } = settingsSchema.parse(
    header.settings,
  );
  return {
    ...settings,
    ...(!isAnalyticsEnabled && { isAnalyticsEnabled }),
    exchangeRates: pickBy(settings.exchangeRates, isDecimalText),
    lastBackupAt: header.createdAt,
    firstChangeSinceBackupAt: null,
  };
}
