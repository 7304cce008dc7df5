import { deleteItemRows, updateItemField } from '../../database/itemEditRepository';
import { saveOwnedMinifigs } from '../../database/ownedMinifigRepository';
import { saveOwnedSets } from '../../database/ownedSetRepository';
import { listWishesByNumbers } from '../../database/wishLookupRepository';
import type { BatchDestination, BatchEntry } from '../../domain/batchScan';
import type { OwnedMinifig, OwnedSet } from '../../domain/item';
import { buildOwnedMinifig } from '../../domain/ownedItemFactory';
import type { SqlExecutor } from '../../platform/sqlite';
import { getTimestamp, type AppContext } from '../AppContext';
import { convertWishToOwnedSet, prepareOwnedSet, writeOwnedSets } from '../items/ownedSetService';
import { removeObsoleteNotices } from '../notices/retireNoticeService';

export interface Batch extends BatchDestination {
  entries: readonly BatchEntry[];
}

/** What `undoBatchAdditions` needs. */
export interface BatchAdditions {
  insertedIds: string[];
  /** The wishlist rows that became owned sets, in their previous state. */
  fulfilledWishes: OwnedSet[];
}

/** A set that the destination's collection wishes for fulfills that wish. */
async function buildNewSets(
  context: AppContext,
  transaction: SqlExecutor,
  { entries, ...destination }: Batch,
): Promise<{ ownedSets: OwnedSet[]; wishes: OwnedSet[] }> {
  const newSets = entries.flatMap(({ id, product, ownedCopy }) => {
    if (ownedCopy || product.kind !== 'set') return [];
    const { catalogSet, ...identity } = product.match;
    return [prepareOwnedSet(context, identity, { id, ...destination })];
  });
  const setNums = newSets.map(({ setNum }) => setNum);
  const wishes = await listWishesByNumbers(transaction, destination.collectionId, setNums);
  const wishesBySetNum = new Map(wishes.map((wish) => [wish.setNum, wish]));
  const ownedSets = newSets.map((newSet) => {
    const wish = wishesBySetNum.get(newSet.setNum);
    wishesBySetNum.delete(newSet.setNum);
    return wish ? { ...convertWishToOwnedSet(context, wish), ...destination } : newSet;
  });
  return { ownedSets, wishes };
}

function buildNewMinifigs(context: AppContext, { entries, ...destination }: Batch): OwnedMinifig[] {
  const fields = {
    ...destination,
    currency: context.settings.getState().currency,
    createdAt: getTimestamp(context),
  };
  return entries.flatMap(({ id, product, ownedCopy }) =>
    ownedCopy || product.kind !== 'minifig' ? [] : [buildOwnedMinifig({ id, ...product.minifig, ...fields })],
  );
}

/** Moves the owned copies and adds the new items, in one transaction. */
export async function saveBatch(context: AppContext, batch: Batch): Promise<BatchAdditions> {
  const movedIds = batch.entries.filter(({ ownedCopy }) => ownedCopy).map(({ id }) => id);
  const additions = await context.database.runTransaction(async (transaction) => {
    await updateItemField(transaction, movedIds, 'locationId', batch.locationId);
    const { ownedSets, wishes } = await buildNewSets(context, transaction, batch);
    const minifigs = buildNewMinifigs(context, batch);
    await writeOwnedSets(transaction, ownedSets);
    await saveOwnedMinifigs(transaction, minifigs);
    const wishIds = new Set(wishes.map(({ id }) => id));
    const insertedIds = [...ownedSets, ...minifigs].map(({ id }) => id).filter((id) => !wishIds.has(id));
    return { insertedIds, fulfilledWishes: wishes };
  });
  for (const { product, ownedCopy } of batch.entries) {
    if (!ownedCopy) context.telemetry.track(product.kind === 'set' ? 'set_added' : 'minifig_added');
  }
  // A retry after a failure here would add a second copy of each fulfilled wish.
  await removeObsoleteNotices(context).catch(context.telemetry.captureError);
  return additions;
}

/** Deletes the inserted items and restores the wishes. It does not revert moves. */
export function undoBatchAdditions({ database }: AppContext, additions: BatchAdditions): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteItemRows(transaction, additions.insertedIds);
    await saveOwnedSets(transaction, additions.fulfilledWishes);
  });
}
