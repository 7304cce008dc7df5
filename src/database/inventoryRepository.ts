import type { Condition, ItemKind } from '../domain/item';
import type { ItemFilter } from '../domain/itemList';
import type { ValueTotals } from '../domain/valuation';
import type { SqlExecutor } from '../platform/sqlite';
import { selectFirstPhotoPath } from './photoRepository';
import {
  buildValuedItemsQuery,
  toValueTotals,
  VALUE_TOTALS_COLUMNS,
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
  const { sql, parameters } = buildValuedItemsQuery(filter, currency);
  return executor.getAll(
    `SELECT kind, number, name, condition, locationId, paidCents, valueCents, isConverted, isOwnValue,
       pricePaidCents, ownValueCents, currency, ${selectFirstPhotoPath('valued.id')} AS photoPath
     FROM ${sql} valued ORDER BY kind DESC, numberSortKey, nameSortKey`,
    parameters,
  );
}

/** A location's totals cover the items that are directly in it. */
export async function getTotalsByLocation(
  executor: SqlExecutor,
  filter: ItemFilter,
  currency: string,
): Promise<Map<string | null, ValueTotals>> {
  const { sql, parameters } = buildValuedItemsQuery(filter, currency);
  const rows = await executor.getAll<ValueTotalsRow & { locationId: string | null }>(
    `SELECT locationId, ${VALUE_TOTALS_COLUMNS} FROM ${sql} GROUP BY locationId`,
    parameters,
  );
  return new Map(rows.map((row) => [row.locationId, toValueTotals(row, currency)]));
}
