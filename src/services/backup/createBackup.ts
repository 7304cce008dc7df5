import { clearChangedItems } from '../../database/userDataRepository';
import { BACKUP_MIME_TYPE } from '../../domain/backupFormat';
import type { ProgressListener } from '../../domain/progress';
import { getToday, type AppContext } from '../AppContext';
import { getWorkDirectoryUri } from './backupPaths';
import { writeBackupFile } from './writeBackupFile';

export interface BackupRequest {
  destination: 'directory' | 'shareSheet';
  onProgress: ProgressListener;
}

export type BackupResult =
  { status: 'saved' | 'shared'; fileName: string } | { status: 'cancelled' | 'diskFull' | 'tooLarge' };

/** Only a saved file counts as a backup, because the share sheet does not report whether the user cancelled. */
export async function createBackup(
  context: AppContext,
  { destination, onProgress }: BackupRequest,
): Promise<BackupResult> {
  const fileName = `studshelf-backup-${getToday(context)}.zip`;
  const directoryUri = getWorkDirectoryUri(context, 'output');
  const zipUri = directoryUri + fileName;
  await context.files.remove(directoryUri);
  const result = await writeBackupFile(context, zipUri, onProgress);
  if (result.status !== 'written') return result;
  onProgress(1);

  if (destination === 'shareSheet') {
    // The receiving app may read the file later, so it stays until the next backup or launch.
    await context.sharing.shareFile(zipUri, BACKUP_MIME_TYPE);
    return { status: 'shared', fileName };
  }

  const status = await context.documentPicker.saveDocument(zipUri, fileName, BACKUP_MIME_TYPE);
  await context.files.remove(directoryUri);
  if (status === 'cancelled') return { status };
  await context.settings.updateSettings({ lastBackupAt: result.backup.createdAt });
  await clearChangedItems(context.database);
  context.telemetry.track('backup_created');
  return { status, fileName };
}
