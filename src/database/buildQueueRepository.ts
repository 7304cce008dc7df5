import { getBuildQueueFilter } from '../domain/buildQueue';
import type { SqlExecutor } from '../platform/sqlite';
import { buildItemCondition } from './itemFilterSql';
import { getRequiredRow } from './sql';

export interface BuildQueueTotals {
  setCount: number;
  pieceCount: number;
}

export function getBuildQueueTotals(executor: SqlExecutor, collectionId?: string): Promise<BuildQueueTotals> {
  const { sql, parameters } = buildItemCondition(getBuildQueueFilter(collectionId));
  return getRequiredRow(
    executor,
    `SELECT count(*) AS setCount, coalesce(sum(numParts), 0) AS pieceCount FROM set_items i WHERE ${sql}`,
    parameters,
  );
}
