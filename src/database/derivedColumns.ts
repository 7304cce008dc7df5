import { createSortKey, normalizeSearchText } from '../domain/text';

export const DERIVED_ITEM_COLUMNS = ['nameSortKey', 'numberSortKey', 'searchText'] as const;

/** Sorts after every set number and figure number. */
const NO_NUMBER_SORT_KEY = '~';

/** Computes the columns by which SQL sorts and searches an item. */
export function deriveItemColumns(number: string | null, name: string, notes: string) {
  return {
    nameSortKey: createSortKey(name),
    numberSortKey: number === null ? NO_NUMBER_SORT_KEY : createSortKey(number),
    searchText: normalizeSearchText(`${number ?? ''} ${name} ${notes}`),
  };
}
