import type { CatalogManifest } from '../api/types';
import type { ProgressListener } from '../domain/progress';
import type { TelemetryEventName, TelemetryProperties } from '../domain/telemetry';

export interface CatalogClient {
  fetchManifest: () => Promise<CatalogManifest>;
  downloadBundle: (url: string, onProgress: ProgressListener) => Promise<Uint8Array>;
}

export interface Telemetry {
  track: (name: TelemetryEventName, properties?: TelemetryProperties) => void;
  captureError: (error: unknown, properties?: TelemetryProperties) => void;
}
