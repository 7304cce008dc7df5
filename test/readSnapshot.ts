import { readUserData } from '../src/database/userDataRepository';
import type { AppContext } from '../src/services/AppContext';
import { getPhotoUri } from '../src/services/photos/photoFiles';

/** Returns all user data with each photo's content in place of its path. It rejects when a photo file is missing. */
export async function readSnapshot(context: AppContext) {
  const data = await context.database.runExclusive(readUserData);
  const photos = await Promise.all(
    data.photos.map(async ({ filePath, ...photo }) => ({
      ...photo,
      content: await context.files.readText(getPhotoUri(context, filePath)),
    })),
  );
  return { ...data, photos };
}
