import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileStore } from '../files';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeDirectory: (uri: string) => Promise<void>;
}

/** A `File` does not exist when its path is a directory, and the reverse. */
function openEntry(uri: string): File | Directory {
  const directory = new Directory(uri);
  return directory.exists ? directory : new File(uri);
}

function removeEntry(uri: string): void {
  const entry = openEntry(uri);
  if (entry.exists) entry.delete();
}

export function createParentDirectory(uri: string): void {
  new Directory(uri).parentDirectory.create({ intermediates: true, idempotent: true });
}

async function relocateEntry(method: 'copy' | 'move', sourceUri: string, destinationUri: string) {
  const source = openEntry(sourceUri);
  if (!source.exists) throw new Error(`sourceUri ${sourceUri} does not exist.`);
  // With `overwrite` instead, a directory would end up inside an existing destination directory.
  removeEntry(destinationUri);
  createParentDirectory(destinationUri);
  await source[method](source instanceof File ? new File(destinationUri) : new Directory(destinationUri));
}

/** The document directory contains the databases and the photos. app.json excludes the rest, and all of Android. */
async function excludeFromCloudBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeDirectory(Paths.document.uri);
}

export function createFileStoreAdapter(): FileStore {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    async getInfo(uri) {
      const entry = openEntry(uri);
      if (!entry.exists) return null;
      // A directory's `size` walks its whole tree on the JS thread.
      return entry instanceof File
        ? { sizeBytes: entry.size, isDirectory: false }
        : { sizeBytes: 0, isDirectory: true };
    },
    readBytes: async (uri) => new File(uri).bytes(),
    readText: async (uri) => new File(uri).text(),
    async write(uri, content) {
      createParentDirectory(uri);
      new File(uri).write(content);
    },
    copy: (sourceUri, destinationUri) => relocateEntry('copy', sourceUri, destinationUri),
    move: (sourceUri, destinationUri) => relocateEntry('move', sourceUri, destinationUri),
    remove: async (uri) => removeEntry(uri),
    async listDirectory(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
    excludeFromCloudBackup,
  };
}
