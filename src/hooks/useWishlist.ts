import { useTranslation } from 'react-i18next';
import { listWishlistEntries } from '../database/wishlistRepository';
import type { WishlistEntry } from '../domain/wishlist';
import { addToWishlist, type WishlistAddition } from '../services/wishlist/addToWishlist';
import { undoMarkSetOwned, updateGiftFlags } from '../services/wishlist/editWishlistRow';
import { showToast } from '../store/toastStore';
import { useAppContext } from './useAppContext';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';
import { useMarkSetOwned } from './useItemEdits';
import { useSetting } from './useSettings';

/** A null `collectionId` covers every collection. */
export function useWishlist(collectionId: string | null) {
  const currency = useSetting('currency');
  return useUserDataQuery(
    ['wishlist', collectionId, currency],
    ({ database }) => listWishlistEntries(database, collectionId, currency),
    { keepsPreviousData: true },
  );
}

/** Confirms with a toast and haptic feedback. */
export function useAddToWishlist() {
  const { t } = useTranslation();
  return useUserDataMutation(async (context, addition: WishlistAddition) => {
    const result = await addToWishlist(context, addition);
    context.haptics.playFeedback('success');
    showToast({ message: t(`wishlist.${result.status}`) });
    return result;
  });
}

export function useUpdateGiftFlags() {
  return useUserDataMutation(updateGiftFlags);
}

/** Returns a function that turns a wishlist row into an owned set, and then offers an undo in a toast. */
export function useMarkEntryOwned(): (entry: WishlistEntry) => void {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const markSetOwned = useMarkSetOwned();
  const undo = useUserDataMutation(undoMarkSetOwned);
  return (entry) =>
    markSetOwned.run(entry.id, () => {
      const { name, collectionName } = entry;
      haptics.playFeedback('success');
      showToast({
        message: t('wishlist.markedOwned', { name, collectionName }),
        onUndo: () => undo.run(entry),
      });
    });
}
