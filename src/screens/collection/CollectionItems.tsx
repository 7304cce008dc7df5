import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ItemList } from '../../components/items/ItemList';
import { getDefaultLayout, type ItemFilter } from '../../domain/itemList';
import { ALL_COLLECTIONS_KEY } from '../../domain/settings';
import { useItemSelection } from '../../hooks/useItemSelection';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { BackupReminder } from './BackupReminder';
import { CollectionToolbar } from './CollectionToolbar';
import { FilterChips } from './FilterChips';

interface CollectionItemsProps {
  /** Undefined shows every collection. */
  collectionId: string | undefined;
  itemCount: number;
}

export function CollectionItems({ collectionId, itemCount }: CollectionItemsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useItemSelection();
  const updateSettings = useUpdateSettings();
  const sort = useSetting('itemSort');
  const layoutByCollection = useSetting('layoutByCollection');
  const [chipFilter, setChipFilter] = useState<ItemFilter>({});

  const layoutKey = collectionId ?? ALL_COLLECTIONS_KEY;
  const layout = layoutByCollection[layoutKey] ?? getDefaultLayout(itemCount);

  function changeFilter(filter: ItemFilter) {
    // An action must never apply to selected items that the filter hides.
    selection.endSelection();
    setChipFilter(filter);
  }

  const header = (
    <>
      <BackupReminder />
      <FilterChips collectionId={collectionId} filter={chipFilter} onChange={changeFilter} />
    </>
  );

  const toolbar = (
    <CollectionToolbar
      sort={sort}
      layout={layout}
      onChangeSort={(itemSort) => updateSettings({ itemSort })}
      onChangeLayout={(newLayout) =>
        updateSettings({ layoutByCollection: { ...layoutByCollection, [layoutKey]: newLayout } })
      }
      onStartSelection={selection.selectedIds ? undefined : selection.startSelection}
    />
  );

  return (
    <>
      <ItemList
        filter={{ ...chipFilter, collectionId }}
        sort={sort}
        layout={layout}
        selection={selection}
        header={header}
        itemsHeader={toolbar}
        emptyState={
          <EmptyState
            icon="filter"
            title={t('collection.noMatchTitle')}
            message={t('collection.noMatchMessage')}
          >
            <Button
              variant="secondary"
              label={t('collection.clearFilters')}
              onPress={() => changeFilter({})}
            />
          </EmptyState>
        }
      />
      {!selection.selectedIds && (
        <FloatingButton
          icon="plus"
          label={t('collection.addSet')}
          onPress={() => navigation.navigate('Add')}
        />
      )}
    </>
  );
}
