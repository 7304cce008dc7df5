import type { Language } from '../domain/settings';

/** Hermes has no Intl.DisplayNames, so the plural name is cut from a formatted amount. */
export function getCurrencyName(currency: string, language: Language): string {
  const format = new Intl.NumberFormat(language, { style: 'currency', currency, currencyDisplay: 'name' });
  const name = format
    .format(2)
    .replace(/2([.,]0+)?/, '')
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}
