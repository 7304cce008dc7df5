import { hasAmount, type OwnedSet } from './item';
import { MAX_NOTES_LENGTH } from './limits';

/** The optional fields in which two different values cannot be combined. */
const SCALAR_FIELDS = [
  'year',
  'themeId',
  'numParts',
  'builtAt',
  'purchaseDate',
  'pricePaidCents',
  'ownValueCents',
] as const;

/** Returns null when the result would exceed MAX_NOTES_LENGTH. */
export function joinNotes(firstNotes: string, secondNotes: string): string | null {
  const notes = [...new Set([firstNotes, secondNotes])].filter(Boolean).join('\n');
  return notes.length <= MAX_NOTES_LENGTH ? notes : null;
}

/** Returns `wish` with the data of `duplicate`, or null when one row cannot hold the data of both. */
export function mergeWishes(wish: OwnedSet, duplicate: OwnedSet): OwnedSet | null {
  const notes = joinNotes(wish.notes, duplicate.notes);
  const hasConflict =
    wish.name !== duplicate.name ||
    (hasAmount(wish) && hasAmount(duplicate) && wish.currency !== duplicate.currency) ||
    SCALAR_FIELDS.some(
      (field) => wish[field] !== null && duplicate[field] !== null && wish[field] !== duplicate[field],
    );
  if (notes === null || hasConflict) return null;
  return {
    ...wish,
    ...Object.fromEntries(SCALAR_FIELDS.map((field) => [field, wish[field] ?? duplicate[field]])),
    currency: hasAmount(duplicate) ? duplicate.currency : wish.currency,
    notes,
    isFavorite: wish.isFavorite || duplicate.isFavorite,
    isReserved: wish.isReserved || duplicate.isReserved,
  };
}
