import { ROUTES } from '@/shared/routes';
import { DeleteAllDataScreen } from './screens/DeleteAllDataScreen';
import { ExportBackupScreen } from './screens/ExportBackupScreen';
import { ImportBackupScreen } from './screens/ImportBackupScreen';

export { BackupReminder } from './components/BackupReminder';
export { ImportBackupScreen };

export const backupScreens = {
  [ROUTES.exportBackup]: ExportBackupScreen,
  [ROUTES.importBackup]: ImportBackupScreen,
  [ROUTES.deleteAllData]: DeleteAllDataScreen,
};
