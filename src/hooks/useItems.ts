import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useAppContext } from './useAppContext';
import { USER_DATA_KEY, useUserDataQuery } from './useDatabase';
import { useSetting } from './useSettings';
import { countSetsByRootTheme, listItems } from '../database/itemRepository';
import { getValueTotals } from '../database/valuationRepository';
import { ITEM_PAGE_SIZE, type ItemFilter, type ItemSort, type ItemSummary } from '../domain/itemList';

function flattenPages({ pages }: InfiniteData<ItemSummary[]>): ItemSummary[] {
  return pages.flat();
}

export function usePagedItems(filter: ItemFilter, sort: ItemSort) {
  const { database } = useAppContext();
  return useInfiniteQuery({
    queryKey: [USER_DATA_KEY, 'pagedItems', filter, sort],
    queryFn: ({ pageParam }) => listItems(database, filter, sort, pageParam),
    initialPageParam: { offset: 0, limit: ITEM_PAGE_SIZE },
    // Each page doubles in size, so that a write after a long scroll refetches only a few pages.
    getNextPageParam: (page, _pages, { offset, limit }) =>
      page.length < limit ? undefined : { offset: offset + limit, limit: limit * 2 },
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

/** For a short list, such as the copies of one set or the pictures on a card. */
export function useItems(filter: ItemFilter, sort: ItemSort, limit = -1) {
  return useUserDataQuery(['items', filter, sort, limit], ({ database }) =>
    listItems(database, filter, sort, { offset: 0, limit }),
  );
}

export function useRootThemeCounts(filter: ItemFilter) {
  return useUserDataQuery(['rootThemeCounts', filter], ({ database }) =>
    countSetsByRootTheme(database, filter),
  );
}

export function useValueTotals(filter: ItemFilter) {
  const currency = useSetting('currency');
  return useUserDataQuery(['valueTotals', filter, currency], ({ database }) =>
    getValueTotals(database, filter, currency),
  );
}
