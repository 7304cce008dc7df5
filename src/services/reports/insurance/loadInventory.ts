import { getCatalogInfo } from '../../../database/catalog/catalogReferenceRepository';
import {
  getTotalsByLocation,
  listInventoryRows,
  type InventoryRow,
} from '../../../database/inventoryRepository';
import { loadLocationTree } from '../../../database/locationRepository';
import { getValueTotals } from '../../../database/valuationRepository';
import type { Timestamp } from '../../../domain/dates';
import type { ItemFilter } from '../../../domain/itemList';
import type { ValueTotals } from '../../../domain/valuation';
import type { AppContext } from '../../AppContext';

export interface InventoryGroup {
  /** Null for the unassigned items. */
  path: string | null;
  rows: InventoryRow[];
  totals: ValueTotals;
}

export interface Inventory {
  /** In the order of the location tree, with the unassigned items last. */
  groups: InventoryGroup[];
  totals: ValueTotals;
  catalogUpdatedAt: Timestamp;
}

export function loadInventory({ database, settings }: AppContext, filter: ItemFilter): Promise<Inventory> {
  const { currency } = settings.getState();
  return database.runExclusive(async (executor) => {
    const { nodes } = await loadLocationTree(executor);
    const totalsByLocation = await getTotalsByLocation(executor, filter, currency);
    const groups = new Map<string | null, InventoryGroup>();
    for (const { id, path } of [...nodes, { id: null, path: null }]) {
      const totals = totalsByLocation.get(id);
      if (totals) groups.set(id, { path, totals, rows: [] });
    }
    for (const row of await listInventoryRows(executor, filter, currency))
      groups.get(row.locationId)?.rows.push(row);
    return {
      groups: [...groups.values()],
      totals: await getValueTotals(executor, filter, currency),
      catalogUpdatedAt: (await getCatalogInfo(executor)).updatedAt,
    };
  });
}
