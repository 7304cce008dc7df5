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
  if (!/^[1-9]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const month = Number(text.slice(5, 7));
  // An impossible day or month rolls over into another month.
  return new Date(Number(text.slice(0, 4)), month - 1, Number(text.slice(8))).getMonth() === month - 1;
}
