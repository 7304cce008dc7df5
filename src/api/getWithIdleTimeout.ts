import { isAxiosError, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { CatalogUpdateError, MAX_BUNDLE_BYTES } from '../domain/catalogUpdate';

/** Aborts after `timeoutMs` without received data. The `timeout` of axios limits the total time instead. */
export async function getWithIdleTimeout<Body>(
  client: AxiosInstance,
  config: AxiosRequestConfig,
  timeoutMs: number,
): Promise<AxiosResponse<Body>> {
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
    return await client.request<Body>({
      ...config,
      signal: controller.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        // axios throttles these events, so the last one can arrive after the request has settled.
        if (timer === undefined) return;
        restartTimer();
        if (Math.max(loaded, total) > MAX_BUNDLE_BYTES) {
          abortRequest(new CatalogUpdateError('tooLarge', `Response exceeds ${MAX_BUNDLE_BYTES} bytes.`));
        }
      },
    });
  } catch (error) {
    const hasErrorStatus = isAxiosError(error) && (error.response?.status ?? 0) >= 300;
    const reason = hasErrorStatus ? 'serverError' : 'unreachable';
    throw abortError ?? new CatalogUpdateError(reason, `GET ${config.url} failed.`, { cause: error });
  } finally {
    clearTimeout(timer);
    timer = undefined;
  }
}
