import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { FindResults } from '../../components/find/FindResults';
import { FindScope } from '../../components/find/FindScope';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { countItems, sumItemCounts } from '../../domain/locationTree';
import { useCollectionCounts, useCollections, useOpenCollection } from '../../hooks/useCollections';
import { describeItemCounts } from '../../i18n/descriptions';
import { CollectionItems } from './CollectionItems';
import { CollectionSwitcherSheet } from './CollectionSwitcherSheet';

function EmptyCollection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        illustration="stack"
        title={t('collection.emptyTitle')}
        message={t('collection.emptyMessage')}
      >
        <Button
          icon="barcode"
          label={t('common.scan')}
          onPress={() => navigation.navigate('Add', { tab: 'scan' })}
        />
        <Button
          variant="secondary"
          icon="search"
          label={t('common.search')}
          onPress={() => navigation.navigate('Add', { tab: 'search' })}
        />
      </EmptyState>
    </ScrollBody>
  );
}

export function CollectionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const collectionsQuery = useCollections();
  const countsQuery = useCollectionCounts();
  const collection = useOpenCollection();

  const allCounts = countsQuery.data ?? [];
  const counts = sumItemCounts(
    allCounts.filter(({ collectionId }) => !collection || collectionId === collection.id),
  );
  const itemCount = countItems(counts);
  const hasAnyItems = countItems(sumItemCounts(allCounts)) > 0;
  const title = collection?.name ?? t('common.allCollections');

  const body =
    itemCount === 0 ? (
      <EmptyCollection />
    ) : (
      <CollectionItems key={collection?.id} collectionId={collection?.id} itemCount={itemCount} />
    );

  const actions = (
    <>
      {itemCount > 0 && (
        <IconButton
          icon="share-alt"
          accessibilityLabel={t('common.share')}
          onPress={() => navigation.navigate('ShareCollection', { collectionId: collection?.id ?? null })}
        />
      )}
      <IconButton
        icon="cog"
        accessibilityLabel={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen hasPattern={countsQuery.isSuccess && itemCount === 0}>
      <QueryView query={collectionsQuery.isSuccess ? countsQuery : { ...collectionsQuery, data: undefined }}>
        {() => (
          <>
            <TabHeader
              title={title}
              subtitle={describeItemCounts(t, counts)}
              titleAction={{
                accessibilityLabel: t('collection.switch', { name: title }),
                onPress: () => openSheet(<CollectionSwitcherSheet />),
              }}
              actions={actions}
            />
            {hasAnyItems ? (
              <FindScope
                label={t('collection.find.placeholder')}
                renderResults={(query) => <FindResults query={query} />}
              >
                {body}
              </FindScope>
            ) : (
              body
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
