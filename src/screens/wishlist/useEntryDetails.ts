import { formatSetNumber } from '../../domain/setNumber';
import type { WishlistEntry } from '../../domain/wishlist';
import { useFormatters } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';

/** Returns, for example, "10297 · $229.99 · Kid A". */
export function useEntryDetails(entry: WishlistEntry, showsCollection: boolean): string {
  const { formatAmount } = useFormatters();
  return joinDetails([
    formatSetNumber(entry.setNum),
    entry.retailPrice && formatAmount(entry.retailPrice),
    showsCollection && entry.collectionName,
  ]);
}
