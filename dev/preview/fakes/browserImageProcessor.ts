import type { FileStore } from '../../../src/platform/files';
import type { ImageProcessor } from '../../../src/platform/media';
import { createCacheUri } from '../../fakes/StreamingFileStore';
import { readFile, writeFile } from './browserFileStore';

async function renderJpegDataUri(sourceUri: string, maxEdgePixels: number): Promise<string> {
  const bitmap = await createImageBitmap(await readFile(sourceUri));
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg');
}

export function createBrowserImageProcessor(files: FileStore): ImageProcessor {
  return {
    async resizeImage(sourceUri, maxEdgePixels) {
      const response = await fetch(await renderJpegDataUri(sourceUri, maxEdgePixels));
      const uri = createCacheUri(files, 'resized.jpg');
      await writeFile(uri, await response.blob());
      return uri;
    },
    createThumbnailDataUri: (sourceUri, maxEdgePixels) =>
      renderJpegDataUri(sourceUri, maxEdgePixels).catch(() => null),
  };
}
