import { getAppState, setAppState } from '../../database/appStateRepository';
import { refreshItemsFromCatalog } from '../../database/catalog/refreshItemsFromCatalog';
import { listRetireNotices } from '../../database/retireNoticeRepository';
import { clearChangedItems, getUserDataCounts, replaceUserData } from '../../database/userDataRepository';
import { hasUserData, type Backup } from '../../domain/backupFormat';
import type { Photo } from '../../domain/item';
import type { ProgressListener } from '../../domain/progress';
import { parseSettings, type Settings } from '../../domain/settings';
import type { AppContext } from '../AppContext';
import { publishNoticeChanges } from '../notices/retireNoticeService';
import { getPhotoUri, PHOTO_DIRECTORY, removeUnreferencedPhotoFiles } from '../photos/photoFiles';
import { getUndoDirectoryUri, getWorkDirectoryUri } from './backupPaths';
import { extractBackup, type BackupRefusal } from './extractBackup';
import {
  applyPendingSettings,
  PENDING_SETTINGS_KEY,
  removeTemporaryBackupFiles,
  UNDO_FILE_KEY,
} from './restoreRecovery';
import { writeBackupFile } from './writeBackupFile';

/** A validated backup whose photos are in the staging directory. */
export interface StagedRestore {
  status: 'staged';
  backup: Backup;
  /** True for the backup that the previous restore wrote. */
  isUndo: boolean;
}

export type StagingResult = StagedRestore | { status: BackupRefusal };

/** Changes no user data. */
export async function stageRestore(
  context: AppContext,
  zipUri: string,
  isUndo = false,
): Promise<StagingResult> {
  const directoryUri = getWorkDirectoryUri(context, 'restore');
  const result = await extractBackup(context, zipUri, directoryUri);
  if (result.status === 'valid') return { status: 'staged', backup: result.backup, isUndo };
  await context.files.remove(directoryUri);
  return result;
}

export async function stageUndoRestore(context: AppContext): Promise<StagingResult> {
  const fileName = await getAppState(context.database, UNDO_FILE_KEY);
  if (fileName === null) return { status: 'unreadable' };
  return stageRestore(context, getUndoDirectoryUri(context) + fileName, true);
}

/** Analytics consent and the catalog's age belong to this phone, and the undo file is not a saved backup. */
function selectRestoredSettings(currentSettings: Settings, { backup, isUndo }: StagedRestore): Settings {
  const settings = parseSettings(backup.settings, currentSettings);
  return {
    ...settings,
    isOnboardingComplete: true,
    isAnalyticsEnabled: currentSettings.isAnalyticsEnabled,
    lastCatalogUpdate: currentSettings.lastCatalogUpdate,
    lastBackupAt: isUndo ? settings.lastBackupAt : backup.createdAt,
  };
}

/** Each photo gets a new file name, so that no current photo is overwritten before the commit. */
async function moveStagedPhotos(context: AppContext, photos: readonly Photo[], onProgress: ProgressListener) {
  const movedPhotos: Photo[] = [];
  for (const photo of photos) {
    const filePath = `${PHOTO_DIRECTORY}${context.createId()}.jpg`;
    await context.files.move(
      getWorkDirectoryUri(context, 'restore') + photo.filePath,
      getPhotoUri(context, filePath),
    );
    movedPhotos.push({ ...photo, filePath });
    onProgress(movedPhotos.length / photos.length);
  }
  return movedPhotos;
}

function commitRestore(
  context: AppContext,
  staged: StagedRestore,
  undoFileName: string | null,
  onProgress: ProgressListener,
) {
  const { data } = staged.backup;
  const settings = selectRestoredSettings(context.settings.getState(), staged);
  return context.database.runTransaction(async (transaction) => {
    const previousNotices = await listRetireNotices(transaction);
    await replaceUserData(transaction, {
      ...data,
      photos: await moveStagedPhotos(context, data.photos, onProgress),
    });
    await refreshItemsFromCatalog(transaction);
    if (!staged.isUndo) await clearChangedItems(transaction);
    await setAppState(transaction, PENDING_SETTINGS_KEY, JSON.stringify(settings));
    await setAppState(transaction, UNDO_FILE_KEY, undoFileName);
    return previousNotices.map(({ id }) => id);
  });
}

export type RestoreResult = { status: 'restored' } | { status: 'diskFull' | 'tooLarge' };

/** Replaces all user data in one transaction. Whenever it rejects or refuses, the data is unchanged. */
export async function restoreBackup(
  context: AppContext,
  staged: StagedRestore,
  onProgress: ProgressListener,
): Promise<RestoreResult> {
  try {
    const counts = await getUserDataCounts(context.database);
    const undoFileName = hasUserData(counts) ? `${context.createId()}.zip` : null;
    if (undoFileName) {
      const undoUri = getUndoDirectoryUri(context) + undoFileName;
      const result = await writeBackupFile(context, undoUri, (fraction) => onProgress(fraction / 2));
      if (result.status !== 'written') return result;
    }
    const deletedIds = await commitRestore(context, staged, undoFileName, (fraction) =>
      onProgress(0.5 + fraction * 0.4),
    );
    await applyPendingSettings(context);
    await publishNoticeChanges(context, { createdNotices: [], deletedIds });
    context.telemetry.track('backup_restored');
    return { status: 'restored' };
  } finally {
    // The next launch repeats a cleanup that fails here.
    await Promise.allSettled([removeUnreferencedPhotoFiles(context), removeTemporaryBackupFiles(context)]);
  }
}
