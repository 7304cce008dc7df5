import type { FileInfo } from '../../../src/platform/files';
import type { StreamingFileStore } from '../../fakes/StreamingFileStore';

/** Chromium exposes the origin private file system under this URL, so an image element can load its files. */
const ROOT_URI = `filesystem:${location.origin}/temporary/`;

function splitUri(uri: string): string[] {
  if (!uri.startsWith(ROOT_URI)) throw new Error(`${uri} is outside the file store.`);
  return uri.slice(ROOT_URI.length).split('/').filter(Boolean).map(decodeURIComponent);
}

async function openDirectory(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function openParent(uri: string, create = false) {
  const names = splitUri(uri);
  return { directory: await openDirectory(names.slice(0, -1), create), name: names.at(-1) ?? '' };
}

function ignoreNotFound(error: unknown): null {
  if ((error as DOMException).name === 'NotFoundError') return null;
  throw error;
}

export async function readFile(uri: string): Promise<File> {
  const { directory, name } = await openParent(uri);
  return (await directory.getFileHandle(name)).getFile();
}

async function createWritable(uri: string): Promise<FileSystemWritableFileStream> {
  const { directory, name } = await openParent(uri, true);
  return (await directory.getFileHandle(name, { create: true })).createWritable();
}

export async function writeFile(uri: string, blob: Blob): Promise<void> {
  await blob.stream().pipeTo(await createWritable(uri));
}

async function getInfo(uri: string): Promise<FileInfo | null> {
  try {
    return { sizeBytes: (await readFile(uri)).size, isDirectory: false };
  } catch (error) {
    const isDirectory = (error as DOMException).name === 'TypeMismatchError';
    return isDirectory ? { sizeBytes: 0, isDirectory } : ignoreNotFound(error);
  }
}

async function listDirectory(uri: string): Promise<string[]> {
  const directory = await openDirectory(splitUri(uri)).catch(ignoreNotFound);
  return directory ? Array.fromAsync(directory.keys()) : [];
}

async function remove(uri: string): Promise<void> {
  await openParent(uri)
    .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
    .catch(ignoreNotFound);
}

async function copy(sourceUri: string, destinationUri: string): Promise<void> {
  if (!(await getInfo(sourceUri))?.isDirectory) return writeFile(destinationUri, await readFile(sourceUri));
  await remove(destinationUri);
  await openDirectory(splitUri(destinationUri), true);
  for (const name of (await listDirectory(sourceUri)).map(encodeURIComponent)) {
    await copy(`${sourceUri}/${name}`, `${destinationUri}/${name}`);
  }
}

export function createBrowserFileStore(): StreamingFileStore {
  return {
    documentDirectoryUri: `${ROOT_URI}documents/`,
    cacheDirectoryUri: `${ROOT_URI}cache/`,
    getInfo,
    listDirectory,
    remove,
    copy,
    move: (sourceUri, destinationUri) => copy(sourceUri, destinationUri).then(() => remove(sourceUri)),
    readText: async (uri) => (await readFile(uri)).text(),
    readBytes: async (uri) => (await readFile(uri)).bytes(),
    readRange: async (uri, start, end) => (await readFile(uri)).slice(start, end).bytes(),
    write: (uri, content) => writeFile(uri, new Blob([content as BlobPart])),
    async writeChunks(uri, chunks) {
      const writable = await createWritable(uri);
      try {
        for await (const chunk of chunks) await writable.write(chunk as BufferSource);
      } finally {
        await writable.close();
      }
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    excludeFromCloudBackup: async () => undefined,
  };
}
