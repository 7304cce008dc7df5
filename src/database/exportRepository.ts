import type { SqlExecutor } from '../platform/sqlite';
import { selectIds, type SqlRow } from './sql';

export interface SetCopyCount {
  setNum: string;
  name: string;
  isCustom: boolean;
  copyCount: number;
}

/** A condition on an item table, for the parameter `$collectionId`. Null selects every collection. */
export const IN_EXPORTED_COLLECTION = '($collectionId IS NULL OR collectionId = $collectionId)';

/** Includes the wishlist rows, in the order of `selectOwnedSets`. */
export function listExportedSetIds(executor: SqlExecutor, collectionId: string | null): Promise<string[]> {
  return selectIds(
    executor,
    `SELECT id FROM owned_sets WHERE ${IN_EXPORTED_COLLECTION} ORDER BY +createdAt, rowid`,
    { collectionId },
  );
}

/** Counts the copies of each set among the owned rows or the wishlist rows, in number order. */
export async function countCopiesBySet(
  executor: SqlExecutor,
  collectionId: string | null,
  scope: 'owned' | 'wishlist',
): Promise<SetCopyCount[]> {
  const rows = await executor.getAll<SqlRow<SetCopyCount>>(
    `SELECT setNum, name, isCustom, count(*) AS copyCount FROM owned_sets
     WHERE ${IN_EXPORTED_COLLECTION} AND (buildState = 'wanted') = ($scope = 'wishlist')
     GROUP BY setNum, isCustom, name ORDER BY numberSortKey`,
    { collectionId, scope },
  );
  return rows.map((row) => ({ ...row, isCustom: row.isCustom === 1 }));
}
