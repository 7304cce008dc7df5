import { Gunzip } from 'fflate';
import {
  appendBundleChunk,
  finishCatalogFile,
  startCatalogFile,
  type CatalogRelease,
} from '../../database/catalog/catalogFileWriter';
import {
  assertBundleSize,
  CatalogUpdateError,
  MAX_BUNDLE_BYTES,
  MAX_UNCOMPRESSED_BUNDLE_BYTES,
} from '../../domain/catalogUpdate';
import type { ProgressListener } from '../../domain/progress';
import type { SqlExecutor, SqliteDriver } from '../../platform/sqlite';

/** Decompression blocks the JS thread, which is free again while SQLite stores each slice's output. */
const SLICE_BYTES = 8 * 1024;

/** The fraction of an installation's time that decompression takes. */
const DECOMPRESSION_PROGRESS_WEIGHT = 0.6;

/** SQLite's messages for SQLITE_FULL, SQLITE_IOERR and SQLITE_CANTOPEN. */
const STORAGE_ERROR_PATTERN = /disk is full|disk I\/O error|unable to open database/;

async function decompressBundle(
  connection: SqlExecutor,
  bundleBytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<void> {
  const chunks: Uint8Array[] = [];
  const gunzip = new Gunzip((chunk) => chunks.push(chunk));
  let byteCount = 0;
  for (let start = 0; start < bundleBytes.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    gunzip.push(bundleBytes.subarray(start, end), end >= bundleBytes.length);
    for (const chunk of chunks.splice(0).filter(({ length }) => length > 0)) {
      byteCount += chunk.length;
      assertBundleSize(byteCount, MAX_UNCOMPRESSED_BUNDLE_BYTES);
      await appendBundleChunk(connection, chunk);
    }
    onProgress((start / bundleBytes.length) * DECOMPRESSION_PROGRESS_WEIGHT);
  }
}

function classifyInstallError(error: unknown): CatalogUpdateError {
  if (error instanceof CatalogUpdateError) return error;
  const reason = STORAGE_ERROR_PATTERN.test(String(error)) ? 'storage' : 'corrupt';
  return new CatalogUpdateError(reason, `Bundle installation failed: ${String(error)}`, { cause: error });
}

/** Builds the database `fileName` from a gzip bundle, on its own connection. A failure leaves no file. */
export async function installCatalogBundle(
  sqlite: SqliteDriver,
  fileName: string,
  bundleBytes: Uint8Array,
  release: CatalogRelease,
  onProgress: ProgressListener = () => undefined,
): Promise<void> {
  assertBundleSize(bundleBytes.length, MAX_BUNDLE_BYTES);
  await sqlite.deleteDatabase(fileName);
  const connection = await sqlite.openConnection(fileName);
  try {
    await startCatalogFile(connection);
    await decompressBundle(connection, bundleBytes, onProgress);
    await finishCatalogFile(connection, release);
  } catch (error) {
    await connection.close();
    await sqlite.deleteDatabase(fileName);
    throw classifyInstallError(error);
  }
  await connection.close();
}
