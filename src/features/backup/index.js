export const BackupReminder = () => null;
export const ImportBackupScreen = () => null;
export const backupScreens = {};
