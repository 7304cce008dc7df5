import { insertRows, selectJsonValues } from './sql';
import type { MinifigCheck } from '../domain/item';
import type { SqlExecutor } from '../platform/sqlite';

const COLUMNS = ['ownedSetId', 'figNum', 'presentCount', 'requiredCount'] as const;

/** Adds each catalog figure that the sets' checklists lack, marked as present. Wishlist rows get none. */
export async function createMinifigChecks(
  executor: SqlExecutor,
  ownedSetIds: readonly string[],
): Promise<void> {
  await executor.run(
    `INSERT INTO minifig_checks (${COLUMNS.join(', ')})
     SELECT o.id, m.figNum, m.quantity, m.quantity
     FROM owned_sets o JOIN catalog.set_minifigs m ON m.setNum = o.setNum
     WHERE o.id IN ${selectJsonValues()} AND o.buildState <> 'wanted' AND NOT o.isCustom
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(ownedSetIds)],
  );
}

export function listMinifigChecks(
  executor: SqlExecutor,
  ownedSetIds: readonly string[],
): Promise<MinifigCheck[]> {
  return executor.getAll(
    `SELECT ${COLUMNS.join(', ')} FROM minifig_checks WHERE ownedSetId IN ${selectJsonValues()}`,
    [JSON.stringify(ownedSetIds)],
  );
}

export function insertMinifigChecks(executor: SqlExecutor, checks: readonly MinifigCheck[]): Promise<void> {
  return insertRows(executor, 'minifig_checks', COLUMNS, checks);
}
