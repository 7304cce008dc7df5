import type { ItemFilter, ItemSort, ItemSummary } from '../domain/itemList';
import { normalizeSearchText } from '../domain/text';
import type { SqlExecutor } from '../platform/sqlite';
import { buildItemCondition, selectMatchedMinifigName } from './itemFilterSql';
import { selectFirstPhotoPath } from './photoRepository';
import { selectIds } from './sql';

export interface PageRange {
  offset: number;
  /** -1 returns every row. */
  limit: number;
}

const ALL_ROWS: PageRange = { offset: 0, limit: -1 };

/** char(1) precedes every printable character, so a location's descendants directly follow it. */
const LOCATION_PATHS = `WITH RECURSIVE paths (id, pathSortKey) AS (
  SELECT id, nameSortKey FROM locations WHERE parentId IS NULL
  UNION ALL
  SELECT l.id, pathSortKey || char(1) || l.nameSortKey FROM locations l JOIN paths ON l.parentId = paths.id
)`;

const SORT_ORDERS: Record<ItemSort, string> = {
  dateAdded: 'createdAt DESC, nameSortKey',
  name: 'nameSortKey, numberSortKey',
  number: 'numberSortKey, nameSortKey',
  year: 'year DESC, nameSortKey',
  location: 'pathSortKey NULLS LAST, nameSortKey',
};

/** With a search query, items whose own text contains it precede those that match in another way. */
export function listItems(
  executor: SqlExecutor,
  filter: ItemFilter,
  sort: ItemSort,
  { offset, limit }: PageRange = ALL_ROWS,
): Promise<ItemSummary[]> {
  const condition = buildItemCondition(filter);
  const matchedMinifigName = selectMatchedMinifigName(filter.searchQuery ?? '');
  const isLocationSort = sort === 'location';
  const searchText = normalizeSearchText(filter.searchQuery ?? '');
  const order = searchText ? `isIndirectMatch, ${SORT_ORDERS[sort]}` : SORT_ORDERS[sort];
  // The inner query selects the page, so that the names and the photo are read for its rows only.
  return executor.getAll(
    `${isLocationSort ? LOCATION_PATHS : ''}
     SELECT id, kind, number, name, numParts, imageUrl, buildState, collectionId, locationId,
       (SELECT name FROM collections WHERE id = i.collectionId) AS collectionName,
       (SELECT name FROM locations WHERE id = i.locationId) AS locationName,
       ${selectFirstPhotoPath('i.id')} AS photoPath,
       ${matchedMinifigName.sql} AS matchedMinifigName
     FROM (
       SELECT i.id, kind, number, name, numParts, imageUrl, buildState, collectionId, locationId,
         year, themeId, createdAt, nameSortKey, numberSortKey, searchText, instr(searchText, ?) = 0 AS isIndirectMatch
         ${isLocationSort ? ', pathSortKey' : ''}
       FROM items i ${isLocationSort ? 'LEFT JOIN paths ON paths.id = i.locationId' : ''}
       WHERE ${condition.sql}
       ORDER BY ${order}, i.id LIMIT ? OFFSET ?
     ) i
     ORDER BY ${order}, id`,
    [...matchedMinifigName.parameters, searchText, ...condition.parameters, limit, offset],
  );
}

export function listItemIds(executor: SqlExecutor, filter: ItemFilter): Promise<string[]> {
  const { sql, parameters } = buildItemCondition(filter);
  return selectIds(executor, `SELECT id FROM items i WHERE ${sql}`, parameters);
}

interface ItemCopyCount extends Pick<ItemSummary, 'kind' | 'number' | 'name'> {
  copyCount: number;
}

/** Counts the copies of each set and figure, in name order. */
export function countCopiesByItem(executor: SqlExecutor, filter: ItemFilter): Promise<ItemCopyCount[]> {
  const { sql, parameters } = buildItemCondition(filter);
  const keys = `${SORT_ORDERS.name}, kind, number, name`;
  return executor.getAll(
    `SELECT kind, number, name, count(*) AS copyCount FROM items i WHERE ${sql} GROUP BY ${keys} ORDER BY ${keys}`,
    parameters,
  );
}

export interface ThemeSetCount {
  themeId: number;
  name: string;
  setCount: number;
}

/** Counts the copies in each top-level theme, largest first. */
export function countSetsByRootTheme(executor: SqlExecutor, filter: ItemFilter): Promise<ThemeSetCount[]> {
  const { sql, parameters } = buildItemCondition(filter);
  return executor.getAll(
    `SELECT root.id AS themeId, root.name, sum(counts.setCount) AS setCount
     FROM (SELECT themeId, count(*) AS setCount FROM set_items i WHERE ${sql} GROUP BY themeId) counts
     JOIN catalog.themes theme ON theme.id = counts.themeId
     JOIN catalog.themes root ON root.id = theme.rootId
     GROUP BY root.id ORDER BY setCount DESC, root.name`,
    parameters,
  );
}
