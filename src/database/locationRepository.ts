import type { Timestamp } from '../domain/dates';
import type { Location } from '../domain/location';
import { buildLocationTree, type LocationItemCounts, type LocationTree } from '../domain/locationTree';
import { createNameKey, createSortKey, normalizeSearchText } from '../domain/text';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows, selectIds, selectJsonValues } from './sql';

const COLUMNS = ['id', 'name', 'parentId', 'icon', 'sortOrder', 'lastCheckedAt'] as const;

/** Returns the locations in sibling display order. */
export function listLocations(executor: SqlExecutor): Promise<Location[]> {
  return executor.getAll(`SELECT ${COLUMNS.join(', ')} FROM locations ORDER BY sortOrder, nameSortKey`);
}

export function saveLocations(executor: SqlExecutor, locations: readonly Location[]): Promise<void> {
  const rows = locations.map(({ id, name, parentId, icon, sortOrder, lastCheckedAt }) => ({
    id,
    name,
    parentId,
    icon,
    sortOrder,
    lastCheckedAt,
    nameKey: createNameKey(name),
    nameSortKey: createSortKey(name),
    searchText: normalizeSearchText(name),
  }));
  return insertRows(executor, 'locations', [...COLUMNS, 'nameKey', 'nameSortKey', 'searchText'], rows, 'id');
}

/** Counts the items that are directly in each location. The null location holds the unassigned ones. */
export function countItemsByLocation(
  executor: SqlExecutor,
  collectionId?: string,
): Promise<LocationItemCounts[]> {
  // The plus sign keeps SQLite on the location index, which needs no sort.
  const condition = collectionId === undefined ? 'true' : '+collectionId = $collectionId';
  // Each table is counted on its own, because a covering index serves that and not the items view.
  return executor.getAll(
    `SELECT locationId, sum(setCount) AS setCount, sum(minifigCount) AS minifigCount FROM (
       SELECT locationId, count(*) AS setCount, 0 AS minifigCount FROM set_items WHERE ${condition} GROUP BY locationId
       UNION ALL
       SELECT locationId, 0, count(*) FROM owned_minifigs WHERE ${condition} GROUP BY locationId
     ) GROUP BY locationId`,
    collectionId === undefined ? [] : { collectionId },
  );
}

export async function loadLocationTree(executor: SqlExecutor): Promise<LocationTree> {
  return buildLocationTree(await listLocations(executor), await countItemsByLocation(executor));
}

export async function hasLocation(executor: SqlExecutor, id: string): Promise<boolean> {
  return (await executor.getFirst('SELECT 1 FROM locations WHERE id = ?', [id])) !== null;
}

/** Includes wishlist rows, which no count shows but which also refer to the location. */
export function listReferringItemIds(executor: SqlExecutor, locationId: string): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT id FROM owned_sets WHERE locationId = $locationId
     UNION ALL SELECT id FROM owned_minifigs WHERE locationId = $locationId`,
    { locationId },
  );
}

export async function deleteLocationRow(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.run('DELETE FROM locations WHERE id = ?', [id]);
}

export async function updateLastCheckedAt(
  executor: SqlExecutor,
  ids: readonly string[],
  timestamp: Timestamp,
): Promise<void> {
  await executor.run(`UPDATE locations SET lastCheckedAt = ? WHERE id IN ${selectJsonValues()}`, [
    timestamp,
    JSON.stringify(ids),
  ]);
}
