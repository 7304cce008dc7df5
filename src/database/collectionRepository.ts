import type { Collection } from '../domain/collection';
import type { SqlExecutor } from '../platform/sqlite';
import { ITEM_TABLES } from './itemEditRepository';
import { insertRows } from './sql';

const COLUMNS = ['id', 'name', 'colorHex', 'createdAt'] as const;

export function listCollections(executor: SqlExecutor): Promise<Collection[]> {
  return executor.getAll(`SELECT ${COLUMNS.join(', ')} FROM collections ORDER BY createdAt, rowid`);
}

export function saveCollections(executor: SqlExecutor, collections: readonly Collection[]): Promise<void> {
  return insertRows(executor, 'collections', COLUMNS, collections, 'id');
}

/** Moves the collection's sets, wishlist and minifigures to `targetId`, or deletes them when it is null. */
export async function deleteCollectionRow(
  transaction: SqlExecutor,
  id: string,
  targetId: string | null,
): Promise<void> {
  for (const table of ITEM_TABLES) {
    if (targetId === null) await transaction.run(`DELETE FROM ${table} WHERE collectionId = ?`, [id]);
    else await transaction.run(`UPDATE ${table} SET collectionId = ? WHERE collectionId = ?`, [targetId, id]);
  }
  await transaction.run('DELETE FROM collections WHERE id = ?', [id]);
}

export interface CollectionCounts {
  collectionId: string;
  setCount: number;
  minifigCount: number;
  wishlistSetCount: number;
}

export function countItemsByCollection(executor: SqlExecutor): Promise<CollectionCounts[]> {
  return executor.getAll(
    `SELECT id AS collectionId,
       (SELECT count(*) FROM owned_sets WHERE collectionId = c.id AND buildState <> 'wanted') AS setCount,
       (SELECT count(*) FROM owned_minifigs WHERE collectionId = c.id) AS minifigCount,
       (SELECT count(*) FROM owned_sets WHERE collectionId = c.id AND buildState = 'wanted') AS wishlistSetCount
     FROM collections c`,
  );
}
