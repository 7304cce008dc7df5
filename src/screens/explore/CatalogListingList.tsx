import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { GroupedRow } from '../../components/Card';
import { ScreenList, type ScreenListProps } from '../../components/ScreenList';
import { CatalogSetRow } from '../../components/items/CatalogSetRow';
import type { CatalogListing } from '../../domain/catalogListing';
import { WishlistButton } from './WishlistButton';
import { useWishlistToggle } from './useWishlistToggle';

interface CatalogListingListProps extends Omit<ScreenListProps<CatalogListing>, 'data' | 'renderItem'> {
  listings: readonly CatalogListing[];
  /** The theme that the screen shows, which the rows need not name. */
  themeId?: number;
}

/** Catalog sets, each with its Wanted and Add buttons. */
export function CatalogListingList({ listings, themeId, ...listProps }: CatalogListingListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleWishlist = useWishlistToggle();

  function renderItem({ item, index }: { item: CatalogListing; index: number }) {
    const { setNum, name } = item;
    const isWishlisted = item.wishlistRows.length > 0;
    const actions = (
      <>
        <WishlistButton name={name} isWishlisted={isWishlisted} onPress={() => toggleWishlist(item)} />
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
      <GroupedRow isFirst={index === 0} isLast={index === listings.length - 1}>
        <CatalogSetRow
          catalogSet={item}
          isOwned={item.isOwned}
          hidesTheme={item.themeId === themeId}
          actions={actions}
          onPress={() => navigation.navigate('CatalogSetDetail', { setNum })}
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
