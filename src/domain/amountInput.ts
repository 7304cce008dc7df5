import { MAX_AMOUNT_CENTS } from './limits';
import type { Language } from './settings';

export type AmountError = 'amountInvalid' | 'amountNegative' | 'amountTooPrecise' | 'amountTooLarge';

/** Empty text is valid and gives null cents: no amount, which differs from 0. */
type ParsedAmount = { status: 'valid'; cents: number | null } | { status: 'invalid'; error: AmountError };

const AMOUNT_PATTERN = /^([-−]?)(\d*)(?:[.,](\d*))?$/;

/** Accepts a decimal comma or point in every language, and therefore no thousands separator. */
export function parseAmountInput(input: string): ParsedAmount {
  const text = input.trim();
  if (text === '') return { status: 'valid', cents: null };
  const [, sign, units = '', decimals = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  if (units + decimals === '') return { status: 'invalid', error: 'amountInvalid' };
  if (sign) return { status: 'invalid', error: 'amountNegative' };
  if (decimals.length > 2) return { status: 'invalid', error: 'amountTooPrecise' };
  const cents = Number(units + decimals.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS
    ? { status: 'invalid', error: 'amountTooLarge' }
    : { status: 'valid', cents };
}

/** The inverse of `parseAmountInput`, with the decimal separator of `language`. */
export function formatAmountInput(cents: number | null, language: Language): string {
  if (cents === null) return '';
  const text = (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
  return language === 'en' ? text : text.replace('.', ',');
}
