import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { StreamingFileStore } from '../fakes/StreamingFileStore';

export interface NodeFileStore extends StreamingFileStore {
  /** The value that `getFreeBytes` reports. */
  freeBytes: number;
  isExcludedFromCloudBackup: boolean;
}

function createParentDirectory(uri: string): string {
  const filePath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

function createDirectoryUri(directory: string): string {
  fs.mkdirSync(directory, { recursive: true });
  return `${pathToFileURL(directory).href}/`;
}

function removePath(uri: string): void {
  fs.rmSync(fileURLToPath(uri), { recursive: true, force: true });
}

/** Removes `destinationUri` and returns its path. A missing `sourceUri` throws before the removal. */
function prepareDestination(sourceUri: string, destinationUri: string): string {
  fs.accessSync(fileURLToPath(sourceUri));
  removePath(destinationUri);
  return createParentDirectory(destinationUri);
}

async function readRange(uri: string, start: number, end: number): Promise<Uint8Array> {
  const descriptor = fs.openSync(fileURLToPath(uri), 'r');
  try {
    const bytes = new Uint8Array(end - start);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, start));
  } finally {
    fs.closeSync(descriptor);
  }
}

async function writeChunks(uri: string, chunks: AsyncIterable<Uint8Array>): Promise<void> {
  const descriptor = fs.openSync(createParentDirectory(uri), 'w');
  try {
    for await (const chunk of chunks) fs.writeFileSync(descriptor, chunk);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Every call is synchronous inside, so that it also settles under fake timers. */
export function createNodeFileStore(directory: string): NodeFileStore {
  const store: NodeFileStore = {
    documentDirectoryUri: createDirectoryUri(path.join(directory, 'documents')),
    cacheDirectoryUri: createDirectoryUri(path.join(directory, 'cache')),
    freeBytes: 64e9,
    isExcludedFromCloudBackup: false,
    readRange,
    writeChunks,
    async getInfo(uri) {
      const stats = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      if (!stats) return null;
      return { sizeBytes: stats.isDirectory() ? 0 : stats.size, isDirectory: stats.isDirectory() };
    },
    readBytes: async (uri) => readRange(uri, 0, fs.statSync(fileURLToPath(uri)).size),
    readText: async (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8'),
    write: async (uri, content) => fs.writeFileSync(createParentDirectory(uri), content),
    copy: async (sourceUri, destinationUri) =>
      fs.cpSync(fileURLToPath(sourceUri), prepareDestination(sourceUri, destinationUri), { recursive: true }),
    move: async (sourceUri, destinationUri) =>
      fs.renameSync(fileURLToPath(sourceUri), prepareDestination(sourceUri, destinationUri)),
    remove: async (uri) => removePath(uri),
    listDirectory: async (uri) =>
      fs.existsSync(fileURLToPath(uri)) ? Array.from(fs.readdirSync(fileURLToPath(uri))) : [],
    getFreeBytes: async () => store.freeBytes,
    async excludeFromCloudBackup() {
      store.isExcludedFromCloudBackup = true;
    },
  };
  return store;
}
