import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import type { CalendarDate } from '../domain/dates';
import { roundMoney, type DisplayAmount, type Money } from '../domain/money';
import type { Language } from '../domain/settings';
import { getTranslator } from '.';
import { getNumberFormat } from './numberFormats';

dayjs.extend(localizedFormat);

/** Hermes on iOS has no `signDisplay`. */
function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

export function createFormatters(language: Language) {
  const t = getTranslator(language);

  /** Omits the decimals of a whole amount. */
  function formatMoney({ cents, currency }: Money): string {
    return getNumberFormat(language, 'currency', currency, cents % 100 === 0).format(cents / 100);
  }

  /** The returned function also accepts a Timestamp, and shows its local date. */
  const formatDateAs = (pattern: string) => (date: CalendarDate) =>
    dayjs(date).locale(language).format(pattern);

  return {
    formatMoney,
    /** Always shows the currency's decimals, for a column of amounts. */
    formatExactMoney: ({ cents, currency }: Money) =>
      getNumberFormat(language, 'currency', currency).format(cents / 100),
    /** Rounds to whole units, for totals. */
    formatRoundedMoney: (money: Money) => formatMoney(roundMoney(money)),
    formatSignedMoney: (money: Money) =>
      getSign(money.cents) + formatMoney({ ...money, cents: Math.abs(money.cents) }),
    /** Labels an estimate or a conversion as approximate. */
    formatAmount: (amount: DisplayAmount) =>
      amount.isApproximate ? t('common.approximate', { amount: formatMoney(amount) }) : formatMoney(amount),
    formatNumber: (value: number) => getNumberFormat(language, 'decimal').format(value),
    formatSignedPercent: (ratio: number) =>
      getSign(Math.round(ratio * 100)) + getNumberFormat(language, 'percent').format(Math.abs(ratio)),
    formatDate: formatDateAs('ll'),
    formatLongDate: formatDateAs('LL'),
    formatMonthYear: formatDateAs('MMM YYYY'),
    formatMonth: formatDateAs('MMMM'),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
