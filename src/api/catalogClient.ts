import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { CatalogUpdateError, MAX_BUNDLE_BYTES } from '../domain/catalogUpdate';
import type { CatalogClient } from '../platform/server';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';
import type { CatalogManifest } from './types';

const MANIFEST_SCHEMA: z.ZodType<CatalogManifest> = z.object({
  version: z.string().min(1),
  updatedAt: z.iso.datetime({ offset: true }),
  url: z.string().min(1),
  sha256: z.string().toLowerCase().length(64),
});

/** Aborts after `timeoutMs` without received data. The `timeout` of axios limits the total time instead. */
async function getWithIdleTimeout<Body>(
  client: AxiosInstance,
  config: AxiosRequestConfig,
  timeoutMs: number,
): Promise<Body> {
  const controller = new AbortController();
  let abortError: CatalogUpdateError | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function abortRequest(error: CatalogUpdateError): void {
    abortError = error;
    controller.abort();
  }

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(
      () => abortRequest(new CatalogUpdateError('timeout', `No data received for ${timeoutMs} ms.`)),
      timeoutMs,
    );
  }

  restartTimer();
  try {
    const response = await client.request<Body>({
      ...config,
      signal: controller.signal,
      onDownloadProgress(event) {
        // axios throttles these events, so the last one can arrive after the request has settled.
        if (timer === undefined) return;
        restartTimer();
        config.onDownloadProgress?.(event);
        if (Math.max(event.loaded, event.total ?? 0) > MAX_BUNDLE_BYTES) {
          abortRequest(new CatalogUpdateError('tooLarge', `Response exceeds ${MAX_BUNDLE_BYTES} bytes.`));
        }
      },
    });
    return response.data;
  } catch (error) {
    const isRefused = isAxiosError(error) && (error.response?.status ?? 0) >= 300;
    const reason = isRefused ? 'serverError' : 'unreachable';
    throw abortError ?? new CatalogUpdateError(reason, `GET ${config.url} failed.`, { cause: error });
  } finally {
    clearTimeout(timer);
    timer = undefined;
  }
}

/** Every rejection is a CatalogUpdateError. */
export function createCatalogClient(
  apiUrl: string | undefined,
  timeoutMs = REQUEST_TIMEOUT_MS,
): CatalogClient {
  const client = createHttpClient(apiUrl);
  return {
    async fetchManifest() {
      const body = await getWithIdleTimeout(client, { url: '/catalog/manifest' }, timeoutMs);
      const { data, error } = MANIFEST_SCHEMA.safeParse(body);
      if (error) throw new CatalogUpdateError('serverError', 'The manifest is invalid.', { cause: error });
      return data;
    },
    async downloadBundle(url, onProgress) {
      const body = await getWithIdleTimeout<ArrayBuffer>(
        client,
        { url, responseType: 'arraybuffer', onDownloadProgress: ({ progress }) => onProgress(progress ?? 0) },
        timeoutMs,
      );
      return new Uint8Array(body);
    },
  };
}
