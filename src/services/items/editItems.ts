import {
  groupItemIds,
  updateBuildState,
  updateItemField,
  type ItemGroup,
} from '../../database/itemEditRepository';
import { resolveBuiltDate, type Condition, type OwnedBuildState } from '../../domain/item';
import { getToday, type AppContext } from '../AppContext';

/** What `undoItemMove` needs to return each item to its previous location or collection. */
export interface ItemMove {
  field: 'locationId' | 'collectionId';
  previousGroups: ItemGroup[];
}

function moveItems(
  context: AppContext,
  ids: readonly string[],
  field: ItemMove['field'],
  value: string | null,
) {
  return context.database.runTransaction(async (transaction): Promise<ItemMove> => {
    const previousGroups = await groupItemIds(transaction, ids, field);
    await updateItemField(transaction, ids, field, value);
    return { field, previousGroups };
  });
}

export function moveItemsToLocation(context: AppContext, ids: readonly string[], locationId: string | null) {
  return moveItems(context, ids, 'locationId', locationId);
}

/** The items keep their locations. */
export function moveItemsToCollection(context: AppContext, ids: readonly string[], collectionId: string) {
  return moveItems(context, ids, 'collectionId', collectionId);
}

export function undoItemMove(context: AppContext, { field, previousGroups }: ItemMove): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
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
