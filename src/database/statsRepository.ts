import type { OwnedBuildState } from '../domain/item';
import type { ItemFilter } from '../domain/itemList';
import type { HighlightKind, MonthlyValue, Stats } from '../domain/stats';
import type { SqlExecutor } from '../platform/sqlite';
import { buildItemCondition } from './itemFilterSql';
import { getRequiredRow } from './sql';
import {
  buildValuedItemsQuery,
  toValueTotals,
  VALUE_TOTALS_COLUMNS,
  VALUE_TOTALS_INPUTS,
  type ValuationColumns,
  type ValueTotalsRow,
} from './valuationRepository';

/** Each highlight is the item with the greatest value of its expression. Null excludes an item. */
const HIGHLIGHT_SCORES: Record<HighlightKind, string> = {
  largest: 'nullif(numParts, 0)',
  oldest: '-year',
  mostValuable: 'nullif(valueCents, 0)',
  bestGain: 'iif(valueCents > paidCents, valueCents - paidCents, NULL)',
};

interface HighlightRow extends ValuationColumns {
  kind: HighlightKind;
  id: string;
  year: number | null;
}

/** Values each item once, and derives the totals, the monthly sums and the highlights from that one pass. */
export async function getValueStats(
  executor: SqlExecutor,
  filter: ItemFilter,
  currency: string,
  utcOffsetMinutes: number,
) {
  const month = `substr(coalesce(purchaseDate, date(createdAt, '${utcOffsetMinutes} minutes')), 1, 7)`;
  const valuedItems = buildValuedItemsQuery(
    `${VALUE_TOTALS_INPUTS}, year, ${month} AS month, id`,
    filter,
    currency,
  );
  const highlightQueries = Object.entries(HIGHLIGHT_SCORES).map(
    ([kind, score]) =>
      `SELECT '${kind}' AS kind, id, year, paidCents, valueCents, isConverted, isOwnValue, max(${score}) AS score FROM valued`,
  );
  const row = await getRequiredRow<ValueTotalsRow & Record<'monthsJson' | 'highlightsJson', string>>(
    executor,
    `WITH valued AS MATERIALIZED ${valuedItems.sql}
     SELECT ${VALUE_TOTALS_COLUMNS},
       (
         SELECT json_group_array(json_object('month', month, 'paidCents', paid, 'valueCents', value) ORDER BY month)
         FROM (SELECT month, total(paidCents) AS paid, total(valueCents) AS value FROM valued GROUP BY month)
       ) AS monthsJson,
       (
         SELECT json_group_array(json_object(
           'kind', kind, 'id', id, 'year', year, 'paidCents', paidCents, 'valueCents', valueCents,
           'isConverted', isConverted, 'isOwnValue', isOwnValue
         ))
         FROM (${highlightQueries.join(' UNION ALL ')}) WHERE score IS NOT NULL
       ) AS highlightsJson
     FROM valued`,
    valuedItems.parameters,
  );
  return {
    totals: toValueTotals(row, currency),
    monthlyValues: JSON.parse(row.monthsJson) as MonthlyValue[],
    highlightRows: JSON.parse(row.highlightsJson) as HighlightRow[],
  };
}

export async function countSetsByBuildState(
  executor: SqlExecutor,
  filter: ItemFilter,
): Promise<Stats['setCountByBuildState']> {
  const { sql, parameters } = buildItemCondition(filter);
  const rows = await executor.getAll<{ buildState: OwnedBuildState; setCount: number }>(
    // The groups follow an index, so SQLite does not sort.
    `SELECT buildState, count(*) AS setCount FROM set_items i WHERE ${sql} GROUP BY collectionId, buildState`,
    parameters,
  );
  const counts = { sealed: 0, built: 0, disassembled: 0, storage: 0 };
  for (const { buildState, setCount } of rows) counts[buildState] += setCount;
  return counts;
}

export async function countContainedMinifigs(
  executor: SqlExecutor,
  collectionId: string | undefined,
): Promise<number> {
  // A sum over a join reads every set, whereas the total needs no join and the excluded sets are usually few.
  const { minifigCount } = await getRequiredRow<{ minifigCount: number }>(
    executor,
    `SELECT (SELECT total(presentCount) FROM minifig_checks) - total(presentCount) AS minifigCount
     FROM minifig_checks WHERE ownedSetId IN (
       SELECT id FROM owned_sets WHERE buildState = 'wanted'
       UNION ALL SELECT id FROM owned_sets WHERE collectionId IN (SELECT id FROM collections WHERE id <> ?)
     )`,
    [collectionId ?? null],
  );
  return minifigCount;
}
