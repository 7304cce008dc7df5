import type { ItemFilter } from '../domain/itemList';
import type { YearSummary } from '../domain/stats';
import type { SqlExecutor } from '../platform/sqlite';
import { buildItemCondition } from './itemFilterSql';
import { getRequiredRow } from './sql';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

/** Returns the instant of local midnight on the first day of the month. Index 12 is next January. */
function getMonthStart(year: number, monthIndex: number): string {
  return new Date(year, monthIndex, 1).toISOString();
}

export async function getYearSummary(
  executor: SqlExecutor,
  filter: ItemFilter,
  year: number,
): Promise<YearSummary> {
  const { sql, parameters } = buildItemCondition(filter);
  const addedRange = [getMonthStart(year, 0), getMonthStart(year, 12)];
  const builtPattern = `${year}-*`;

  // The number of later month starts that precede an instant is the index of its local month.
  const laterMonthStarts = MONTH_INDEXES.slice(1).map((monthIndex) => getMonthStart(year, monthIndex));
  const months = await executor.getAll<{ monthIndex: number; setCount: number; pieceCount: number }>(
    `SELECT ${laterMonthStarts.map(() => '(createdAt >= ?)').join(' + ')} AS monthIndex,
       count(*) AS setCount, total(numParts) AS pieceCount
     FROM set_items i WHERE ${sql} AND createdAt >= ? AND createdAt < ? GROUP BY monthIndex`,
    [...laterMonthStarts, ...parameters, ...addedRange],
  );
  const { builtSetCount } = await getRequiredRow<{ builtSetCount: number }>(
    executor,
    `SELECT count(*) AS builtSetCount FROM set_items i WHERE ${sql} AND builtAt GLOB ?`,
    [...parameters, builtPattern],
  );
  // A built set without a built date belongs to the year in which it was added.
  const biggestBuild = await executor.getFirst<NonNullable<YearSummary['biggestBuild']>>(
    `SELECT number AS setNum, name, imageUrl, numParts, builtAt FROM set_items i
     WHERE ${sql} AND numParts > 0
       AND (builtAt GLOB ? OR (builtAt IS NULL AND buildState = 'built' AND createdAt >= ? AND createdAt < ?))
     ORDER BY numParts DESC LIMIT 1`,
    [...parameters, builtPattern, ...addedRange],
  );

  return {
    addedSetCount: months.reduce((sum, { setCount }) => sum + setCount, 0),
    addedPieceCount: months.reduce((sum, { pieceCount }) => sum + pieceCount, 0),
    addedSetCountByMonth: MONTH_INDEXES.map(
      (index) => months.find(({ monthIndex }) => monthIndex === index)?.setCount ?? 0,
    ),
    builtSetCount,
    biggestBuild,
  };
}

/** Returns `currentYear` and each local year in which a set was added or built, newest first. */
export async function listActiveYears(
  executor: SqlExecutor,
  filter: ItemFilter,
  currentYear: number,
): Promise<number[]> {
  const { sql, parameters } = buildItemCondition(filter);
  const builtYears = await executor.getAll<{ year: string }>(
    `SELECT DISTINCT substr(builtAt, 1, 4) AS year FROM set_items i WHERE builtAt NOT NULL AND ${sql}`,
    parameters,
  );

  async function findFirstAddedYear(minCreatedAt: string): Promise<number | null> {
    const row = await executor.getFirst<{ createdAt: string }>(
      `SELECT createdAt FROM set_items i WHERE ${sql} AND createdAt >= ? ORDER BY createdAt LIMIT 1`,
      [...parameters, minCreatedAt],
    );
    return row && new Date(row.createdAt).getFullYear();
  }

  // Each year takes one search of the date index. The search wraps around after the year 9999.
  const addedYears = new Set<number>();
  let year = await findFirstAddedYear('');
  while (year !== null && !addedYears.has(year)) {
    addedYears.add(year);
    year = await findFirstAddedYear(getMonthStart(year + 1, 0));
  }
  const years = new Set([currentYear, ...addedYears, ...builtYears.map((row) => Number(row.year))]);
  return [...years].sort((left, right) => right - left);
}
