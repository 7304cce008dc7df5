import { splitSearchTerms } from './text';

const MAX_TERM_COUNT = 8;

export interface SearchTerm {
  text: string;
  /** True when the term must not be part of a longer number: "bin 3" excludes Bin 30 and set 31120. */
  isWholeNumber: boolean;
}

export function parseSearchTerms(query: string): SearchTerm[] {
  const texts = splitSearchTerms(query).slice(0, MAX_TERM_COUNT);
  return texts.map((text) => ({ text, isWholeNumber: texts.length > 1 && /^\d{1,2}$/.test(text) }));
}

/** `searchText` must be normalized. */
export function matchesSearchTerms(searchText: string, terms: readonly SearchTerm[]): boolean {
  return terms.every(({ text, isWholeNumber }) =>
    isWholeNumber ? searchText.split(/\D+/).includes(text) : searchText.includes(text),
  );
}
