import type { MinifigCheck } from '../domain/item';
import type { ChecklistEntry } from '../domain/minifigChecklist';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows, selectIds, selectJsonValues } from './sql';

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

/** A figure that the catalog no longer lists has its number as its name. */
export function listChecklistEntries(executor: SqlExecutor, ownedSetId: string): Promise<ChecklistEntry[]> {
  return executor.getAll(
    `SELECT c.ownedSetId, c.figNum, c.presentCount, c.requiredCount, coalesce(m.name, c.figNum) AS name, m.imageUrl
     FROM minifig_checks c LEFT JOIN catalog.minifigs m ON m.figNum = c.figNum
     WHERE c.ownedSetId = ? ORDER BY m.searchName, c.figNum`,
    [ownedSetId],
  );
}

/** Clamps `presentCount` to the range from 0 to the required count. */
export async function updatePresentCount(
  executor: SqlExecutor,
  { ownedSetId, figNum, presentCount }: Omit<MinifigCheck, 'requiredCount'>,
): Promise<void> {
  await executor.run(
    'UPDATE minifig_checks SET presentCount = max(0, min(?, requiredCount)) WHERE ownedSetId = ? AND figNum = ?',
    [presentCount, ownedSetId, figNum],
  );
}

/** Returns the IDs of the sets whose checklist lists the figure. */
export function listSetIdsByMinifig(executor: SqlExecutor, figNum: string): Promise<string[]> {
  return selectIds(executor, 'SELECT ownedSetId AS id FROM minifig_checks WHERE figNum = ?', [figNum]);
}
