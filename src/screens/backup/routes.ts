import type { ScreenRegistry } from '../screenRegistry';
import { BackupScreen } from './BackupScreen';
import { DeleteAllDataScreen } from './DeleteAllDataScreen';
import { ExportCsvScreen } from './ExportCsvScreen';
import { RestoreScreen } from './RestoreScreen';

export type BackupRoutes = {
  ExportCsv: undefined;
  Backup: undefined;
  Restore: undefined;
  DeleteAllData: undefined;
};

// Each hides the tab bar, because other tabs would wait for its task to end.
export const backupScreens: ScreenRegistry<BackupRoutes> = {
  ExportCsv: { getComponent: () => ExportCsvScreen, isForm: true },
  Backup: { getComponent: () => BackupScreen, isForm: true },
  Restore: { getComponent: () => RestoreScreen, isForm: true },
  DeleteAllData: { getComponent: () => DeleteAllDataScreen, isForm: true },
};
