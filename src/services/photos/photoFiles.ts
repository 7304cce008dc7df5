import { listAllPhotos } from '../../database/photoRepository';
import type { AppContext } from '../AppContext';

/** Relative to the document directory. It holds photo files only, with no subdirectories. */
export const PHOTO_DIRECTORY = 'photos/';

export function getPhotoUri(context: Pick<AppContext, 'files'>, filePath: string): string {
  return context.files.documentDirectoryUri + filePath;
}

/**
 * Deletes every photo file that no row refers to. It holds the database queue, so a writer that copies its
 * files inside its transaction never loses one.
 */
export function removeUnreferencedPhotoFiles(context: AppContext): Promise<void> {
  return context.database.runExclusive(async (executor) => {
    const referencedPaths = new Set((await listAllPhotos(executor)).map(({ filePath }) => filePath));
    for (const fileName of await context.files.listDirectory(getPhotoUri(context, PHOTO_DIRECTORY))) {
      const filePath = PHOTO_DIRECTORY + fileName;
      if (!referencedPaths.has(filePath)) await context.files.remove(getPhotoUri(context, filePath));
    }
  });
}
