import type { CatalogTheme } from './catalog';
import { matchesSearchTerms, parseSearchTerms } from './searchTerm';

/** The counts cover distinct catalog sets, and include those of the sub-themes. */
export interface ThemeProgress extends CatalogTheme {
  parentName: string | null;
  searchText: string;
  setCount: number;
  ownedSetCount: number;
  pieceCount: number;
  /** The picture of the largest owned set, or else of the largest set. */
  imageUrl: string | null;
}

/** Returns the direct sub-themes, or the top-level themes for null: the most owned first, then the largest. */
export function listChildThemes(themes: readonly ThemeProgress[], parentId: number | null): ThemeProgress[] {
  return themes
    .filter((theme) => theme.parentId === parentId)
    .sort((left, right) => right.ownedSetCount - left.ownedSetCount || right.pieceCount - left.pieceCount);
}

/** Matches the names of themes at every depth. The theme with the most sets is first. */
export function searchThemes(themes: readonly ThemeProgress[], query: string): ThemeProgress[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];
  return themes
    .filter(({ searchText }) => matchesSearchTerms(searchText, terms))
    .sort((left, right) => right.setCount - left.setCount);
}
