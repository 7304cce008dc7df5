import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { CollectionSwatch } from '../../components/pickers/CollectionPickerSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { CatalogListing } from '../../domain/catalogListing';
import { useCollections } from '../../hooks/useCollections';
import { useDeleteItems } from '../../hooks/useItemEdits';
import { useAddToWishlist } from '../../hooks/useWishlist';

/** Returns a function that adds a set to a wishlist or removes it. With several collections, it asks which. */
export function useWishlistToggle(): (listing: CatalogListing) => void {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { data: collections = [] } = useCollections();
  const addToWishlist = useAddToWishlist();
  const deleteItems = useDeleteItems();

  return (listing) => {
    const options = collections.map(({ id: collectionId, name, colorHex }) => {
      const ids = listing.wishlistRows.filter((row) => row.collectionId === collectionId).map(({ id }) => id);
      const isWishlisted = ids.length > 0;
      return {
        title: name,
        subtitle: isWishlisted ? t('explore.actions.tapToRemove') : undefined,
        leading: <CollectionSwatch colorHex={colorHex} />,
        trailing: isWishlisted ? <Icon name="heart" color="danger" /> : null,
        onPress: () =>
          isWishlisted ? deleteItems(ids) : addToWishlist.run({ catalogSet: listing, collectionId }),
      };
    });
    if (options.length === 1) return options[0]?.onPress();
    openSheet(
      <OptionSheet title={t('explore.actions.chooseWishlist')} subtitle={listing.name} options={options} />,
    );
  };
}
