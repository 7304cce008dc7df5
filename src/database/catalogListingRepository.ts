import { searchCatalogSets } from './catalog/catalogSetRepository';
import { selectJsonValues } from './sql';
import type { CatalogSet } from '../domain/catalog';
import type { CatalogListing } from '../domain/catalogListing';
import type { SqlExecutor } from '../platform/sqlite';

async function addOwnership(executor: SqlExecutor, catalogSets: CatalogSet[]): Promise<CatalogListing[]> {
  const rows = await executor.getAll<{ setNum: string; isOwned: number; wishlistRows: string }>(
    `SELECT lower(setNum) AS setNum, max(buildState <> 'wanted') AS isOwned,
       json_group_array(json_object('id', id, 'collectionId', collectionId))
         FILTER (WHERE buildState = 'wanted') AS wishlistRows
     FROM owned_sets WHERE owned_sets.setNum IN ${selectJsonValues()} GROUP BY owned_sets.setNum`,
    [JSON.stringify(catalogSets.map(({ setNum }) => setNum))],
  );
  const rowsBySetNum = new Map(rows.map((row) => [row.setNum, row]));
  return catalogSets.map((catalogSet) => {
    const row = rowsBySetNum.get(catalogSet.setNum.toLowerCase());
    const wishlistRows = JSON.parse(row?.wishlistRows ?? '[]') as CatalogListing['wishlistRows'];
    return { ...catalogSet, isOwned: row?.isOwned === 1, wishlistRows };
  });
}

export async function searchCatalogListings(
  executor: SqlExecutor,
  query: string,
  limit: number,
): Promise<CatalogListing[]> {
  return addOwnership(executor, await searchCatalogSets(executor, query, limit));
}
