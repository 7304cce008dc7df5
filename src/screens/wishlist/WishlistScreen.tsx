import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { sumRetailPrices, type WishlistEntry } from '../../domain/wishlist';
import { useCollections } from '../../hooks/useCollections';
import { useFormatters } from '../../hooks/useSettings';
import { useWishlist } from '../../hooks/useWishlist';
import { joinDetails } from '../../i18n/descriptions';
import { UnseenNoticesBanner } from './UnseenNoticesBanner';
import { WishlistEntries } from './WishlistEntries';
import { WishlistSwitcherSheet } from './WishlistSwitcherSheet';

function EmptyWishlist({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <UnseenNoticesBanner />
      <EmptyState illustration="shelf" title={t('wishlist.emptyTitle')} message={t('wishlist.emptyMessage')}>
        <Button icon="search" label={t('explore.search.placeholder')} onPress={onAdd} />
        <Button
          variant="secondary"
          icon="compass"
          label={t('wishlist.browseThemes')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
        />
      </EmptyState>
    </ScrollBody>
  );
}

function useWishlistSummary(entries: readonly WishlistEntry[]): string {
  const { t } = useTranslation();
  const { formatRoundedMoney } = useFormatters();
  if (entries.length === 0) return t('common.nothingYet');
  const total = sumRetailPrices(entries);
  const setCount = t('common.setCount', { count: entries.length });
  if (!total) return setCount;
  const roundedAmount = formatRoundedMoney(total);
  const amount = total.isApproximate ? t('common.approximate', { amount: roundedAmount }) : roundedAmount;
  return joinDetails([setCount, t('wishlist.retailTotal', { amount })]);
}

export function WishlistScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { data: collections = [] } = useCollections();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasSeveralCollections = collections.length > 1;
  const collection = collections.find(({ id }) => hasSeveralCollections && id === selectedId);
  const collectionId = collection?.id ?? null;
  const query = useWishlist(collectionId);
  const summary = useWishlistSummary(query.data ?? []);

  const openAdd = () =>
    navigation.navigate('Add', { tab: 'search', isWish: true, collectionId: collection?.id });
  const switchAction = {
    accessibilityLabel: t('wishlist.switch', { name: collection?.name ?? t('common.allCollections') }),
    onPress: () => openSheet(<WishlistSwitcherSheet selectedId={collectionId} onSelect={setSelectedId} />),
  };
  const actions = (
    <>
      <IconButton
        icon="bell"
        accessibilityLabel={t('wishlist.notices.title')}
        onPress={() => navigation.navigate('RetireNotices')}
      />
      <IconButton icon="plus" accessibilityLabel={t('wishlist.addWish')} onPress={openAdd} />
    </>
  );

  function renderBody(entries: WishlistEntry[]) {
    if (entries.length === 0) return <EmptyWishlist onAdd={openAdd} />;
    const showsCollection = hasSeveralCollections && !collection;
    return (
      <WishlistEntries entries={entries} collectionId={collectionId} showsCollection={showsCollection} />
    );
  }

  return (
    <Screen hasPattern={query.data?.length === 0}>
      <TabHeader
        isSingleColumn
        title={collection?.name ?? t('wishlist.title')}
        subtitle={query.data ? summary : t('common.loading')}
        titleAction={hasSeveralCollections ? switchAction : undefined}
        actions={actions}
      />

      <QueryView query={query}>{renderBody}</QueryView>
    </Screen>
  );
}
