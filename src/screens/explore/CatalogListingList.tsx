import { GroupedRow } from '../../components/Card';
import { ScreenList, type ScreenListProps } from '../../components/ScreenList';
import type { CatalogListing } from '../../domain/catalogListing';
import { CatalogListingRow } from './CatalogListingRow';
import { useWishlistToggle } from './useWishlistToggle';

interface CatalogListingListProps extends Omit<ScreenListProps<CatalogListing>, 'data' | 'renderItem'> {
  listings: readonly CatalogListing[];
  /** The theme that the screen shows, which the rows need not name. */
  themeId?: number;
}

export function CatalogListingList({ listings, themeId, ...listProps }: CatalogListingListProps) {
  const toggleWishlist = useWishlistToggle();

  function renderItem({ item, index }: { item: CatalogListing; index: number }) {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === listings.length - 1}>
        <CatalogListingRow
          listing={item}
          hidesTheme={item.themeId === themeId}
          onToggleWishlist={toggleWishlist}
        />
      </GroupedRow>
    );
  }

  return (
    <ScreenList
      data={listings}
      keyExtractor={({ setNum }) => setNum}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
