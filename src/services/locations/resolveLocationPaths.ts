import { listLocations, saveLocations } from '../../database/locationRepository';
import { DEFAULT_LOCATION_ICON, getNextSortOrder, type Location } from '../../domain/location';
import { createNameKey } from '../../domain/text';
import type { SqlExecutor } from '../../platform/sqlite';
import type { AppContext } from '../AppContext';

interface ResolvedLocationPaths {
  /** The location at the end of each path, in the order of the paths. An empty path gives null. */
  locationIds: (string | null)[];
  createdLocations: Location[];
}

/** Finds each path of names from the root, ignoring case, and creates the locations that are missing. */
export async function resolveLocationPaths(
  context: Pick<AppContext, 'createId'>,
  transaction: SqlExecutor,
  paths: readonly (readonly string[])[],
): Promise<ResolvedLocationPaths> {
  const getKey = (parentId: string | null, name: string) => `${parentId}/${createNameKey(name)}`;
  const existingLocations = await listLocations(transaction);
  const idsByKey = new Map(existingLocations.map(({ id, parentId, name }) => [getKey(parentId, name), id]));
  const nextSortOrders = new Map(existingLocations.map((last) => [last.parentId, getNextSortOrder([last])]));
  const createdLocations: Location[] = [];

  function resolveChild(parentId: string | null, name: string): string {
    const key = getKey(parentId, name);
    const existingId = idsByKey.get(key);
    if (existingId) return existingId;
    const id = context.createId();
    const sortOrder = nextSortOrders.get(parentId) ?? 0;
    createdLocations.push({
      id,
      name,
      parentId,
      icon: DEFAULT_LOCATION_ICON,
      sortOrder,
      lastCheckedAt: null,
    });
    idsByKey.set(key, id);
    return id;
  }

  const locationIds = paths.map((names) => names.reduce<string | null>(resolveChild, null));
  await saveLocations(transaction, createdLocations);
  return { locationIds, createdLocations };
}
