import { BackupScreen } from './BackupScreen';

declare module '../navigation' {
  interface Routes {
    Backup: undefined;
  }
}

export const backupScreens = { Backup: BackupScreen };
