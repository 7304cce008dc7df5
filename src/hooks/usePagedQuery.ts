import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import type { PageRange } from '../database/itemRepository';
import { ITEM_PAGE_SIZE } from '../domain/itemList';
import type { AppContext } from '../services/AppContext';
import { useAppContext } from './useAppContext';
import { USER_DATA_KEY } from './useDatabase';

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

/** For a long list that reads user data. `data` holds the rows of all loaded pages. */
export function usePagedQuery<Row>(
  key: QueryKey,
  loadPage: (context: AppContext, range: PageRange) => Promise<Row[]>,
) {
  const context = useAppContext();
  return useInfiniteQuery({
    queryKey: [USER_DATA_KEY, ...key],
    queryFn: ({ pageParam }) => loadPage(context, pageParam),
    initialPageParam: { offset: 0, limit: ITEM_PAGE_SIZE },
    // Each page doubles in size, so that a write after a long scroll refetches only a few pages.
    getNextPageParam: (page, _pages, { offset, limit }) =>
      page.length < limit ? undefined : { offset: offset + limit, limit: limit * 2 },
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    // A hidden list refetches when it returns, so that a write does not wait for it.
    subscribed: useIsFocused(),
  });
}
