import { useIsFocused } from '@react-navigation/native';
import { countSetsByRootTheme, listItems } from '../database/itemRepository';
import { getValueTotals } from '../database/valuationRepository';
import type { ItemFilter, ItemSort } from '../domain/itemList';
import { useUserDataQuery } from './useDatabase';
import { usePagedQuery } from './usePagedQuery';
import { useSetting } from './useSettings';

export function usePagedItems(filter: ItemFilter, sort: ItemSort) {
  return usePagedQuery(['pagedItems', filter, sort], ({ database }, range) =>
    listItems(database, filter, sort, range),
  );
}

/** For a short list, such as the copies of one set or the pictures on a card. */
export function useItems(filter: ItemFilter, sort: ItemSort, limit = -1, offset = 0) {
  return useUserDataQuery(
    ['items', filter, sort, limit, offset],
    ({ database }) => listItems(database, filter, sort, { offset, limit }),
    { subscribed: useIsFocused() },
  );
}

export function useRootThemeCounts(filter: ItemFilter) {
  return useUserDataQuery(['rootThemeCounts', filter], ({ database }) =>
    countSetsByRootTheme(database, filter),
  );
}

export function useValueTotals(filter: ItemFilter) {
  const currency = useSetting('currency');
  return useUserDataQuery(
    ['valueTotals', filter, currency],
    ({ database }) => getValueTotals(database, filter, currency),
    { subscribed: useIsFocused() },
  );
}
