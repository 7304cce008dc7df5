import { updateItemField } from '../../database/itemEditRepository';
import {
  deleteLocationRow,
  listReferringItemIds,
  loadLocationTree,
  saveLocations,
} from '../../database/locationRepository';
import type { Location } from '../../domain/location';
import { promoteChildren } from '../../domain/locationDeletion';
import { getLocationNode, listChildren } from '../../domain/locationTree';
import type { AppContext } from '../AppContext';

/** What `undoLocationDeletion` needs to restore the location with its ID, its children and its items. */
interface LocationDeletion {
  location: Location;
  children: Location[];
  itemIds: string[];
}

/** Moves the location's own items to `replacementId` (null is "Unassigned"), and its children to its parent. */
export async function deleteLocation(
  { database, settings }: AppContext,
  { id, replacementId }: { id: string; replacementId: string | null },
): Promise<LocationDeletion> {
  // The setting changes first, so that it never refers to a deleted location, even after a crash.
  if (settings.getState().lastLocationId === id)
    await settings.updateSettings({ lastLocationId: replacementId });
  return database.runTransaction(async (transaction) => {
    const tree = await loadLocationTree(transaction);
    const location = getLocationNode(tree, id);
    const siblings = listChildren(tree, location.parentId).filter((sibling) => sibling.id !== id);
    const itemIds = await listReferringItemIds(transaction, id);
    await updateItemField(transaction, itemIds, 'locationId', replacementId);
    // The row is deleted first, because a child may have the same name. The key on parentId is deferred.
    await deleteLocationRow(transaction, id);
    await saveLocations(transaction, promoteChildren(location.children, location.parentId, siblings));
    return { location, children: location.children, itemIds };
  });
}

export function undoLocationDeletion(
  { database }: AppContext,
  { location, children, itemIds }: LocationDeletion,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await saveLocations(transaction, children);
    await saveLocations(transaction, [location]);
    await updateItemField(transaction, itemIds, 'locationId', location.id);
  });
}
