import type { Telemetry } from '../../platform/server';
import type { SettingsStore } from '../../store/settingsStore';

/** Reads the consent at each call. Without it the event is dropped, never queued. */
export function applyTelemetryConsent(telemetry: Telemetry, settings: SettingsStore): Telemetry {
  return {
    track(name, properties) {
      if (settings.getState().isAnalyticsEnabled) telemetry.track(name, properties);
    },
    captureError(error, properties) {
      if (settings.getState().isAnalyticsEnabled) telemetry.captureError(error, properties);
    },
  };
}
