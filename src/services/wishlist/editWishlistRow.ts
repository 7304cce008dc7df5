import { findOwnedSet, saveOwnedSets } from '../../database/ownedSetRepository';
import type { OwnedSet } from '../../domain/item';
import type { GiftFlags, WishlistEntry } from '../../domain/wishlist';
import type { AppContext } from '../AppContext';

function updateOwnedSet(context: AppContext, id: string, changes: Partial<OwnedSet>): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const ownedSet = await findOwnedSet(transaction, id);
    if (ownedSet) await saveOwnedSets(transaction, [{ ...ownedSet, ...changes }]);
  });
}

export function updateGiftFlags(context: AppContext, { id, ...flags }: { id: string } & Partial<GiftFlags>) {
  return updateOwnedSet(context, id, flags);
}

/** `entry` is the row as it was before `markSetOwned`. */
export function undoMarkSetOwned(context: AppContext, entry: WishlistEntry): Promise<void> {
  const { id, createdAt, isFavorite, isReserved } = entry;
  return updateOwnedSet(context, id, { buildState: 'wanted', createdAt, isFavorite, isReserved });
}
