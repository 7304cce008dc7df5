import type { CatalogManifest } from '../api/types';
import type { TelemetryEventName, TelemetryProperties } from '../domain/telemetry';

export interface CatalogClient {
  fetchManifest: () => Promise<CatalogManifest>;
  /** `onProgress` receives the downloaded fraction, from 0 to 1. */
  downloadBundle: (url: string, onProgress: (fraction: number) => void) => Promise<Uint8Array>;
}

export interface Telemetry {
  track: (name: TelemetryEventName, properties?: TelemetryProperties) => void;
  captureError: (error: unknown, properties?: TelemetryProperties) => void;
}
