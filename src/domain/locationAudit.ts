import type { ItemKind } from './item';
import type { ItemSummary } from './itemList';

/** A set or a figure that a code or a typed number identified. */
export interface ScannedItem {
  kind: ItemKind;
  number: string;
  name: string;
  imageUrl: string | null;
}

export type AuditScan =
  | { status: 'found' | 'misplaced' | 'repeated'; item: ItemSummary }
  | { status: 'unowned'; item: ScannedItem };

/** What the user has seen at the location so far. */
interface AuditObservations {
  /** Owned items, wherever they are recorded. */
  seenIds: ReadonlySet<string>;
  /** Items of which the user owned no copy when they were scanned. */
  unownedItems: readonly ScannedItem[];
}

interface AuditReport {
  foundCount: number;
  /** Recorded here, and not seen. */
  missingItems: ItemSummary[];
  /** Seen here, and recorded elsewhere. */
  misplacedItems: ItemSummary[];
  unownedItems: ScannedItem[];
}

export function isSameProduct(left: Pick<ItemSummary, 'kind' | 'number'>, right: ScannedItem): boolean {
  return left.kind === right.kind && left.number?.toLowerCase() === right.number.toLowerCase();
}

/**
 * Decides which of the user's `copies` of `scannedItem` a scan refers to. `locationIds` is the audited subtree.
 * An extra scan counts as a repeat, because a box cannot be told from another copy of it.
 */
export function classifyScan(
  scannedItem: ScannedItem,
  copies: readonly ItemSummary[],
  locationIds: ReadonlySet<string | null>,
  seenIds: ReadonlySet<string>,
): AuditScan {
  const expectedCopy = copies.find(({ id, locationId }) => locationIds.has(locationId) && !seenIds.has(id));
  if (expectedCopy) return { status: 'found', item: expectedCopy };
  const seenCopy = copies.find(({ id }) => seenIds.has(id));
  if (seenCopy) return { status: 'repeated', item: seenCopy };
  const otherCopy = copies.find(({ locationId }) => locationId === null) ?? copies[0];
  return otherCopy ? { status: 'misplaced', item: otherCopy } : { status: 'unowned', item: scannedItem };
}

/**
 * Compares the observations with the records. `expectedItems` are the items recorded in the audited subtree, and
 * `scannedCopies` are the items that were recorded elsewhere when scanned. Both reflect the fixes made so far.
 */
export function auditLocation(
  expectedItems: readonly ItemSummary[],
  scannedCopies: readonly ItemSummary[],
  { seenIds, unownedItems }: AuditObservations,
): AuditReport {
  const expectedIds = new Set(expectedItems.map(({ id }) => id));
  const missingItems = expectedItems.filter(
    (item) => !seenIds.has(item.id) && !unownedItems.some((unownedItem) => isSameProduct(item, unownedItem)),
  );
  return {
    foundCount: expectedItems.length - missingItems.length,
    missingItems,
    misplacedItems: scannedCopies.filter(({ id }) => seenIds.has(id) && !expectedIds.has(id)),
    unownedItems: unownedItems.filter(
      (unownedItem) => !expectedItems.some((item) => isSameProduct(item, unownedItem)),
    ),
  };
}
