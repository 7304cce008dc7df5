import { Inflate, Zip, ZipPassThrough } from 'fflate';
import type { Archive } from '../../../src/platform/files';
import { getFileSize, readChunks, type StreamingFileStore } from '../StreamingFileStore';
import { readDataOffset, readZipEntries, type ZipEntry } from './readZipEntries';

const NO_BYTES = new Uint8Array(0);

function joinUri(directoryUri: string, relativePath: string): string {
  return `${directoryUri.replace(/\/$/, '')}/${relativePath.split('/').map(encodeURIComponent).join('/')}`;
}

async function* listFilePaths(
  files: StreamingFileStore,
  rootUri: string,
  prefix = '',
): AsyncGenerator<string> {
  for (const name of await files.listDirectory(joinUri(rootUri, prefix))) {
    const info = await files.getInfo(joinUri(rootUri, prefix + name));
    if (info?.isDirectory) yield* listFilePaths(files, rootUri, `${prefix}${name}/`);
    else yield prefix + name;
  }
}

/** Entries are stored without compression, so that a benchmark does not measure a JS deflate. */
async function* generateZipChunks(files: StreamingFileStore, directoryUri: string) {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for await (const filePath of listFilePaths(files, directoryUri)) {
    const uri = joinUri(directoryUri, filePath);
    const entry = new ZipPassThrough(filePath);
    zip.add(entry);
    for await (const chunk of readChunks(files, uri, 0, await getFileSize(files, uri))) {
      entry.push(chunk);
      yield* pendingChunks.splice(0);
    }
    entry.push(NO_BYTES, true);
  }
  zip.end();
  yield* pendingChunks;
}

async function* generateEntryChunks(files: StreamingFileStore, zipUri: string, entry: ZipEntry) {
  const pendingChunks: Uint8Array[] = [];
  // fflate exposes its CRC-32 only through an entry stream.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = (_error, chunk) => void pendingChunks.push(chunk);
  const decoder = entry.isDeflated
    ? new Inflate((chunk, isFinal) => checksum.push(chunk, isFinal))
    : checksum;

  const start = await readDataOffset(files, zipUri, entry);
  for await (const chunk of readChunks(files, zipUri, start, start + entry.compressedBytes)) {
    decoder.push(chunk);
    yield* pendingChunks.splice(0);
  }
  decoder.push(NO_BYTES, true);
  yield* pendingChunks;
  if (checksum.crc >>> 0 !== entry.crc) throw new Error(`Entry ${entry.name} fails its CRC check.`);
}

/** Reads and writes real zip files, and rejects the same archives as react-native-zip-archive. */
export function createFakeArchive(files: StreamingFileStore): Archive {
  return {
    zipDirectory: (sourceUri, zipUri) => files.writeChunks(zipUri, generateZipChunks(files, sourceUri)),

    async readSummary(zipUri) {
      const entries = await readZipEntries(files, zipUri);
      return {
        entryCount: entries.length,
        uncompressedBytes: entries.reduce((sum, entry) => sum + entry.uncompressedBytes, 0),
      };
    },

    async unzip(zipUri, destinationUri) {
      for (const entry of await readZipEntries(files, zipUri)) {
        const entryUri = new URL(joinUri(destinationUri, entry.name)).href;
        if (!entryUri.startsWith(new URL(joinUri(destinationUri, '')).href)) {
          throw new Error(`Entry ${entry.name} resolves outside ${destinationUri}.`);
        }
        if (entry.name.endsWith('/')) continue;
        await files.writeChunks(entryUri, generateEntryChunks(files, zipUri, entry));
      }
    },
  };
}
