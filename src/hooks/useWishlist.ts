import { useTranslation } from 'react-i18next';
import { useUserDataMutation } from './useDatabase';
import { addToWishlist, type WishlistAddition } from '../services/wishlist/addToWishlist';
import { showToast } from '../store/toastStore';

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
