import type { CalendarDate, Timestamp } from './dates';
import { convertMoney, type DisplayAmount, type ExchangeRates } from './money';

export interface CatalogSet {
  setNum: string;
  name: string;
  year: number;
  themeId: number;
  themeName: string;
  numParts: number;
  imageUrl: string | null;
  /** Cents by currency code. */
  retailPriceCents: Readonly<Record<string, number>>;
  retireDate: CalendarDate | null;
  resaleSealedUsdCents: number | null;
  resaleUsedUsdCents: number | null;
}

export interface CatalogTheme {
  id: number;
  name: string;
  parentId: number | null;
}

export interface CatalogMinifig {
  figNum: string;
  name: string;
  imageUrl: string | null;
}

export interface CatalogInfo {
  version: string;
  updatedAt: Timestamp;
  setCount: number;
}

/** The order in which a listed price is chosen for conversion. */
const REFERENCE_CURRENCIES = ['USD', 'EUR', 'GBP'];

/** Returns the catalog's price in `currency`, or else a converted one. */
export function getRetailPrice(
  retailPriceCents: CatalogSet['retailPriceCents'],
  currency: string,
  rates: ExchangeRates,
): DisplayAmount | null {
  for (const sourceCurrency of [currency, ...REFERENCE_CURRENCIES, ...Object.keys(retailPriceCents)]) {
    const cents = retailPriceCents[sourceCurrency];
    const price =
      cents === undefined ? null : convertMoney({ cents, currency: sourceCurrency }, currency, rates);
    if (price) return price;
  }
  return null;
}

/** The thumbnail form is not documented by the image host, so callers keep `imageUrl` as a fallback. */
export function getThumbnailUrl(imageUrl: string): string {
  if (!imageUrl.includes('/media/')) return imageUrl;
  return `${imageUrl.replace('/media/', '/media/thumbs/')}/320x320p.jpg`;
}
