import type { ItemKind } from '../domain/item';
import type { CopyGroup, Wish } from '../domain/ownership';
import type { SqlExecutor } from '../platform/sqlite';
import { selectJsonValues, type SqlRow } from './sql';

/** Groups the owned copies of a set or a loose figure by collection and location, oldest collection first. */
export function listCopyGroups(executor: SqlExecutor, kind: ItemKind, number: string): Promise<CopyGroup[]> {
  return executor.getAll(
    `SELECT c.name AS collectionName, i.locationId, count(*) AS copyCount
     FROM items i JOIN collections c ON c.id = i.collectionId
     WHERE i.kind = ? AND i.number = ?
     GROUP BY c.id, i.locationId ORDER BY c.createdAt, c.rowid, i.locationId IS NULL, copyCount DESC`,
    [kind, number],
  );
}

export async function listWishes(executor: SqlExecutor, setNum: string): Promise<Wish[]> {
  const rows = await executor.getAll<SqlRow<Wish>>(
    `SELECT c.id AS collectionId, c.name AS collectionName, max(s.isReserved) AS isReserved
     FROM owned_sets s JOIN collections c ON c.id = s.collectionId
     WHERE s.setNum = ? AND s.buildState = 'wanted' GROUP BY c.id ORDER BY c.createdAt, c.rowid`,
    [setNum],
  );
  return rows.map((row) => ({ ...row, isReserved: row.isReserved === 1 }));
}

/** Returns those of `figNums` that the user has loose, or present in an owned set. */
export async function filterOwnedFigNums(
  executor: SqlExecutor,
  figNums: readonly string[],
): Promise<string[]> {
  const rows = await executor.getAll<{ figNum: string }>(
    `SELECT f.value AS figNum FROM ${selectJsonValues()} f
     WHERE EXISTS (SELECT 1 FROM owned_minifigs WHERE figNum = f.value) OR EXISTS (
       SELECT 1 FROM minifig_checks c JOIN owned_sets s ON s.id = c.ownedSetId
       WHERE c.figNum = f.value AND c.presentCount > 0 AND s.buildState <> 'wanted'
     )`,
    [JSON.stringify(figNums)],
  );
  return rows.map(({ figNum }) => figNum);
}
