import type { ItemFilter } from './itemList';

/** An undefined `collectionId` covers every collection. */
export function getBuildQueueFilter(collectionId?: string): ItemFilter {
  return { buildStates: ['sealed', 'disassembled'], collectionId };
}

/** Selects uniformly among the IDs other than `previousId`, which repeats only when it is the only one. */
export function selectRandomId(
  ids: readonly string[],
  previousId: string | null,
  getRandomNumber: () => number,
): string | null {
  const candidates = ids.length > 1 ? ids.filter((id) => id !== previousId) : ids;
  return candidates[Math.floor(getRandomNumber() * candidates.length)] ?? null;
}
