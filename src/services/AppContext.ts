import type { Database } from '../database/connection';
import { toCalendarDate, type CalendarDate, type Timestamp } from '../domain/dates';
import type { Services } from '../platform/Services';
import type { SettingsStore } from '../store/settingsStore';

/** The first parameter of every service function. Its `telemetry` sends only with the user's consent. */
export interface AppContext extends Services {
  database: Database;
  settings: SettingsStore;
}

export function getTimestamp(context: AppContext): Timestamp {
  return context.getCurrentTime().toISOString();
}

export function getToday(context: AppContext): CalendarDate {
  return toCalendarDate(context.getCurrentTime());
}
