import { getAppState, setAppState } from '../../database/appStateRepository';
import { parseSettings } from '../../domain/settings';
import type { AppContext } from '../AppContext';
import { getUndoDirectoryUri, getWorkRootUri } from './backupPaths';

/** The `app_state` entries that a restore commits together with the data. */
export const PENDING_SETTINGS_KEY = 'pendingSettings';
export const UNDO_FILE_KEY = 'undoRestoreFile';

/**
 * Moves the settings that a restore committed from the database to the settings storage. Every launch calls it,
 * which covers a crash between the two writes. After a failure the entry remains for the next launch.
 */
export async function applyPendingSettings({ database, settings, telemetry }: AppContext): Promise<void> {
  try {
    const json = await getAppState(database, PENDING_SETTINGS_KEY);
    if (json === null) return;
    await settings.updateSettings(parseSettings(JSON.parse(json), settings.getState()));
    await setAppState(database, PENDING_SETTINGS_KEY, null);
  } catch (error) {
    telemetry.captureError(error);
  }
}

/** Removes the temporary files, and each undo file but the current one. */
export async function removeTemporaryBackupFiles(context: AppContext): Promise<void> {
  const undoFileName = await getAppState(context.database, UNDO_FILE_KEY);
  const directoryUri = getUndoDirectoryUri(context);
  for (const fileName of await context.files.listDirectory(directoryUri)) {
    if (fileName !== undoFileName) await context.files.remove(directoryUri + fileName);
  }
  await context.files.remove(getWorkRootUri(context));
}
