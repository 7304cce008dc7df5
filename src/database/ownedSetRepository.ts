import type { OwnedSet } from '../domain/item';
import type { SqlExecutor, SqlParameters } from '../platform/sqlite';
import { DERIVED_ITEM_COLUMNS, deriveItemColumns } from './derivedColumns';
import { insertRows, selectJsonValues, type SqlRow } from './sql';

const COLUMNS = [
  'id',
  'setNum',
  'isCustom',
  'name',
  'year',
  'themeId',
  'numParts',
  'imageUrl',
  'collectionId',
  'locationId',
  'buildState',
  'builtAt',
  'condition',
  'hasInstructions',
  'hasBox',
  'purchaseDate',
  'pricePaidCents',
  'ownValueCents',
  'currency',
  'notes',
  'isFavorite',
  'isReserved',
  'createdAt',
] as const;

type SetFlags = Pick<OwnedSet, 'isCustom' | 'hasInstructions' | 'hasBox' | 'isFavorite' | 'isReserved'>;

/** Converts `row` in place, because copying its fields costs as much as the query on an interpreter. */
function toOwnedSet(row: SqlRow<OwnedSet>): OwnedSet {
  return Object.assign<Omit<OwnedSet, keyof SetFlags>, SetFlags>(row, {
    isCustom: row.isCustom === 1,
    hasInstructions: row.hasInstructions === 1,
    hasBox: row.hasBox === 1,
    isFavorite: row.isFavorite === 1,
    isReserved: row.isReserved === 1,
  });
}

/** `condition` is constant SQL. The result includes wishlist rows, oldest first. */
export async function selectOwnedSets(
  executor: SqlExecutor,
  condition = 'true',
  parameters: SqlParameters = [],
): Promise<OwnedSet[]> {
  // The plus sign stops SQLite from scanning the whole date index only to avoid the sort.
  const rows = await executor.getAll<SqlRow<OwnedSet>>(
    `SELECT ${COLUMNS.join(', ')} FROM owned_sets WHERE ${condition} ORDER BY +createdAt, rowid`,
    parameters,
  );
  return rows.map(toOwnedSet);
}

export function listOwnedSetsByIds(executor: SqlExecutor, ids: readonly string[]): Promise<OwnedSet[]> {
  return selectOwnedSets(executor, `id IN ${selectJsonValues()}`, [JSON.stringify(ids)]);
}

export async function findOwnedSet(executor: SqlExecutor, id: string): Promise<OwnedSet | null> {
  const [ownedSet] = await listOwnedSetsByIds(executor, [id]);
  return ownedSet ?? null;
}

/** Returns every copy and wishlist row of the set, in all collections. */
export function listOwnedSetsByNumber(executor: SqlExecutor, setNum: string): Promise<OwnedSet[]> {
  return selectOwnedSets(executor, 'setNum = ?', [setNum]);
}

/** Inserts or updates the rows. It leaves the minifigure checklists to `createMinifigChecks`. */
export function saveOwnedSets(executor: SqlExecutor, ownedSets: readonly OwnedSet[]): Promise<void> {
  const rows = ownedSets.map((ownedSet) => ({
    ...ownedSet,
    ...deriveItemColumns(ownedSet.setNum, ownedSet.name, ownedSet.notes),
  }));
  return insertRows(executor, 'owned_sets', [...COLUMNS, ...DERIVED_ITEM_COLUMNS], rows, 'id');
}
