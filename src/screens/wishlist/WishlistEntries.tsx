import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { ScreenList } from '../../components/ScreenList';
import { Column } from '../../components/Stack';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { sortWishlist, WISHLIST_SORTS, type WishlistEntry, type WishlistSort } from '../../domain/wishlist';
import { useToday } from '../../hooks/useClock';
import { useMarkEntryOwned } from '../../hooks/useWishlist';
import { spacing } from '../../theme/tokens';
import { UnseenNoticesBanner } from './UnseenNoticesBanner';
import { WishlistCard } from './WishlistCard';
import { WishlistEntrySheet } from './WishlistEntrySheet';

interface WishlistEntriesProps {
  entries: readonly WishlistEntry[];
  collectionId: string | null;
  showsCollection: boolean;
}

export function WishlistEntries({ entries, collectionId, showsCollection }: WishlistEntriesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const markEntryOwned = useMarkEntryOwned();
  const today = useToday();
  const [sort, setSort] = useState<WishlistSort>('retirement');
  const sortedEntries = useMemo(() => sortWishlist(entries, sort, today), [entries, sort, today]);

  const header = (
    <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
      <UnseenNoticesBanner />
      <ChipRow>
        {WISHLIST_SORTS.map((value) => (
          <Chip
            key={value}
            label={t(`wishlist.sorts.${value}`)}
            isSelected={value === sort}
            onPress={() => setSort(value)}
          />
        ))}
      </ChipRow>
    </Column>
  );

  return (
    <>
      <ScreenList
        hasFloatingButton
        data={sortedEntries}
        scrollResetKey={collectionId ?? ''}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <WishlistCard
            entry={item}
            showsCollection={showsCollection}
            onMarkOwned={() => markEntryOwned(item)}
            onOpenActions={() => openSheet(<WishlistEntrySheet entry={item} />)}
          />
        )}
      />
      <FloatingButton
        showsLabel
        icon="gift"
        label={t('wishlist.gift.share')}
        onPress={() => navigation.navigate('GiftListEditor', { collectionId, sort })}
      />
    </>
  );
}
