const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing an Intl.NumberFormat costs far more than using one, so each is cached. */
export function getNumberFormat(
  language: string,
  style: 'decimal' | 'percent' | 'currency',
  currency?: string,
  isWhole = false,
) {
  const key = `${language} ${style} ${currency} ${isWhole}`;
  const cachedFormat = numberFormats.get(key);
  if (cachedFormat) return cachedFormat;
  const digits = isWhole && { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const numberFormat = new Intl.NumberFormat(language, { style, ...(currency && { currency }), ...digits });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}
