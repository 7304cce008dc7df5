import { listItemIds, listItems } from '../../database/itemRepository';
import { getBuildQueueFilter, selectRandomId } from '../../domain/buildQueue';
import type { ItemSummary } from '../../domain/itemList';
import type { AppContext } from '../AppContext';

/** Selects a set of the build queue, and stores its ID for the next call. Returns null for an empty queue. */
export async function selectRandomSet(
  context: AppContext,
  collectionId?: string,
): Promise<ItemSummary | null> {
  const { database, settings } = context;
  const ids = await listItemIds(database, getBuildQueueFilter(collectionId));
  const id = selectRandomId(ids, settings.getState().previousRandomSetId, context.getRandomNumber);
  if (id === null) return null;
  await settings.updateSettings({ previousRandomSetId: id });
  const [item] = await listItems(database, { ids: [id] }, 'name');
  return item ?? null;
}
