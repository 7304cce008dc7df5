import type { TFunction } from 'i18next';
import type { ItemCounts } from '../domain/locationTree';
import { formatSetNumber } from '../domain/setNumber';

/** Joins the parts that are present with the separator of a subtitle line. */
export function joinDetails(parts: readonly (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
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
