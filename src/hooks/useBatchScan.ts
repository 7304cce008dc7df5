import { useRef, useState } from 'react';
import { listItems } from '../database/itemRepository';
import {
  decideBatchScan,
  getProductSummary,
  type BatchDestination,
  type BatchEntry,
  type OwnedCopy,
  type ScannedProduct,
} from '../domain/batchScan';
import { saveBatch, undoBatchAdditions } from '../services/scan/saveBatch';
import { useAppContext } from './useAppContext';
import { useUserDataMutation } from './useDatabase';

/** Holds the unsaved list of a batch scan, newest first. */
export function useBatchEntries(destination: BatchDestination) {
  const { database, createId } = useAppContext();
  const [entries, setEntries] = useState<readonly BatchEntry[]>([]);
  // A second scan can finish before React renders the first, and must not claim the same copy.
  const latestEntriesRef = useRef(entries);

  function replaceEntries(newEntries: readonly BatchEntry[]) {
    latestEntriesRef.current = newEntries;
    setEntries(newEntries);
  }

  function addEntry(product: ScannedProduct, ownedCopy: OwnedCopy | null) {
    replaceEntries([{ id: ownedCopy?.id ?? createId(), product, ownedCopy }, ...latestEntriesRef.current]);
  }

  /** Lists the product, or returns the question that the user must answer first. */
  async function scanProduct(product: ScannedProduct) {
    const { kind, number } = getProductSummary(product);
    const copies = await listItems(database, { kind, number }, 'dateAdded');
    const decision = decideBatchScan(product, copies, latestEntriesRef.current, destination);
    if (decision.kind !== 'accept') return decision;
    addEntry(product, decision.ownedCopy);
    return null;
  }

  return {
    entries,
    scanProduct,
    addEntry,
    removeEntry: (id: string) => replaceEntries(latestEntriesRef.current.filter((entry) => entry.id !== id)),
  };
}

export function useSaveBatch() {
  return useUserDataMutation(saveBatch);
}

export function useUndoBatchAdditions() {
  return useUserDataMutation(undoBatchAdditions);
}
