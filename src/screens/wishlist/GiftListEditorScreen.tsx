import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { listGiftCandidates } from '../../domain/giftList';
import { abbreviateText } from '../../domain/text';
import { sortWishlist, type WishlistEntry } from '../../domain/wishlist';
import { useToday } from '../../hooks/useClock';
import { useWishlist } from '../../hooks/useWishlist';
import type { ScreenProps } from '../../navigation/types';
import { GiftListForm } from './GiftListForm';

export function GiftListEditorScreen({ route, navigation }: ScreenProps<'GiftListEditor'>) {
  const { collectionId, sort } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const query = useWishlist(collectionId);

  function renderBody(entries: WishlistEntry[]) {
    const candidates = listGiftCandidates(sortWishlist(entries, sort, today));
    const reservedCount = entries.length - candidates.length;
    if (!candidates[0]) {
      return (
        <ScrollBody>
          <EmptyState
            icon="gift"
            title={t('wishlist.gift.emptyTitle')}
            message={t('wishlist.gift.reserved', { count: reservedCount })}
          >
            <Button
              variant="secondary"
              label={t('wishlist.notices.backToWishlist')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        </ScrollBody>
      );
    }
    const defaultTitle = collectionId
      ? t('wishlist.gift.defaultTitleFor', { name: abbreviateText(candidates[0].collectionName) })
      : t('wishlist.gift.defaultTitle');
    return <GiftListForm candidates={candidates} reservedCount={reservedCount} defaultTitle={defaultTitle} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('wishlist.gift.title')} />
      <QueryView query={query}>{renderBody}</QueryView>
    </Screen>
  );
}
