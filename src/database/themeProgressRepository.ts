import type { ThemeProgress } from '../domain/themeProgress';
import type { SqlExecutor } from '../platform/sqlite';

// In a query with one max(), SQLite takes a bare column, here `largestRowId`, from the row with the maximum.

const CATALOG_TOTALS = `(
  SELECT ancestorId AS themeId, sum(setCount) AS setCount, sum(pieceCount) AS pieceCount, max(maxParts), largestRowId
  FROM (
    SELECT themeId, count(*) AS setCount, sum(numParts) AS pieceCount, max(numParts) AS maxParts, rowid AS largestRowId
    FROM catalog.sets GROUP BY themeId
  ) JOIN catalog.theme_ancestors USING (themeId)
  GROUP BY ancestorId
)`;

/** An owned set that left the catalog still counts, so the caller caps the count at the theme's total. */
const OWNED_TOTALS = `(
  SELECT ancestorId AS themeId, sum(setCount) AS setCount, max(maxParts), largestRowId
  FROM (
    SELECT themeId, count(DISTINCT setNum) AS setCount, max(numParts) AS maxParts, rowid AS largestRowId
    FROM owned_sets WHERE buildState <> 'wanted' AND NOT isCustom GROUP BY themeId
  ) JOIN catalog.theme_ancestors USING (themeId)
  GROUP BY ancestorId
)`;

/** Returns every theme that has a set, at every depth, in name order. */
export function listThemeProgress(executor: SqlExecutor): Promise<ThemeProgress[]> {
  return executor.getAll(
    `SELECT t.id, t.name, t.parentId, t.searchText, total.setCount, total.pieceCount,
       min(coalesce(owned.setCount, 0), total.setCount) AS ownedSetCount,
       (SELECT name FROM catalog.themes WHERE id = t.parentId) AS parentName,
       coalesce(
         (SELECT imageUrl FROM owned_sets WHERE rowid = owned.largestRowId),
         (SELECT imageUrl FROM catalog.sets WHERE rowid = total.largestRowId)
       ) AS imageUrl
     FROM ${CATALOG_TOTALS} total
     JOIN catalog.themes t ON t.id = total.themeId
     LEFT JOIN ${OWNED_TOTALS} owned ON owned.themeId = t.id
     ORDER BY t.searchText`,
  );
}
