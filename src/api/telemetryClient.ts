import type { Telemetry } from '../platform/server';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';
import type { TelemetryMessage } from './types';

const ERROR_CLASS_PATTERN = /^[A-Za-z][A-Za-z0-9]{0,39}$/;

/** An error's message and stack can contain user data, so only its class name leaves the device. */
function getErrorClass(error: unknown): string {
  return error instanceof Error && ERROR_CLASS_PATTERN.test(error.name) ? error.name : 'UnknownError';
}

export function createTelemetryClient(apiUrl: string | undefined, appVersion: string): Telemetry {
  const client = createHttpClient(apiUrl);

  function postMessage(message: TelemetryMessage): void {
    // A message that fails is dropped: there is no queue and no retry.
    client.post('/telemetry', message, { timeout: REQUEST_TIMEOUT_MS }).catch(() => undefined);
  }

  return {
    track: (name, properties) => postMessage({ type: 'event', name, screen: properties?.screen, appVersion }),
    captureError: (error, properties) =>
      postMessage({
        type: 'error',
        errorClass: getErrorClass(error),
        screen: properties?.screen ?? null,
        appVersion,
      }),
  };
}
