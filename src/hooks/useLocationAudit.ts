import { useMemo, useState } from 'react';
import { listItems } from '../database/itemRepository';
import type { ItemSummary } from '../domain/itemList';
import {
  auditLocation,
  classifyScan,
  isSameProduct,
  type AuditScan,
  type ScannedItem,
} from '../domain/locationAudit';
import { listSubtreeIds, type LocationNode } from '../domain/locationTree';
import { toggleMember } from '../domain/toggleMember';
import { completeLocationAudit } from '../services/locations/completeLocationAudit';
import { useAppContext } from './useAppContext';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';
import { useItems } from './useItems';

const NO_ITEMS: ItemSummary[] = [];

/** Holds one audit of `node` and its descendants. The report follows the database, so a fix shows at once. */
export function useLocationAudit(node: LocationNode) {
  const { database } = useAppContext();
  const [seenIds, setSeenIds] = useState<ReadonlySet<string>>(new Set());
  const [misplacedIds, setMisplacedIds] = useState<readonly string[]>([]);
  const [unownedItems, setUnownedItems] = useState<readonly ScannedItem[]>([]);
  const [lastScan, setLastScan] = useState<AuditScan | null>(null);
  const completion = useUserDataMutation(completeLocationAudit);

  const expectedQuery = useItems({ locationId: node.id }, 'location');
  const expectedItems = expectedQuery.data ?? NO_ITEMS;
  const { data: scannedCopies = NO_ITEMS } = useUserDataQuery(
    ['auditedCopies', misplacedIds],
    (context) => listItems(context.database, { ids: misplacedIds }, 'name'),
    { keepsPreviousData: true },
  );
  const report = useMemo(
    () => auditLocation(expectedItems, scannedCopies, { seenIds, unownedItems }),
    [expectedItems, scannedCopies, seenIds, unownedItems],
  );

  async function recordScan(scannedItem: ScannedItem): Promise<void> {
    const copies = await listItems(
      database,
      { kind: scannedItem.kind, number: scannedItem.number },
      'location',
    );
    const scan = classifyScan(scannedItem, copies, new Set(listSubtreeIds(node)), seenIds);
    setLastScan(scan);
    if (scan.status === 'unowned') {
      setUnownedItems((items) => [...items.filter((item) => !isSameProduct(item, scannedItem)), scannedItem]);
      return;
    }
    setSeenIds((ids) => new Set(ids).add(scan.item.id));
    if (scan.status === 'misplaced') setMisplacedIds((ids) => [...ids, scan.item.id]);
  }

  return {
    expectedQuery,
    report,
    lastScan,
    hasObservations: seenIds.size > 0 || unownedItems.length > 0,
    recordScan,
    clearLastScan: () => setLastScan(null),
    toggleItem: ({ id }: ItemSummary) => setSeenIds((ids) => toggleMember(ids, id)),
    markAllSeen: () => setSeenIds(new Set([...seenIds, ...expectedItems.map(({ id }) => id)])),
    completeAudit: (onDone: () => void) => completion.run(listSubtreeIds(node), onDone),
  };
}

export type LocationAudit = ReturnType<typeof useLocationAudit>;
