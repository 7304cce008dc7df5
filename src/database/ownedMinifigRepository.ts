import type { OwnedMinifig } from '../domain/item';
import type { SqlExecutor, SqlParameters } from '../platform/sqlite';
import { DERIVED_ITEM_COLUMNS, deriveItemColumns } from './derivedColumns';
import { insertRows, selectJsonValues } from './sql';

const COLUMNS = [
  'id',
  'figNum',
  'name',
  'imageUrl',
  'collectionId',
  'locationId',
  'condition',
  'pricePaidCents',
  'ownValueCents',
  'currency',
  'notes',
  'createdAt',
] as const;

/** `condition` is constant SQL. The result is oldest first. */
export function selectOwnedMinifigs(
  executor: SqlExecutor,
  condition = 'true',
  parameters: SqlParameters = [],
): Promise<OwnedMinifig[]> {
  return executor.getAll(
    `SELECT ${COLUMNS.join(', ')} FROM owned_minifigs WHERE ${condition} ORDER BY createdAt, rowid`,
    parameters,
  );
}

export function listOwnedMinifigsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<OwnedMinifig[]> {
  return selectOwnedMinifigs(executor, `id IN ${selectJsonValues()}`, [JSON.stringify(ids)]);
}

export async function findOwnedMinifig(executor: SqlExecutor, id: string): Promise<OwnedMinifig | null> {
  const [ownedMinifig] = await listOwnedMinifigsByIds(executor, [id]);
  return ownedMinifig ?? null;
}

export function saveOwnedMinifigs(executor: SqlExecutor, minifigs: readonly OwnedMinifig[]): Promise<void> {
  const rows = minifigs.map((minifig) => ({
    ...minifig,
    ...deriveItemColumns(minifig.figNum, minifig.name, minifig.notes),
  }));
  return insertRows(executor, 'owned_minifigs', [...COLUMNS, ...DERIVED_ITEM_COLUMNS], rows, 'id');
}
