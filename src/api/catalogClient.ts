import { z } from 'zod';
import { assertBundleSize, CatalogUpdateError, MAX_BUNDLE_BYTES } from '../domain/catalogUpdate';
import type { CatalogClient } from '../platform/server';
import { getWithIdleTimeout } from './getWithIdleTimeout';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';
import type { CatalogManifest } from './types';

/** React Native decodes a binary response from base64 on the JS thread, which a small range blocks only briefly. */
const RANGE_BYTES = 128 * 1024;
const PARTIAL_CONTENT_STATUS = 206;

const MANIFEST_SCHEMA: z.ZodType<CatalogManifest> = z.object({
  version: z.string().min(1),
  updatedAt: z.iso.datetime({ offset: true }),
  url: z.string().min(1),
  sha256: z.string().toLowerCase().length(64),
});

/** Returns the complete file's size from the Content-Range of a part that starts at `start`. */
function parseContentRange(header: unknown, start: number, partLength: number): number {
  const totalBytes = Number(new RegExp(`^bytes ${start}-\\d+/(\\d+)$`).exec(String(header))?.[1]);
  if (partLength > 0 && start + partLength <= totalBytes) return totalBytes;
  throw new CatalogUpdateError(
    'serverError',
    `Content-Range "${String(header)}" does not match the request.`,
  );
}

/** Every rejection is a CatalogUpdateError. */
export function createCatalogClient(
  apiUrl: string | undefined,
  timeoutMs = REQUEST_TIMEOUT_MS,
): CatalogClient {
  const client = createHttpClient(apiUrl);
  return {
    async fetchManifest() {
      const response = await getWithIdleTimeout(client, { url: '/catalog/manifest' }, timeoutMs);
      const { data, error } = MANIFEST_SCHEMA.safeParse(response.data);
      if (error) throw new CatalogUpdateError('serverError', 'The manifest is invalid.', { cause: error });
      return data;
    },

    async downloadBundle(url, onProgress) {
      let bundleBytes: Uint8Array | undefined;
      let start = 0;
      while (!bundleBytes || start < bundleBytes.length) {
        const headers = { Range: `bytes=${start}-${start + RANGE_BYTES - 1}` };
        const response = await getWithIdleTimeout<ArrayBuffer>(
          client,
          { url, headers, responseType: 'arraybuffer' },
          timeoutMs,
        );
        const part = new Uint8Array(response.data);
        // HTTP allows a server to ignore Range and send the complete file.
        if (response.status !== PARTIAL_CONTENT_STATUS) return part;

        const totalBytes = parseContentRange(response.headers['content-range'], start, part.length);
        assertBundleSize(totalBytes, MAX_BUNDLE_BYTES);
        bundleBytes ??= new Uint8Array(totalBytes);
        bundleBytes.set(part.subarray(0, bundleBytes.length - start), start);
        start += part.length;
        onProgress(start / totalBytes);
      }
      return bundleBytes;
    },
  };
}
