import type { InventoryRow } from '../../../database/inventoryRepository';
import type { InventoryGroup } from './loadInventory';

export type InventoryLine =
  | { type: 'heading'; group: InventoryGroup; isContinued: boolean }
  | { type: 'item'; row: InventoryRow }
  | { type: 'subtotal'; group: InventoryGroup };

interface PageCapacity {
  firstPageLineCount: number;
  lineCount: number;
}

/**
 * Splits the inventory into pages here, because WebKit does not repeat a table header across printed pages.
 * A heading stays with its first item and a subtotal with its last, and a continued location repeats its heading.
 */
export function paginateInventory(
  groups: readonly InventoryGroup[],
  capacity: PageCapacity,
): InventoryLine[][] {
  let page: InventoryLine[] = [];
  const pages = [page];
  for (const group of groups) {
    for (const [index, row] of group.rows.entries()) {
      const lines: InventoryLine[] = [{ type: 'item', row }];
      if (index === 0) lines.unshift({ type: 'heading', group, isContinued: false });
      if (index === group.rows.length - 1) lines.push({ type: 'subtotal', group });

      if (
        page.length + lines.length >
        (pages.length === 1 ? capacity.firstPageLineCount : capacity.lineCount)
      ) {
        page = index === 0 ? [] : [{ type: 'heading', group, isContinued: true }];
        pages.push(page);
      }
      page.push(...lines);
    }
  }
  return pages;
}
