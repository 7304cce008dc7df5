import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { CatalogSetRow } from '../../components/items/CatalogSetRow';
import type { CatalogListing } from '../../domain/catalogListing';
import { WishlistButton } from './WishlistButton';

interface CatalogListingRowProps {
  listing: CatalogListing;
  hidesTheme: boolean;
  onToggleWishlist: (listing: CatalogListing) => void;
}

/** Compares by value, because each search returns new objects for the sets that still match. */
function arePropsEqual(props: CatalogListingRowProps, nextProps: CatalogListingRowProps): boolean {
  return replaceEqualDeep(props, nextProps) === props;
}

/** A catalog set with its Wanted and Add buttons. */
export const CatalogListingRow = memo(function CatalogListingRow(props: CatalogListingRowProps) {
  const { listing, hidesTheme, onToggleWishlist } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setNum, name } = listing;
  const actions = (
    <>
      <WishlistButton
        name={name}
        isWishlisted={listing.wishlistRows.length > 0}
        onPress={() => onToggleWishlist(listing)}
      />
      <IconButton
        isPlain
        icon="plus"
        color="accentText"
        accessibilityLabel={t('explore.actions.add', { name })}
        onPress={() => navigation.navigate('ItemEditor', { mode: 'catalog', setNum })}
      />
    </>
  );
  return (
    <CatalogSetRow
      catalogSet={listing}
      isOwned={listing.isOwned}
      hidesTheme={hidesTheme}
      actions={actions}
      onPress={() => navigation.navigate('CatalogSetDetail', { setNum })}
    />
  );
}, arePropsEqual);
