import type { PhotoReference } from '../../domain/itemFormSchemas';
import type { PhotoSource } from '../../platform/media';
import type { AppContext } from '../AppContext';
import { ensurePermission } from '../permissions/ensurePermission';

const MAX_PHOTO_EDGE_PIXELS = 2_048;
const MAX_SELECTION_COUNT = 10;

/** `photos` is empty when the user cancels. */
type PhotoPickResult = { status: 'picked'; photos: PhotoReference[] } | { status: 'denied' };

/** Ignores a URI outside the cache directory, which the app does not own. A failure is reported and not thrown. */
export async function removeCachedFiles(context: AppContext, uris: readonly string[]): Promise<void> {
  const { files, telemetry } = context;
  for (const uri of uris) {
    if (uri.startsWith(files.cacheDirectoryUri)) await files.remove(uri).catch(telemetry.captureError);
  }
}

/** Returns resized copies in the cache directory. The caller removes them with `removeCachedFiles`. */
export async function pickPhotos(context: AppContext, source: PhotoSource): Promise<PhotoPickResult> {
  if ((await ensurePermission(context, source)) === 'denied') return { status: 'denied' };
  const originalUris = await context.photoPicker.pickPhotos(source, MAX_SELECTION_COUNT);
  const resizedUris: string[] = [];
  try {
    // Sequential, because each decoded original takes tens of megabytes.
    for (const uri of originalUris) {
      resizedUris.push(await context.imageProcessor.resizeImage(uri, MAX_PHOTO_EDGE_PIXELS));
    }
  } catch (error) {
    await removeCachedFiles(context, resizedUris);
    throw error;
  } finally {
    await removeCachedFiles(context, originalUris);
  }
  return { status: 'picked', photos: resizedUris.map((uri) => ({ id: context.createId(), uri })) };
}
