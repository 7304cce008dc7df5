import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { FileStore } from '../files';
import type { ImageProcessor } from '../media';
import { toFileUri } from './nativeValues';

const JPEG_QUALITY = 0.8;

/** Encoding the decoded pixels anew drops the source's metadata, including its GPS position. */
async function saveJpeg(sourceUri: string, maxEdgePixels: number, base64: boolean): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The garbage collector does not see the size of a native bitmap, so each one is released explicitly.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      context.resize(image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

async function findLocalUri(sourceUri: string): Promise<string | null> {
  if (sourceUri.startsWith('file:')) return sourceUri;
  const cachePath = await Image.getCachePathAsync(sourceUri);
  return cachePath && toFileUri(cachePath);
}

export function createImageProcessorAdapter(files: FileStore): ImageProcessor {
  return {
    resizeImage: async (sourceUri, maxEdgePixels) => (await saveJpeg(sourceUri, maxEdgePixels, false)).uri,
    async createThumbnailDataUri(sourceUri, maxEdgePixels) {
      const localUri = await findLocalUri(sourceUri);
      const thumbnail = localUri && (await saveJpeg(localUri, maxEdgePixels, true).catch(() => null));
      if (!thumbnail) return null;
      await files.remove(thumbnail.uri);
      return `data:image/jpeg;base64,${thumbnail.base64}`;
    },
  };
}
