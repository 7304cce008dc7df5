import { searchCatalogListings, searchMinifigListings } from '../database/catalogListingRepository';
import type { SqlExecutor } from '../platform/sqlite';
import { useUserDataQuery } from './useDatabase';

export const MAX_CATALOG_RESULT_COUNT = 100;

/** It stays the same object until the next search has finished, so a list that takes it renders once per keystroke. */
export interface FinishedSearch<Result> {
  /** Trimmed. */
  query: string;
  results: Result[];
}

type SearchFunction<Result> = (executor: SqlExecutor, query: string, limit: number) => Promise<Result[]>;

function useSearch<Result>(key: string[], text: string, search: SearchFunction<Result>) {
  const query = text.trim();
  return useUserDataQuery<FinishedSearch<Result>>(
    [...key, query],
    async ({ database }) => ({ query, results: await search(database, query, MAX_CATALOG_RESULT_COUNT) }),
    { keepsPreviousData: true },
  );
}

/** Searches the catalog's sets as the user types. A blank `text` has the results of `defaultQuery`. */
export function useSetSearch(text: string, defaultQuery = '') {
  return useSearch(['setSearch', defaultQuery], text, (executor, query, limit) =>
    searchCatalogListings(executor, query || defaultQuery, limit),
  );
}

/** Searches the catalog's figures as the user types. */
export function useMinifigSearch(text: string) {
  return useSearch(['minifigSearch'], text, searchMinifigListings);
}
