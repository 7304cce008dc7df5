import type { TFunction } from 'i18next';
import type { ItemCounts } from '../domain/locationTree';
import { formatSetNumber } from '../domain/setNumber';
import type { ValueTotals } from '../domain/valuation';

/** Joins the parts that are present with the separator of a subtitle line. */
export function joinDetails(parts: readonly (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Prevents a line break between a number and the word that follows it, as in "2,164 pieces". */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?!·)/g, '$1\u00A0');
}

/** Returns, for example, "128 sets · 46 minifigures". */
export function describeItemCounts(t: TFunction, { setCount, minifigCount }: ItemCounts): string {
  const description = joinDetails([
    setCount > 0 && t('common.setCount', { count: setCount }),
    minifigCount > 0 && t('common.minifigCount', { count: minifigCount }),
  ]);
  return description || t('common.nothingYet');
}

interface SetFacts {
  setNum: string;
  themeName?: string | null;
  year?: number | null;
  numParts?: number | null;
}

/** Returns, for example, "21325 · Ideas · 2021 · 2,164 pieces". */
export function describeSet(t: TFunction, { setNum, themeName, year, numParts }: SetFacts): string {
  return joinDetails([
    formatSetNumber(setNum),
    themeName,
    year,
    numParts && t('common.pieceCount', { count: numParts }),
  ]);
}

/** Says what the totals leave out. It is empty when they are complete. */
export function describeOmissions(
  t: TFunction,
  { unvaluedItemCount, unconvertedPriceCount }: ValueTotals,
): string {
  const sentences = [
    unvaluedItemCount > 0 && t('stats.unvalued', { count: unvaluedItemCount }),
    unconvertedPriceCount > 0 && t('stats.unconverted', { count: unconvertedPriceCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}
