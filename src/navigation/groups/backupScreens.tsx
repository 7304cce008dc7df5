import { BackupScreen } from '../../screens/backup/BackupScreen';
import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { Stack } from '../navigators';

export type BackupParamList = {
  Backup: undefined;
  Restore: undefined;
};

export const backupScreens = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} />
  </>
);
