import type { Condition, ItemKind } from '../domain/item';
import type { ItemFilter } from '../domain/itemList';
import type { ValueTotals } from '../domain/valuation';
import type { SqlExecutor } from '../platform/sqlite';
import { selectFirstPhotoPath } from './photoRepository';
import {
  buildValuedItemsQuery,
  toValueTotals,
  VALUE_TOTALS_COLUMNS,
  VALUE_TOTALS_INPUTS,
  type ValuationColumns,
  type ValueTotalsRow,
} from './valuationRepository';

export interface InventoryRow extends ValuationColumns {
  kind: ItemKind;
  number: string | null;
  name: string;
  condition: Condition;
  locationId: string | null;
  photoPath: string | null;
  /** The amounts as the user entered them. */
  pricePaidCents: number | null;
  ownValueCents: number | null;
  currency: string;
}

export function listInventoryRows(
  executor: SqlExecutor,
  filter: ItemFilter,
  currency: string,
): Promise<InventoryRow[]> {
  const columns = 'kind, number, name, condition, locationId, pricePaidCents, ownValueCents, currency';
  const { sql, parameters } = buildValuedItemsQuery(
    `${columns}, numberSortKey, nameSortKey, ${selectFirstPhotoPath('i.id')} AS photoPath`,
    filter,
    currency,
  );
  return executor.getAll(
    `SELECT ${columns}, photoPath, paidCents, valueCents, isConverted, isOwnValue
     FROM ${sql} ORDER BY kind DESC, numberSortKey, nameSortKey`,
    parameters,
  );
}

/** A location's totals cover the items that are directly in it. */
export async function getTotalsByLocation(
  executor: SqlExecutor,
  filter: ItemFilter,
  currency: string,
): Promise<Map<string | null, ValueTotals>> {
  const { sql, parameters } = buildValuedItemsQuery(`${VALUE_TOTALS_INPUTS}, locationId`, filter, currency);
  const rows = await executor.getAll<ValueTotalsRow & { locationId: string | null }>(
    `SELECT locationId, ${VALUE_TOTALS_COLUMNS} FROM ${sql} GROUP BY locationId`,
    parameters,
  );
  return new Map(rows.map((row) => [row.locationId, toValueTotals(row, currency)]));
}
