import { listItems } from '../database/itemRepository';
import { updatePresentCount } from '../database/minifigCheckRepository';
import { saveOwnedSets } from '../database/ownedSetRepository';
import type { MinifigCheck, OwnedSet } from '../domain/item';
import type { ItemFilter } from '../domain/itemList';
import { loadCatalogSetDetails, loadMinifigDetails, loadSetDetails } from '../services/items/itemDetails';
import { useCatalogQuery, useUserDataMutation, useUserDataQuery } from './useDatabase';
import { useSetting } from './useSettings';

export function useSetDetails(id: string) {
  const currency = useSetting('currency');
  return useUserDataQuery(['setDetails', id, currency], (context) => loadSetDetails(context, id, currency));
}

export function useCatalogSetDetails(setNum: string) {
  return useCatalogQuery(['setDetails', setNum], (context) => loadCatalogSetDetails(context, setNum));
}

export function useMinifigDetails(id: string) {
  const currency = useSetting('currency');
  return useUserDataQuery(['minifigDetails', id, currency], (context) =>
    loadMinifigDetails(context, id, currency),
  );
}

/** Keeps the current rows while a larger `limit` loads. */
export function useRelatedItems(filter: ItemFilter, limit: number) {
  return useUserDataQuery(
    ['relatedItems', filter, limit],
    ({ database }) => listItems(database, filter, 'name', { offset: 0, limit }),
    { keepsPreviousData: true },
  );
}

export function useUpdatePresentCount() {
  return useUserDataMutation(({ database }, check: MinifigCheck) => updatePresentCount(database, check));
}

/** Writes back an earlier state of the row, for an undo. */
export function useRestoreOwnedSet() {
  return useUserDataMutation(({ database }, ownedSet: OwnedSet) => saveOwnedSets(database, [ownedSet]));
}
