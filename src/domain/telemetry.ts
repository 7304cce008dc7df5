import type { UsageEvent } from '../api/types';

export type TelemetryEventName = UsageEvent['name'];

export interface TelemetryProperties {
  /** A route name. Never user data. */
  screen?: string;
}
