import type { CatalogSet } from '../domain/catalog';
import type { CatalogListing, MinifigListing, OwnershipFilter } from '../domain/catalogListing';
import type { SqlExecutor } from '../platform/sqlite';
import { searchCatalogMinifigs } from './catalog/catalogMinifigRepository';
import { searchCatalogSets, selectCatalogSets } from './catalog/catalogSetRepository';
import type { PageRange } from './itemRepository';
import { filterOwnedFigNums } from './ownershipRepository';
import { selectJsonValues } from './sql';

const IS_OWNED = "EXISTS (SELECT 1 FROM owned_sets o WHERE o.setNum = s.setNum AND o.buildState <> 'wanted')";

const OWNERSHIP_CONDITIONS: Record<OwnershipFilter, string> = {
  all: 'true',
  owned: IS_OWNED,
  notOwned: `NOT ${IS_OWNED}`,
};

/** Within a year, the largest sets precede promotional bags, gear and books. */
const THEME_SET_ORDER = 'ORDER BY s.year DESC, s.numParts DESC, s.numberSortKey';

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

export async function searchMinifigListings(
  executor: SqlExecutor,
  query: string,
  limit: number,
): Promise<MinifigListing[]> {
  const minifigs = await searchCatalogMinifigs(executor, query, limit);
  const ownedFigNums = await filterOwnedFigNums(
    executor,
    minifigs.map(({ figNum }) => figNum),
  );
  return minifigs.map((minifig) => ({ ...minifig, isOwned: ownedFigNums.includes(minifig.figNum) }));
}

/** Returns a page of the sets of a theme and its sub-themes, newest first. */
export async function listThemeSets(
  executor: SqlExecutor,
  themeId: number,
  filter: OwnershipFilter,
  { offset, limit }: PageRange,
): Promise<CatalogListing[]> {
  // The subquery reads only the index sets_by_theme, so that whole rows are read for one page only.
  const catalogSets = await selectCatalogSets(
    executor,
    `WHERE s.searchRank IN (
       SELECT s.searchRank FROM catalog.theme_ancestors a CROSS JOIN catalog.sets s ON s.themeId = a.themeId
       WHERE a.ancestorId = ? AND ${OWNERSHIP_CONDITIONS[filter]} ${THEME_SET_ORDER} LIMIT ? OFFSET ?
     ) ${THEME_SET_ORDER}`,
    [themeId, limit, offset],
  );
  return addOwnership(executor, catalogSets);
}
