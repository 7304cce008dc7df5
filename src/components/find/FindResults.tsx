import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemSummary } from '../../domain/itemList';
import { searchLocations, type LocationTree } from '../../domain/locationTree';
import { useCollections } from '../../hooks/useCollections';
import { useItemSelection } from '../../hooks/useItemSelection';
import { usePagedItems } from '../../hooks/useItems';
import { useLocationTree } from '../../hooks/useLocations';
import { describeItemCounts, joinDetails } from '../../i18n/descriptions';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { EmptyState } from '../EmptyState';
import { SectionHeader } from '../Headers';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { Column } from '../Stack';
import { ItemList } from '../items/ItemList';
import { FindOverlay } from './FindOverlay';

const MAX_LOCATION_RESULT_COUNT = 3;

const SORT = 'name';

function MatchList({ searchQuery, tree }: { searchQuery: string; tree: LocationTree }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useItemSelection();
  const { data: collections = [] } = useCollections();
  const locations = searchLocations(tree.nodes, searchQuery, MAX_LOCATION_RESULT_COUNT);

  // An action must never apply to selected items that the new query hides.
  const endSelection = useEffectEvent(selection.endSelection);
  useEffect(() => endSelection(), [searchQuery]);

  function getCaption({ locationId, collectionName }: ItemSummary) {
    const path = locationId === null ? t('common.unassigned') : tree.nodesById.get(locationId)?.path;
    return {
      caption: joinDetails([path, collections.length > 1 && collectionName]),
      captionIcon: 'map-marker-alt' as const,
    };
  }

  const locationResults = locations.length > 0 && (
    <Column style={{ paddingBottom: spacing.md }}>
      <SectionHeader title={t('collection.find.locations')} />
      <RowGroup>
        {locations.map((location, index) => (
          <ListRow
            // Updating a row costs less than replacing it.
            key={index}
            icon={location.icon}
            title={location.path}
            subtitle={describeItemCounts(t, location)}
            onPress={() => navigation.navigate('LocationDetail', { locationId: location.id })}
          />
        ))}
      </RowGroup>
    </Column>
  );

  const itemsHeader = (
    <Column style={{ paddingBottom: spacing.xs }}>
      <SectionHeader
        title={t('collection.find.items')}
        action={{ label: t('common.select'), onPress: selection.startSelection }}
      />
    </Column>
  );

  return (
    <ItemList
      filter={{ searchQuery }}
      sort={SORT}
      layout="list"
      selection={selection}
      scrollResetKey={searchQuery}
      header={locationResults}
      itemsHeader={itemsHeader}
      getCaption={getCaption}
      emptyState={
        <EmptyState
          icon="search"
          title={t('collection.find.noResultTitle')}
          message={t('collection.find.noResultMessage', { query: searchQuery })}
        >
          <Button
            variant="secondary"
            label={t('collection.find.searchCatalog')}
            onPress={() => navigation.navigate('Add', { tab: 'search', query: searchQuery })}
          />
        </EmptyState>
      }
    />
  );
}

/** Lists the locations and the items, from every collection, that match `query`. */
export function FindResults({ query }: { query: string }) {
  const treeQuery = useLocationTree();
  const { isPending, isPlaceholderData } = usePagedItems({ searchQuery: query }, SORT);
  // The list receives a query only when its rows have loaded, so that a keystroke renders it once.
  const [loadedQuery, setLoadedQuery] = useState<string | null>(null);
  if (!isPending && !isPlaceholderData && loadedQuery !== query) setLoadedQuery(query);
  if (loadedQuery === null) return null;
  return (
    <FindOverlay query={query} loadedQuery={loadedQuery}>
      <QueryView query={treeQuery}>{(tree) => <MatchList searchQuery={loadedQuery} tree={tree} />}</QueryView>
    </FindOverlay>
  );
}
