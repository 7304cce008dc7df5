import { useIsFocused } from '@react-navigation/native';
import { getYearSummary, listActiveYears } from '../database/yearSummaryRepository';
import type { ItemFilter } from '../domain/itemList';
import { loadStats } from '../services/stats/loadStats';
import { useUserDataQuery } from './useDatabase';
import { useSetting } from './useSettings';

export function useStats(filter: Pick<ItemFilter, 'collectionId'>) {
  const currency = useSetting('currency');
  return useUserDataQuery(['stats', filter, currency], (context) => loadStats(context, filter, currency), {
    subscribed: useIsFocused(),
    keepsPreviousData: true,
  });
}

export function useYearSummary(filter: ItemFilter, year: number) {
  return useUserDataQuery(['yearSummary', filter, year], ({ database }) =>
    getYearSummary(database, filter, year),
  );
}

export function useActiveYears(filter: ItemFilter) {
  return useUserDataQuery(['activeYears', filter], ({ database, getCurrentTime }) =>
    listActiveYears(database, filter, getCurrentTime().getFullYear()),
  );
}
