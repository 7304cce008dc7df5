import { splitSearchTerms } from './text';

const MAX_TERM_COUNT = 8;
const MAX_SHORT_TERM_LENGTH = 2;

/**
 * Returns the strings that a search text, padded with a space on both sides, must contain. A short term that
 * qualifies another one must start a word, and a short number must be a whole word: "bin 3" excludes Bin 30.
 */
export function parseSearchTerms(query: string): string[] {
  const terms = splitSearchTerms(query).slice(0, MAX_TERM_COUNT);
  return terms.map((term) => {
    if (terms.length === 1 || term.length > MAX_SHORT_TERM_LENGTH) return term;
    return /^\d+$/.test(term) ? ` ${term} ` : ` ${term}`;
  });
}

/** `searchText` must be normalized. */
export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => ` ${searchText} `.includes(term));
}
