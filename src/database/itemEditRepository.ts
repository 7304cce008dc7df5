import type { CalendarDate } from '../domain/dates';
import type { Condition, OwnedBuildState } from '../domain/item';
import type { SqlExecutor } from '../platform/sqlite';
import { selectJsonValues } from './sql';

export const ITEM_TABLES = ['owned_sets', 'owned_minifigs'] as const;
const ID_CONDITION = `id IN ${selectJsonValues()}`;

export interface SharedItemFields {
  collectionId: string;
  locationId: string | null;
  condition: Condition;
}

/** Sets one field on the sets and minifigures with `ids`. */
export async function updateItemField<Field extends keyof SharedItemFields>(
  transaction: SqlExecutor,
  ids: readonly string[],
  field: Field,
  value: SharedItemFields[Field],
): Promise<void> {
  for (const table of ITEM_TABLES) {
    await transaction.run(`UPDATE ${table} SET ${field} = ? WHERE ${ID_CONDITION}`, [
      value,
      JSON.stringify(ids),
    ]);
  }
}

export interface ItemGroup {
  /** The value that the items of the group have in the grouped field. */
  value: string | null;
  ids: string[];
}

export async function groupItemIds(
  executor: SqlExecutor,
  ids: readonly string[],
  field: keyof SharedItemFields,
): Promise<ItemGroup[]> {
  const rowQueries = ITEM_TABLES.map((table) => `SELECT id, ${field} FROM ${table} WHERE ${ID_CONDITION}`);
  const rows = await executor.getAll<{ value: string | null; ids: string }>(
    `SELECT ${field} AS value, json_group_array(id) AS ids FROM (${rowQueries.join(' UNION ALL ')}) GROUP BY 1`,
    ITEM_TABLES.map(() => JSON.stringify(ids)),
  );
  return rows.map((row) => ({ value: row.value, ids: JSON.parse(row.ids) as string[] }));
}

/** Returns the number of sets changed. A set without a built date gets `defaultBuiltAt`. */
export async function updateBuildState(
  executor: SqlExecutor,
  ids: readonly string[],
  buildState: OwnedBuildState,
  defaultBuiltAt: CalendarDate | null,
): Promise<number> {
  const { changeCount } = await executor.run(
    `UPDATE owned_sets SET buildState = ?, builtAt = iif(buildState = ?, builtAt, coalesce(builtAt, ?))
     WHERE ${ID_CONDITION} AND buildState <> 'wanted'`,
    [buildState, buildState, defaultBuiltAt, JSON.stringify(ids)],
  );
  return changeCount;
}

/** Checklist and photo rows are deleted with their owners. Photo files remain. */
export async function deleteItemRows(transaction: SqlExecutor, ids: readonly string[]): Promise<void> {
  const parameters = [JSON.stringify(ids)];
  // This statement is faster than the cascade, which deletes the checklists set by set.
  await transaction.run(`DELETE FROM minifig_checks WHERE ownedSetId IN ${selectJsonValues()}`, parameters);
  for (const table of ITEM_TABLES) {
    await transaction.run(`DELETE FROM ${table} WHERE ${ID_CONDITION}`, parameters);
  }
}
