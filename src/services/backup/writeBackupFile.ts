import { readUserData } from '../../database/userDataRepository';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BACKUP_JSON_NAME,
  type Backup,
} from '../../domain/backupFormat';
import type { Photo } from '../../domain/item';
import type { ProgressListener } from '../../domain/progress';
import { getTimestamp, type AppContext } from '../AppContext';
import { getPhotoUri } from '../photos/photoFiles';
import { getWorkDirectoryUri } from './backupPaths';
import { extractBackup } from './extractBackup';

type WriteResult = { status: 'written'; backup: Backup } | { status: 'diskFull' | 'tooLarge' };

/** The contents and the zip exist at the same time. */
const REQUIRED_SPACE_FACTOR = 2;

/** A photo whose file is already lost is left out, so that it cannot prevent the backup. */
async function measurePhotos(context: AppContext, photos: readonly Photo[]) {
  const existingPhotos: Photo[] = [];
  let photoBytes = 0;
  for (const photo of photos) {
    const info = await context.files.getInfo(getPhotoUri(context, photo.filePath));
    if (!info) continue;
    existingPhotos.push(photo);
    photoBytes += info.sizeBytes;
  }
  return { existingPhotos, photoBytes };
}

/** Returns false when the free disk space is insufficient. It holds the database queue, so no photo is deleted meanwhile. */
function writeContents(
  context: AppContext,
  directoryUri: string,
  onProgress: ProgressListener,
): Promise<boolean> {
  const { files } = context;
  return context.database.runExclusive(async (executor) => {
    const data = await readUserData(executor);
    const { existingPhotos, photoBytes } = await measurePhotos(context, data.photos);
    const backup: Backup = {
      format: BACKUP_FORMAT,
      formatVersion: BACKUP_FORMAT_VERSION,
      createdAt: getTimestamp(context),
      settings: context.settings.getState(),
      data: { ...data, photos: existingPhotos },
    };
    const json = JSON.stringify(backup);
    if ((photoBytes + json.length) * REQUIRED_SPACE_FACTOR > (await files.getFreeBytes())) return false;

    await files.write(directoryUri + BACKUP_JSON_NAME, json);
    for (const [index, { filePath }] of existingPhotos.entries()) {
      await files.copy(getPhotoUri(context, filePath), directoryUri + filePath);
      onProgress(index / existingPhotos.length);
    }
    return true;
  });
}

/** Writes a zip of all user data to `zipUri`, and verifies it by reading it back as a restore would. */
export async function writeBackupFile(
  context: AppContext,
  zipUri: string,
  onProgress: ProgressListener,
): Promise<WriteResult> {
  const directoryUri = getWorkDirectoryUri(context, 'contents');
  try {
    await context.files.remove(directoryUri);
    const hasFreeSpace = await writeContents(context, directoryUri, (fraction) => onProgress(fraction * 0.4));
    if (!hasFreeSpace) return { status: 'diskFull' };
    onProgress(0.4);
    await context.archive.zipDirectory(directoryUri, zipUri);
    onProgress(0.75);

    const result = await extractBackup(context, zipUri, directoryUri);
    if (result.status === 'valid') return { status: 'written', backup: result.backup };
    if (result.status === 'diskFull' || result.status === 'tooLarge') return { status: result.status };
    throw new Error(`Verification of the new backup gave the status "${result.status}".`);
  } finally {
    await context.files.remove(directoryUri);
  }
}
