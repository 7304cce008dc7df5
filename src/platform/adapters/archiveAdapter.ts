import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';
import type { Archive, FileStore } from '../files';
import { createParentDirectory } from './fileStoreAdapter';
import { toFilePath } from './nativeValues';

/** The library takes paths, because it does not percent-decode a URI. */
export function createArchiveAdapter(files: FileStore): Archive {
  return {
    async zipDirectory(sourceDirectoryUri, zipUri) {
      // On Android, the library appends to an existing zip.
      await files.remove(zipUri);
      createParentDirectory(zipUri);
      await zip(toFilePath(sourceDirectoryUri), toFilePath(zipUri), BEST_SPEED);
    },
    async readSummary(zipUri) {
      const entries = await listContents(toFilePath(zipUri));
      return {
        entryCount: entries.length,
        uncompressedBytes: entries.reduce((sum, { size }) => sum + size, 0),
      };
    },
    async unzip(zipUri, destinationDirectoryUri) {
      await unzip(toFilePath(zipUri), toFilePath(destinationDirectoryUri));
    },
  };
}
