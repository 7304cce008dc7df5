import type { ItemKind } from '../item';
import { createNameKey } from '../text';
import type { ImportEntry } from './importPlan';

/** Equal copies that a collection holds. */
export interface ExistingCopies {
  collectionName: string;
  kind: ItemKind | 'wishlistSet';
  number: string | null;
  /** Set only for a custom item, whose number does not identify it. */
  customName: string | null;
  copyCount: number;
}

function createCopyKey({
  collectionName,
  kind,
  number,
  customName,
}: Omit<ExistingCopies, 'copyCount'>): string {
  return createNameKey(`${kind}\n${number ?? ''}\n${collectionName}\n${customName ?? ''}`);
}

function createEntryKey({ identity, buildState }: ImportEntry, collectionName: string): string {
  if (identity.kind === 'minifig') {
    const { figNum: number, name } = identity.minifig;
    return createCopyKey({
      collectionName,
      kind: 'minifig',
      number,
      customName: number === null ? name : null,
    });
  }
  const { setNum: number, name, isCustom } = identity.set;
  const kind = buildState === 'wanted' ? 'wishlistSet' : 'set';
  return createCopyKey({ collectionName, kind, number, customName: isCustom ? name : null });
}

/**
 * Returns a function that counts how many of an entry's copies exist already. Each existing copy accounts for
 * one imported copy, so a file with two copies adds one to a collection that has one.
 */
export function createExistingCopyCounter(
  existingCopies: readonly ExistingCopies[],
  targetCollectionName: string,
): (entry: ImportEntry) => number {
  const countsByKey = new Map<string, number>();
  for (const copies of existingCopies) {
    const key = createCopyKey(copies);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + copies.copyCount);
  }
  return (entry) => {
    if (countsByKey.size === 0) return 0;
    const key = createEntryKey(entry, entry.details.collectionName || targetCollectionName);
    const remainingCount = countsByKey.get(key) ?? 0;
    const matchedCount = Math.min(remainingCount, entry.copyCount);
    countsByKey.set(key, remainingCount - matchedCount);
    return matchedCount;
  };
}
