import { isCalendarDate, type CalendarDate } from '../dates';
import { foldText } from '../text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The prefixes of each month's name in the four languages, without accents. */
const MONTH_PATTERNS = [
  'jan|ene',
  'feb|fev',
  'mar|mrz',
  'apr|abr|avr',
  'ma[yi]',
  'jun|juin',
  'jul|juil',
  'aug|ago|aou',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]|dic',
].map((prefixes) => new RegExp(`\\b(${prefixes})`));

const TIME_PATTERN = /(?:t|,?\s+)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST_PATTERN = /^(\d{4})([-/.])(\d{1,2})\2(\d{1,2})$|^(\d{4})()(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})$/;
const SERIAL_PATTERN = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MS_PER_DAY = 86_400_000;

/** Two-digit years from this value belong to the twentieth century. */
const CENTURY_PIVOT = 50;
const YEAR_PATTERN = /^(19|20)\d\d$/;

function buildDate(yearText = '', month = '', day = ''): CalendarDate | null {
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return YEAR_PATTERN.test(year) && isCalendarDate(date) ? date : null;
}

function readNamedMonthDate(text: string): CalendarDate | null {
  // The last match counts, because a leading weekday can resemble a month: "mardi", "martes".
  const months = text
    .split(/[^a-z]+/)
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)));
  const monthIndex = months.filter((index) => index >= 0).pop();
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (monthIndex === undefined || !first || !second || otherNumbers.length > 0) return null;
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  return buildDate(year, String(monthIndex + 1), day);
}

/** The date that a text denotes in each order. Both are equal when the order does not matter. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

export function readDate(input: string): DateReadings {
  const text = foldText(input).replace(TIME_PATTERN, '');
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (yearLastMatch) {
    const [, first, separator, second, year] = yearLastMatch;
    const dayFirst = buildDate(year, second, first);
    const monthFirst = buildDate(year, first, second);
    // A date with points has the day first wherever it is customary.
    return { dayFirst, monthFirst: separator === '.' ? (dayFirst ?? monthFirst) : monthFirst };
  }
  const date = readUnorderedDate(text);
  return { dayFirst: date, monthFirst: date };
}

function readUnorderedDate(text: string): CalendarDate | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [year, , month, day] = yearFirstMatch.slice(yearFirstMatch[1] ? 1 : 5);
    return buildDate(year, month, day);
  }
  if (!SERIAL_PATTERN.test(text)) return readNamedMonthDate(text);
  return formatUtcDate(new Date(SERIAL_EPOCH_MS + parseInt(text, 10) * MS_PER_DAY));
}

/** A spreadsheet's date has no time zone; its serial number is converted as if it were UTC. */
export function formatUtcDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 10);
}

/** Returns the only order in which the date exists, or null when both or neither fit. */
export function inferDateOrder({ dayFirst, monthFirst }: DateReadings): DateOrder | null {
  if ((dayFirst === null) === (monthFirst === null)) return null;
  return dayFirst === null ? 'monthFirst' : 'dayFirst';
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** `order` applies only to an ambiguous date, which gives null without it. */
export function selectDate(readings: DateReadings, order: DateOrder | null): CalendarDate | null {
  if (isAmbiguousDate(readings)) return order && readings[order];
  return readings.dayFirst ?? readings.monthFirst;
}
