import type { Collection } from './collection';
import type { CalendarDate } from './dates';
import type { OwnedSet } from './item';
import type { DisplayAmount } from './money';

export const WISHLIST_SORTS = ['retirement', 'price', 'name', 'dateAdded'] as const;
export type WishlistSort = (typeof WISHLIST_SORTS)[number];

export type GiftFlags = Pick<OwnedSet, 'isFavorite' | 'isReserved'>;

/** What a list shows of a wishlist row. */
export interface WishlistEntry
  extends GiftFlags, Pick<OwnedSet, 'id' | 'setNum' | 'name' | 'imageUrl' | 'collectionId' | 'createdAt'> {
  photoPath: string | null;
  collectionName: string;
  retireDate: CalendarDate | null;
  retailPrice: DisplayAmount | null;
  /** A collection that owns a copy of the set. The entry's own collection takes precedence. */
  owningCollection: Collection | null;
}

type Comparator = (left: WishlistEntry, right: WishlistEntry, today: CalendarDate) => number;

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Upcoming dates rank first, then no date, then past dates. */
function getRetirementRank({ retireDate }: WishlistEntry, today: CalendarDate): number {
  if (retireDate === null) return 1;
  return retireDate < today ? 2 : 0;
}

const COMPARATORS: Record<WishlistSort, Comparator> = {
  retirement: (left, right, today) =>
    getRetirementRank(left, today) - getRetirementRank(right, today) ||
    compareText(left.retireDate ?? '', right.retireDate ?? ''),
  price: (left, right) =>
    (left.retailPrice?.cents ?? Number.MAX_SAFE_INTEGER) -
    (right.retailPrice?.cents ?? Number.MAX_SAFE_INTEGER),
  name: () => 0,
  dateAdded: (left, right) => compareText(right.createdAt, left.createdAt),
};

/** `entries` must be in name order, which breaks ties. Sorting is not in SQL because `getRetailPrice` is not. */
export function sortWishlist(
  entries: readonly WishlistEntry[],
  sort: WishlistSort,
  today: CalendarDate,
): WishlistEntry[] {
  const compareEntries = COMPARATORS[sort];
  return [...entries].sort((left, right) => compareEntries(left, right, today));
}

/** Returns null when no entry has a price. The total is approximate when a price is converted or missing. */
export function sumRetailPrices(entries: readonly WishlistEntry[]): DisplayAmount | null {
  const prices = entries.flatMap(({ retailPrice }) => retailPrice ?? []);
  if (!prices[0]) return null;
  return {
    cents: prices.reduce((total, { cents }) => total + cents, 0),
    currency: prices[0].currency,
    isApproximate: prices.length < entries.length || prices.some(({ isApproximate }) => isApproximate),
  };
}
