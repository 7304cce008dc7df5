import type { CatalogMinifig } from '../domain/catalog';
import { getBaseNumber } from '../domain/setNumber';
import type { SqlExecutor } from '../platform/sqlite';

const COLLECTIBLE_MINIFIGURES_THEME_ID = 535;

/** True when the set with the alias `s` is a collectible minifigure. */
const COLLECTIBLE_CONDITION = `EXISTS (
  SELECT 1 FROM catalog.theme_ancestors WHERE ancestorId = ${COLLECTIBLE_MINIFIGURES_THEME_ID} AND themeId = s.themeId
)`;

/**
 * Returns the figures of the series that `setNum` belongs to, or an empty array. As on the server, a series is a
 * collectible base number that has several variants with figures.
 */
export function listSeriesMinifigs(executor: SqlExecutor, setNum: string): Promise<CatalogMinifig[]> {
  return executor.getAll(
    `WITH members AS (
       SELECT m.setNum, m.figNum FROM catalog.sets s CROSS JOIN catalog.set_minifigs m ON m.setNum = s.setNum
       WHERE s.setNum > $number || '-' AND s.setNum < $number || '.' AND ${COLLECTIBLE_CONDITION}
     )
     SELECT figNum, name, imageUrl FROM catalog.minifigs
     WHERE figNum IN (SELECT figNum FROM members) AND (SELECT count(DISTINCT setNum) FROM members) > 1
     ORDER BY searchName`,
    { number: getBaseNumber(setNum) },
  );
}

/** Returns the collectible set in which the figure was first sold. */
export function findCollectibleSet(
  executor: SqlExecutor,
  figNum: string,
): Promise<{ setNum: string; themeName: string } | null> {
  return executor.getFirst(
    `SELECT s.setNum, t.name AS themeName
     FROM catalog.set_minifigs m CROSS JOIN catalog.sets s ON s.setNum = m.setNum
     JOIN catalog.themes t ON t.id = s.themeId
     WHERE m.figNum = ? AND ${COLLECTIBLE_CONDITION}
     ORDER BY (SELECT count(*) FROM catalog.set_minifigs WHERE setNum = s.setNum), s.year, s.numberSortKey`,
    [figNum],
  );
}
