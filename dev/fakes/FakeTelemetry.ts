import type { TelemetryEventName, TelemetryProperties } from '../../src/domain/telemetry';
import type { Telemetry } from '../../src/platform/server';

type RecordedEvent =
  | { type: 'event'; name: TelemetryEventName; properties?: TelemetryProperties }
  | { type: 'error'; error: unknown; properties?: TelemetryProperties };

export interface FakeTelemetry extends Telemetry {
  events: RecordedEvent[];
}

export function createFakeTelemetry(): FakeTelemetry {
  const fake: FakeTelemetry = {
    events: [],
    track: (name, properties) => void fake.events.push({ type: 'event', name, properties }),
    captureError: (error, properties) => void fake.events.push({ type: 'error', error, properties }),
  };
  return fake;
}
