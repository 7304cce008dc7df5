import type { CalendarDate, Timestamp } from './dates';

export const OWNED_BUILD_STATES = ['sealed', 'built', 'disassembled', 'storage'] as const;
export type OwnedBuildState = (typeof OWNED_BUILD_STATES)[number];

/** `wanted` means that the set is on the wishlist. Such a row counts nowhere else. */
export const BUILD_STATES = [...OWNED_BUILD_STATES, 'wanted'] as const;
export type BuildState = (typeof BUILD_STATES)[number];

export const CONDITIONS = ['new', 'good', 'fair', 'poor'] as const;
export type Condition = (typeof CONDITIONS)[number];

export type ItemKind = 'set' | 'minifig';

/** The fields that sets and loose minifigures share. */
interface OwnedItem {
  id: string;
  name: string;
  imageUrl: string | null;
  collectionId: string;
  locationId: string | null;
  condition: Condition;
  pricePaidCents: number | null;
  ownValueCents: number | null;
  /** The currency in which both amounts were entered. */
  currency: string;
  notes: string;
  createdAt: Timestamp;
}

/** One physical copy. Name, year, theme, pieces and image come from the catalog unless `isCustom` is true. */
export interface OwnedSet extends OwnedItem {
  setNum: string;
  isCustom: boolean;
  year: number | null;
  themeId: number | null;
  numParts: number | null;
  buildState: BuildState;
  builtAt: CalendarDate | null;
  hasInstructions: boolean;
  hasBox: boolean;
  purchaseDate: CalendarDate | null;
  isFavorite: boolean;
  isReserved: boolean;
}

export interface OwnedMinifig extends OwnedItem {
  /** Null for a custom figure. */
  figNum: string | null;
}

export interface MinifigCheck {
  ownedSetId: string;
  figNum: string;
  presentCount: number;
  requiredCount: number;
}

export interface Photo {
  id: string;
  /** The ID of an OwnedSet or an OwnedMinifig. */
  ownerId: string;
  /** Relative to the document directory. */
  filePath: string;
  createdAt: Timestamp;
}

export interface RetireNotice {
  id: string;
  setNum: string;
  retireDate: CalendarDate;
  isSeen: boolean;
  createdAt: Timestamp;
}

/** Returns the built date after a change to `buildState`: a set that becomes built without one gets `today`. */
export function resolveBuiltDate(
  buildState: BuildState,
  builtAt: CalendarDate | null,
  today: CalendarDate,
): CalendarDate | null {
  return buildState === 'built' ? (builtAt ?? today) : builtAt;
}

export function hasAmount({ pricePaidCents, ownValueCents }: OwnedSet | OwnedMinifig): boolean {
  return pricePaidCents !== null || ownValueCents !== null;
}
