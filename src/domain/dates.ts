import dayjs from 'dayjs';

/** A local calendar date, `YYYY-MM-DD`. It never passes through UTC. */
export type CalendarDate = string;

/** An instant in ISO 8601, UTC. */
export type Timestamp = string;

export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns local midnight of `date`. */
export function toLocalDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

export function isCalendarDate(text: string): boolean {
  // dayjs rolls an overflowing day into the next month, which the round trip detects.
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toCalendarDate(toLocalDate(text)) === text;
}
