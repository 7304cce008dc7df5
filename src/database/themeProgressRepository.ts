import type { ThemeProgress } from '../domain/themeProgress';
import type { SqlExecutor } from '../platform/sqlite';

/**
 * Aggregates the catalog sets that satisfy `condition` for each theme with its sub-themes. In a query with one
 * max(), SQLite takes a bare column from the row that has the maximum, so `searchRank` is the largest set's.
 */
function selectThemeTotals(condition: string): string {
  return `(
    SELECT ancestorId AS themeId, sum(setCount) AS setCount, sum(pieceCount) AS pieceCount,
      max(maxPieceCount), searchRank
    FROM (
      SELECT themeId, count(*) AS setCount, sum(numParts) AS pieceCount, max(numParts) AS maxPieceCount, searchRank
      FROM catalog.sets WHERE ${condition} GROUP BY themeId
    ) JOIN catalog.theme_ancestors USING (themeId)
    GROUP BY ancestorId
  )`;
}

const OWNED_CONDITION = "setNum IN (SELECT setNum FROM owned_sets WHERE buildState <> 'wanted')";

/** Returns every theme that has a set, at every depth, in name order. */
export function listThemeProgress(executor: SqlExecutor): Promise<ThemeProgress[]> {
  return executor.getAll(
    `SELECT t.id, t.name, t.parentId, t.searchText, total.setCount, total.pieceCount,
       coalesce(owned.setCount, 0) AS ownedSetCount,
       (SELECT name FROM catalog.themes WHERE id = t.parentId) AS parentName,
       (SELECT imageUrl FROM catalog.sets WHERE searchRank = coalesce(owned.searchRank, total.searchRank)) AS imageUrl
     FROM ${selectThemeTotals('true')} total
     JOIN catalog.themes t ON t.id = total.themeId
     LEFT JOIN ${selectThemeTotals(OWNED_CONDITION)} owned ON owned.themeId = t.id
     ORDER BY t.searchText`,
  );
}
