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
  ExportCsv: { getComponent: () => ExportCsvScreen, isTabBarHidden: true },
  Backup: { getComponent: () => BackupScreen, isTabBarHidden: true },
  Restore: { getComponent: () => RestoreScreen, isTabBarHidden: true },
  DeleteAllData: {
    getComponent: () => DeleteAllDataScreen,
    isTabBarHidden: true,
  },
};
