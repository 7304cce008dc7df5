import { MAX_AMOUNT_CENTS } from '../limits';

export type DecimalSeparator = '.' | ',';

/** The currencies that each mark can denote, the most common first. */
const CURRENCIES_BY_MARK: Record<string, readonly string[]> = {
  '€': ['EUR'],
  euro: ['EUR'],
  euros: ['EUR'],
  '£': ['GBP'],
  us$: ['USD'],
  $us: ['USD'],
  ca$: ['CAD'],
  c$: ['CAD'],
  au$: ['AUD'],
  a$: ['AUD'],
  nz$: ['NZD'],
  r$: ['BRL'],
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD'],
  '¥': ['JPY', 'CNY'],
  kr: ['SEK', 'DKK', 'NOK', 'ISK'],
  zł: ['PLN'],
  kč: ['CZK'],
  '₹': ['INR'],
  '₩': ['KRW'],
};

const CURRENCY_CODES = `eur|usd|gbp|chf|cad|aud|nzd|jpy|cny|sek|dkk|nok|isk|pln|czk|huf|ron|brl|mxn|sgd|hkd|inr|krw|zar`;
const MARK = `${Object.keys(CURRENCIES_BY_MARK).join('|').replace(/\$/g, '\\$')}|${CURRENCY_CODES}`;
const LEADING_MARK_PATTERN = new RegExp(`^(${MARK})(?![a-z])`, 'i');
const TRAILING_MARK_PATTERN = new RegExp(`(?:^|[^a-z])(${MARK})$`, 'i');

/** Separates a leading or trailing currency mark from `input`. `currencies` is empty without a mark. */
export function splitCurrency(input: string): { text: string; currencies: readonly string[] } {
  const text = input.trim();
  const leadingMark = LEADING_MARK_PATTERN.exec(text)?.[1];
  const mark = leadingMark ?? TRAILING_MARK_PATTERN.exec(text)?.[1];
  if (mark === undefined) return { text, currencies: [] };
  return {
    text: (leadingMark ? text.slice(mark.length) : text.slice(0, -mark.length)).trim(),
    currencies: CURRENCIES_BY_MARK[mark.toLowerCase()] ?? [mark.toUpperCase()],
  };
}

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^\+?(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(?:(\d*)|[-–]+))?$/,
  ',': /^\+?(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(?:(\d*)|[-–]+))?$/,
};

function readNumber(text: string, separator: DecimalSeparator): number | null {
  const match = NUMBER_PATTERNS[separator].exec(text);
  if (!match || !/\d/.test(text)) return null;
  return Number(`0${match[1]?.replace(/\D/g, '')}.${match[2] ?? ''}0`);
}

/** Returns the only decimal separator with which `text` is a number, or null when both or neither fit. */
export function inferDecimalSeparator(text: string): DecimalSeparator | null {
  const isPointNumber = readNumber(text, '.') !== null;
  if (isPointNumber === (readNumber(text, ',') !== null)) return null;
  return isPointNumber ? '.' : ',';
}

/** `separator` applies only to text that has two readings, such as "1.234". */
export function parseDecimal(text: string, separator: DecimalSeparator | null): number | 'ambiguous' | null {
  const pointValue = readNumber(text, '.');
  const commaValue = readNumber(text, ',');
  if (pointValue === null || commaValue === null || pointValue === commaValue)
    return pointValue ?? commaValue;
  if (separator === null) return 'ambiguous';
  return separator === '.' ? pointValue : commaValue;
}

/** Rounds to cents. Returns null outside the range of an amount. */
export function roundToCents(value: number): number | null {
  const cents = Math.round(value * 100);
  return value >= 0 && cents <= MAX_AMOUNT_CENTS ? cents : null;
}

/** A formula's result has many decimals and is rounded. Three to five decimals were typed, and are invalid. */
export function parseCents(text: string, separator: DecimalSeparator | null): number | 'ambiguous' | null {
  const value = parseDecimal(text, separator);
  if (typeof value !== 'number') return value;
  return /\.\d{3,5}$/.test(String(value)) ? null : roundToCents(value);
}
