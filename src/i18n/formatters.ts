import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import { getTranslator } from '.';
import type { CalendarDate } from '../domain/dates';
import type { DisplayAmount, Money } from '../domain/money';
import type { Language } from '../domain/settings';

dayjs.extend(localizedFormat);

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing an Intl.NumberFormat costs far more than using one, so each is cached. */
function formatWithOptions(language: Language, value: number, options: Intl.NumberFormatOptions): string {
  const key = language + JSON.stringify(options);
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(language, options);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

/** Hermes on iOS has no `signDisplay`. */
function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

export function createFormatters(language: Language) {
  const t = getTranslator(language);

  /** Omits the decimals of a whole amount. */
  function formatMoney({ cents, currency }: Money): string {
    const digits = cents % 100 === 0 ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
    return formatWithOptions(language, cents / 100, { style: 'currency', currency, ...digits });
  }

  /** The returned function also accepts a Timestamp, and shows its local date. */
  const formatDateAs = (pattern: string) => (date: CalendarDate  ) =>
    dayjs(date).locale(language).format(pattern);

  return {
    formatMoney,
    /** Rounds to whole units, for totals. */
    formatRoundedMoney: (money: Money) =>
      formatMoney({ ...money, cents: Math.round(money.cents / 100) * 100 }),
    formatSignedMoney: (money: Money) =>
      getSign(money.cents) + formatMoney({ ...money, cents: Math.abs(money.cents) }),
    /** Labels an estimate or a conversion as approximate. */
    formatAmount: (amount: DisplayAmount) =>
      amount.isApproximate ? t('common.approximate', { amount: formatMoney(amount) }) : formatMoney(amount),
    formatNumber: (value: number) => formatWithOptions(language, value, {}),
    formatSignedPercent: (ratio: number) =>
      getSign(Math.round(ratio * 100)) + formatWithOptions(language, Math.abs(ratio), { style: 'percent' }),
    formatDate: formatDateAs('ll'),
    formatLongDate: formatDateAs('LL'),
    formatMonthYear: formatDateAs('MMM YYYY'),
    formatMonth: formatDateAs('MMMM'),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
