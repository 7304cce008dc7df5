import type { ItemKind, OwnedBuildState } from './item';

export const ITEM_SORTS = ['dateAdded', 'name', 'number', 'year', 'location'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

export const ITEM_LAYOUTS = ['grid', 'list'] as const;
export type ItemLayout = (typeof ITEM_LAYOUTS)[number];

export const ITEM_PAGE_SIZE = 30;

const MAX_DEFAULT_LIST_ITEM_COUNT = 50;

/** An item matches when it satisfies every property that is present. Wishlist rows never match. */
export interface ItemFilter {
  ids?: readonly string[];
  collectionId?: string;
  /** A location with its descendants, or null for items that have no location. */
  locationId?: string | null;
  /** Excludes the descendants of `locationId`. */
  isDirectOnly?: boolean;
  kind?: ItemKind;
  /** A set number or a figure number. */
  number?: string;
  buildStates?: readonly OwnedBuildState[];
  /** A theme with its sub-themes. */
  themeId?: number;
  hasMissingMinifigs?: boolean;
  /** Words to find, in any order, in the name, number, notes, theme, location or minifigures. */
  searchQuery?: string;
}

/** What a list shows of an owned set or a loose minifigure. */
export interface ItemSummary {
  id: string;
  kind: ItemKind;
  /** The set number or figure number; null for a custom figure. */
  number: string | null;
  name: string;
  numParts: number | null;
  imageUrl: string | null;
  photoPath: string | null;
  buildState: OwnedBuildState | null;
  collectionId: string;
  collectionName: string;
  locationId: string | null;
  locationName: string | null;
  /** Null unless the set matches the search query only through one of its minifigures. */
  matchedMinifigName: string | null;
}

export function getDefaultLayout(itemCount: number): ItemLayout {
  return itemCount > MAX_DEFAULT_LIST_ITEM_COUNT ? 'grid' : 'list';
}
