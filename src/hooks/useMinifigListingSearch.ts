import { useDeferredValue } from 'react';
import { searchCatalogMinifigs } from '../database/catalog/catalogMinifigRepository';
import { filterOwnedFigNums } from '../database/ownershipRepository';
import { MAX_CATALOG_RESULT_COUNT } from './useCatalogSearch';
import { useUserDataQuery } from './useDatabase';

/** Searches the catalog's figures as the user types, and marks those that are owned. */
export function useMinifigListingSearch(query: string) {
  const searchQuery = useDeferredValue(query.trim());
  return useUserDataQuery(
    ['minifigListingSearch', searchQuery],
    async ({ database }) => {
      const minifigs = await searchCatalogMinifigs(database, searchQuery, MAX_CATALOG_RESULT_COUNT);
      const ownedFigNums = await filterOwnedFigNums(
        database,
        minifigs.map(({ figNum }) => figNum),
      );
      return minifigs.map((minifig) => ({ ...minifig, isOwned: ownedFigNums.includes(minifig.figNum) }));
    },
    { keepsPreviousData: true },
  );
}
