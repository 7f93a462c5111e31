import type { ScreenRegistry } from '../screenRegistry';

export type BackupRoutes = {
  Backup: undefined;
};

export const backupScreens: ScreenRegistry<BackupRoutes> = {};
