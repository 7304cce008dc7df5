export type BackupParamList = {
  Backup: undefined;
  Restore: undefined;
};

export const backupScreens = <></>;
