import { formatSetNumber } from '../../domain/setNumber';
import type { WishlistEntry } from '../../domain/wishlist';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useFormatters } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';

/** Returns, for example, "10297 · $229.99 · Kid A". On a narrow screen the collection has its own line. */
export function useEntryDetails(entry: WishlistEntry, showsCollection: boolean): string {
  const { formatAmount } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const details = joinDetails([
    formatSetNumber(entry.setNum),
    entry.retailPrice && formatAmount(entry.retailPrice),
  ]);
  if (!showsCollection) return details;
  return isNarrow ? `${details}\n${entry.collectionName}` : joinDetails([details, entry.collectionName]);
}
