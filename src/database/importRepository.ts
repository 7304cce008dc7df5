import type { CatalogMinifig } from '../domain/catalog';
import type { ExistingCopies } from '../domain/import/existingCopies';
import { getBaseNumberKey, type CatalogExcerpt } from '../domain/import/identifyItem';
import type { ImportedIds } from '../domain/import/importPlan';
import { isCatalogFigNum } from '../domain/import/itemNumber';
import type { SetIdentity } from '../domain/ownedItemFactory';
import type { SqlExecutor } from '../platform/sqlite';
import { deleteItemRows } from './itemEditRepository';
import { selectJsonValues } from './sql';

/** Returns every variant of each set number, and each figure, in two statements. */
export async function loadCatalogExcerpt(
  executor: SqlExecutor,
  numbers: readonly string[],
): Promise<CatalogExcerpt> {
  const uniqueNumbers = [...new Set(numbers)];
  const variantsByBaseNumber = new Map<string, SetIdentity[]>(
    uniqueNumbers.map((number) => [getBaseNumberKey(number), []]),
  );
  // "." follows "-" in ASCII, so the range holds the base number and every number that adds "-" to it.
  const sets = await executor.getAll<Omit<SetIdentity, 'isCustom'>>(
    `SELECT setNum, name, year, themeId, numParts, imageUrl FROM catalog.sets WHERE rowid IN (
       SELECT s.rowid FROM json_each(?) base CROSS JOIN catalog.sets s
       ON s.setNum >= base.value AND s.setNum < base.value || '.'
     ) ORDER BY numberSortKey`,
    [JSON.stringify([...variantsByBaseNumber.keys()])],
  );
  for (const set of sets) {
    variantsByBaseNumber.get(getBaseNumberKey(set.setNum))?.push(Object.assign(set, { isCustom: false }));
  }
  const minifigs = await executor.getAll<CatalogMinifig>(
    `SELECT figNum, name, imageUrl FROM catalog.minifigs WHERE figNum IN ${selectJsonValues()}`,
    [JSON.stringify(uniqueNumbers.filter(isCatalogFigNum))],
  );
  const minifigsByNumber = new Map(minifigs.map((minifig) => [minifig.figNum.toLowerCase(), minifig]));
  return { variantsByBaseNumber, minifigsByNumber };
}

export function listExistingCopies(executor: SqlExecutor): Promise<ExistingCopies[]> {
  return executor.getAll(
    `SELECT c.name AS collectionName, kind, number, customName, count(*) AS copyCount
     FROM (
       SELECT collectionId, iif(buildState = 'wanted', 'wishlistSet', 'set') AS kind, setNum AS number,
         iif(isCustom, name, NULL) AS customName FROM owned_sets
       UNION ALL
       SELECT collectionId, 'minifig', figNum, iif(figNum IS NULL, name, NULL) FROM owned_minifigs
     ) JOIN collections c ON c.id = collectionId
     GROUP BY collectionId, kind, number, customName`,
  );
}

/** Deletes the items, and each location and collection that holds nothing else. */
export async function deleteImportedRows(transaction: SqlExecutor, ids: ImportedIds): Promise<void> {
  await deleteItemRows(transaction, ids.itemIds);
  await transaction.run(
    `WITH RECURSIVE retained (id) AS (
       SELECT locationId FROM owned_sets UNION SELECT locationId FROM owned_minifigs
       UNION SELECT id FROM locations WHERE id NOT IN ${selectJsonValues('$ids')}
       UNION SELECT parentId FROM locations JOIN retained USING (id)
     )
     DELETE FROM locations WHERE id NOT IN (SELECT id FROM retained WHERE id NOT NULL)`,
    { ids: JSON.stringify(ids.locationIds) },
  );
  await transaction.run(
    `DELETE FROM collections WHERE id IN ${selectJsonValues()}
       AND id NOT IN (SELECT collectionId FROM owned_sets UNION SELECT collectionId FROM owned_minifigs)
       AND id <> (SELECT id FROM collections ORDER BY rowid LIMIT 1)`,
    [JSON.stringify(ids.collectionIds)],
  );
}
