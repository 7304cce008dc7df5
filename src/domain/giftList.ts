import type { WishlistEntry } from './wishlist';

/** A longer picture becomes illegible when a chat app scales it down. */
const MAX_ENTRIES_PER_PAGE = 10;

export interface GiftList {
  title: string;
  entries: readonly WishlistEntry[];
  showsPrices: boolean;
  /** Names each entry's collection, for a list that covers several. */
  showsRecipients: boolean;
}

/** Omits the reserved entries, and moves the favorites to the front. */
export function listGiftCandidates(entries: readonly WishlistEntry[]): WishlistEntry[] {
  const candidates = entries.filter(({ isReserved }) => !isReserved);
  return [
    ...candidates.filter(({ isFavorite }) => isFavorite),
    ...candidates.filter(({ isFavorite }) => !isFavorite),
  ];
}

export function hasSeveralRecipients(entries: readonly WishlistEntry[]): boolean {
  return entries.some(({ collectionId }) => collectionId !== entries[0]?.collectionId);
}

/** Uses the fewest pages, whose lengths differ by at most 1. */
export function paginateGiftEntries<Entry>(entries: readonly Entry[]): Entry[][] {
  const pageCount = Math.ceil(entries.length / MAX_ENTRIES_PER_PAGE);
  const getStartIndex = (pageIndex: number) => Math.ceil((pageIndex * entries.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    entries.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  );
}
