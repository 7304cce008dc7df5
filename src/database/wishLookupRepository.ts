import type { OwnedSet } from '../domain/item';
import type { SqlExecutor } from '../platform/sqlite';
import { selectOwnedSets } from './ownedSetRepository';
import { selectJsonValues } from './sql';

const WISH_CONDITION = "buildState = 'wanted'";

export function listCollectionWishes(executor: SqlExecutor, collectionId: string): Promise<OwnedSet[]> {
  return selectOwnedSets(executor, `${WISH_CONDITION} AND collectionId = ?`, [collectionId]);
}

export function listWishesByNumbers(
  executor: SqlExecutor,
  collectionId: string,
  setNums: readonly string[],
): Promise<OwnedSet[]> {
  return selectOwnedSets(
    executor,
    `${WISH_CONDITION} AND collectionId = ? AND setNum IN ${selectJsonValues()}`,
    [collectionId, JSON.stringify(setNums)],
  );
}

export async function findWish(
  executor: SqlExecutor,
  setNum: string,
  collectionId: string,
): Promise<OwnedSet | null> {
  const [wish] = await listWishesByNumbers(executor, collectionId, [setNum]);
  return wish ?? null;
}
