import { useDeferredValue } from 'react';
import { searchCatalogListings } from '../database/catalogListingRepository';
import { useUserDataQuery } from './useDatabase';

export const MAX_CATALOG_RESULT_COUNT = 100;

/** Searches the catalog's sets as the user types. A blank `query` gives no results. */
export function useCatalogSearch(query: string) {
  const searchQuery = useDeferredValue(query.trim());
  return useUserDataQuery(
    ['catalogSearch', searchQuery],
    ({ database }) => searchCatalogListings(database, searchQuery, MAX_CATALOG_RESULT_COUNT),
    { keepsPreviousData: true },
  );
}
