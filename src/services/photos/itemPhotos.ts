import { deletePhotoRows, listPhotosByOwners, savePhotos } from '../../database/photoRepository';
import type { PhotoReference } from '../../domain/itemFormSchemas';
import type { SqlExecutor } from '../../platform/sqlite';
import { getTimestamp, type AppContext } from '../AppContext';
import { getPhotoUri, PHOTO_DIRECTORY, removePhotoFiles } from './photoFiles';
import { removeCachedFiles } from './pickPhotos';

interface PhotoChanges {
  /** The photos that the user saw before the edit. Any other stored photo stays as it is. */
  previousPhotos: readonly PhotoReference[];
  photos: readonly PhotoReference[];
}

function excludePhotos(photos: readonly PhotoReference[], excludedPhotos: readonly PhotoReference[]) {
  return photos.filter((photo) => excludedPhotos.every(({ id }) => id !== photo.id));
}

export async function listItemPhotos(context: AppContext, ownerId: string): Promise<PhotoReference[]> {
  const photos = await listPhotosByOwners(context.database, [ownerId]);
  return photos.map(({ id, filePath }) => ({ id, uri: getPhotoUri(context, filePath) }));
}

/**
 * Runs `writeOwner`, which returns the item's ID, and applies the photo changes in the same transaction.
 * Whether it commits or rolls back, no file remains without a row.
 */
export async function saveWithPhotos(
  context: AppContext,
  { previousPhotos, photos }: PhotoChanges,
  writeOwner: (transaction: SqlExecutor) => Promise<string>,
): Promise<string> {
  const removedIds = excludePhotos(previousPhotos, photos).map(({ id }) => id);
  const addedPhotos = excludePhotos(photos, previousPhotos).map((photo) => ({
    ...photo,
    filePath: `${PHOTO_DIRECTORY}${photo.id}.jpg`,
    createdAt: getTimestamp(context),
  }));
  let unreferencedFiles: readonly { filePath: string }[] = addedPhotos;
  try {
    const result = await context.database.runTransaction(async (transaction) => {
      const ownerId = await writeOwner(transaction);
      const storedPhotos = await listPhotosByOwners(transaction, [ownerId]);
      for (const { uri, filePath } of addedPhotos)
        await context.files.copy(uri, getPhotoUri(context, filePath));
      await savePhotos(
        transaction,
        addedPhotos.map(({ uri, ...row }) => ({ ...row, ownerId })),
      );
      await deletePhotoRows(transaction, removedIds);
      return { ownerId, removedPhotos: storedPhotos.filter(({ id }) => removedIds.includes(id)) };
    });
    unreferencedFiles = result.removedPhotos;
    return result.ownerId;
  } finally {
    await removePhotoFiles(context, unreferencedFiles);
  }
}

/** Stores the result of `pickPhotos`, and removes its cached files. */
export async function addItemPhotos(
  context: AppContext,
  { ownerId, photos }: { ownerId: string; photos: readonly PhotoReference[] },
): Promise<void> {
  try {
    await saveWithPhotos(context, { previousPhotos: [], photos }, async () => ownerId);
  } finally {
    await removeCachedFiles(
      context,
      photos.map(({ uri }) => uri),
    );
  }
}

export async function deleteItemPhoto(
  context: AppContext,
  { ownerId, photo }: { ownerId: string; photo: PhotoReference },
): Promise<void> {
  await saveWithPhotos(context, { previousPhotos: [photo], photos: [] }, async () => ownerId);
}
