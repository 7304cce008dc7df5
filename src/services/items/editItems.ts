import {
  groupItemIds,
  updateBuildState,
  updateItemField,
  type ItemGroup,
} from '../../database/itemEditRepository';
import { resolveBuiltDate, type Condition, type OwnedBuildState } from '../../domain/item';
import type { SqlExecutor } from '../../platform/sqlite';
import { getToday, type AppContext } from '../AppContext';
import { mergeDuplicateWishes, undoWishMerge, type WishMerge } from './mergeDuplicateWishes';

/** What `undoItemMove` needs to return each item to its previous location or collection. */
export interface ItemMove {
  field: 'locationId' | 'collectionId';
  previousGroups: ItemGroup[];
  wishMerge?: WishMerge;
}

async function moveItems(
  transaction: SqlExecutor,
  ids: readonly string[],
  field: ItemMove['field'],
  value: string | null,
): Promise<ItemMove> {
  const previousGroups = await groupItemIds(transaction, ids, field);
  await updateItemField(transaction, ids, field, value);
  return { field, previousGroups };
}

export function moveItemsToLocation(context: AppContext, ids: readonly string[], locationId: string | null) {
  return context.database.runTransaction((transaction) =>
    moveItems(transaction, ids, 'locationId', locationId),
  );
}

/** The items keep their locations. A wish merges with the collection's wish for the same set. */
export function moveItemsToCollection(context: AppContext, ids: readonly string[], collectionId: string) {
  return context.database.runTransaction(async (transaction): Promise<ItemMove> => {
    const move = await moveItems(transaction, ids, 'collectionId', collectionId);
    return { ...move, wishMerge: await mergeDuplicateWishes(transaction, collectionId, ids) };
  });
}

export function undoItemMove(
  context: AppContext,
  { field, previousGroups, wishMerge }: ItemMove,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    if (wishMerge) await undoWishMerge(transaction, wishMerge);
    for (const { ids, value } of previousGroups) await updateItemField(transaction, ids, field, value);
  });
}

export function setItemsCondition(
  context: AppContext,
  ids: readonly string[],
  condition: Condition,
): Promise<void> {
  return context.database.runTransaction((transaction) =>
    updateItemField(transaction, ids, 'condition', condition),
  );
}

/** Returns the number of sets among `ids`. Loose minifigures have no build state. */
export function setItemsBuildState(
  context: AppContext,
  ids: readonly string[],
  buildState: OwnedBuildState,
): Promise<number> {
  return updateBuildState(
    context.database,
    ids,
    buildState,
    resolveBuiltDate(buildState, null, getToday(context)),
  );
}
