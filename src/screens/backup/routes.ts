import type { ScreenRegistry } from '../screenRegistry';

export type BackupRoutes = {
  ExportCsv: undefined;
  Backup: undefined;
  Restore: undefined;
  DeleteAllData: undefined;
};

export const backupScreens: ScreenRegistry<BackupRoutes> = {};
