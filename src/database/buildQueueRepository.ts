import { getBuildQueueFilter } from '../domain/buildQueue';
import type { SqlExecutor } from '../platform/sqlite';
import { buildItemCondition } from './itemFilterSql';

export interface BuildQueueTotals {
  setCount: number;
  pieceCount: number;
}

export async function getBuildQueueTotals(
  executor: SqlExecutor,
  collectionId?: string,
): Promise<BuildQueueTotals> {
  const { sql, parameters } = buildItemCondition(getBuildQueueFilter(collectionId));
  const totals = await executor.getFirst<BuildQueueTotals>(
    `SELECT count(*) AS setCount, coalesce(sum(numParts), 0) AS pieceCount FROM items i WHERE ${sql}`,
    parameters,
  );
  if (!totals) throw new Error('The aggregate query on the build queue returned no row.');
  return totals;
}
