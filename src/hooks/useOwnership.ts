import { filterOwnedFigNums, listCopyGroups, listWishes } from '../database/ownershipRepository';
import type { ItemKind } from '../domain/item';
import { loadMinifigSeries } from '../services/scan/loadMinifigSeries';
import { useUserDataQuery } from './useDatabase';

export function useCopyGroups(kind: ItemKind, number: string) {
  return useUserDataQuery(['copyGroups', kind, number], ({ database }) =>
    listCopyGroups(database, kind, number),
  );
}

export function useOwnedFigNums(figNums: readonly string[]) {
  return useUserDataQuery(['ownedFigNums', figNums], ({ database }) => filterOwnedFigNums(database, figNums));
}

export function useMinifigSeries(figNum: string) {
  return useUserDataQuery(['minifigSeries', figNum], (context) => loadMinifigSeries(context, figNum));
}

export function useWishes(setNum: string) {
  return useUserDataQuery(['wishesForSet', setNum], ({ database }) => listWishes(database, setNum));
}
