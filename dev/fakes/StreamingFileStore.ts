import type { FileStore } from '../../src/platform/files';

const CHUNK_BYTES = 256 * 1024;

/** The additional operations with which a fake processes a file that does not fit in memory. */
export interface StreamingFileStore extends FileStore {
  readRange: (uri: string, start: number, end: number) => Promise<Uint8Array>;
  writeChunks: (uri: string, chunks: AsyncIterable<Uint8Array>) => Promise<void>;
}

export async function* readChunks(files: StreamingFileStore, uri: string, start: number, end: number) {
  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    yield await files.readRange(uri, offset, Math.min(offset + CHUNK_BYTES, end));
  }
}

export async function getFileSize(files: FileStore, uri: string): Promise<number> {
  const info = await files.getInfo(uri);
  if (!info) throw new Error(`File ${uri} does not exist.`);
  return info.sizeBytes;
}

/** Returns a URI in the cache directory that no other file has. */
export function createCacheUri(files: FileStore, fileName: string): string {
  return `${files.cacheDirectoryUri}${crypto.randomUUID()}/${encodeURIComponent(fileName)}`;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}
