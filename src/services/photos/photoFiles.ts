import { listAllPhotos } from '../../database/photoRepository';
import type { Photo } from '../../domain/item';
import type { AppContext } from '../AppContext';

/** Relative to the document directory. It holds photo files only, with no subdirectories. */
export const PHOTO_DIRECTORY = 'photos/';

export function getPhotoUri(context: Pick<AppContext, 'files'>, filePath: string): string {
  return context.files.documentDirectoryUri + filePath;
}

/**
 * Deletes the files of those `photos` that no row refers to. It holds the database queue, so a writer that
 * copies its files inside its transaction never loses one. A failure is reported and not thrown: the write
 * that preceded it has committed, and the next launch removes the file.
 */
export async function removePhotoFiles(
  context: AppContext,
  photos: readonly Pick<Photo, 'filePath'>[],
): Promise<void> {
  if (photos.length === 0) return;
  try {
    await context.database.runExclusive(async (executor) => {
      const referencedPaths = new Set((await listAllPhotos(executor)).map(({ filePath }) => filePath));
      for (const { filePath } of photos) {
        if (!referencedPaths.has(filePath)) await context.files.remove(getPhotoUri(context, filePath));
      }
    });
  } catch (error) {
    context.telemetry.captureError(error);
  }
}

/** Removes the files that an interrupted write or deletion left in the photo directory. */
export async function removeUnreferencedPhotoFiles(context: AppContext): Promise<void> {
  const fileNames = await context.files.listDirectory(getPhotoUri(context, PHOTO_DIRECTORY));
  await removePhotoFiles(
    context,
    fileNames.map((fileName) => ({ filePath: PHOTO_DIRECTORY + fileName })),
  );
}
