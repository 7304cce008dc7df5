import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ItemFilter, ItemLayout, ItemSort, ItemSummary } from '../../domain/itemList';
import { useAppContext } from '../../hooks/useAppContext';
import { useBackButton } from '../../hooks/useBackButton';
import type { ItemSelection } from '../../hooks/useItemSelection';
import { usePagedItems } from '../../hooks/useItems';
import { spacing } from '../../theme/tokens';
import { GroupedRow } from '../Card';
import { QueryView } from '../QueryView';
import { useListProps } from '../useListProps';
import { ItemCard } from './ItemCard';
import { ItemRow } from './ItemRow';
import { SelectionBar } from './SelectionBar';
import type { ItemViewProps } from './itemPresentation';
import { useOpenItem } from './useOpenItem';

const TARGET_CARD_WIDTH = 185;

/** Each card has this margin on every side, which the list's own padding leaves out. */
const CARD_MARGIN = spacing.md / 2;

type ItemCaption = Pick<ItemViewProps, 'caption' | 'captionIcon'>;

interface ItemListProps {
  filter: ItemFilter;
  sort: ItemSort;
  layout: ItemLayout;
  selection: ItemSelection;
  /** Replaces the default actions of selection mode. */
  selectionBar?: ReactNode;
  header?: ReactNode;
  /** Follows `header`, and only when there are items. */
  itemsHeader?: ReactNode;
  emptyState: ReactNode;
  /** The default caption is the name of the item's location. */
  getCaption?: (item: ItemSummary) => ItemCaption;
}

/** The one list of owned sets and loose minifigures: paged, as a grid or as rows, with multi-select. */
export function ItemList(props: ItemListProps) {
  const { filter, sort, layout, selection, selectionBar, header, itemsHeader, emptyState, getCaption } =
    props;
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const { width } = useWindowDimensions();
  const listProps = useListProps(spacing.lg - CARD_MARGIN, true);
  const openItem = useOpenItem();
  const query = usePagedItems(filter, sort);
  const items = query.data ?? [];
  const { selectedIds, toggleItem, endSelection } = selection;
  const isGrid = layout === 'grid';
  const columnCount = isGrid ? Math.max(2, Math.floor(width / TARGET_CARD_WIDTH)) : 1;

  useBackButton(useIsFocused() && selectedIds && !selectionBar ? endSelection : null);

  const selectItem = useCallback(
    ({ id }: ItemSummary) => {
      haptics.playFeedback('selection');
      toggleItem(id);
    },
    [haptics, toggleItem],
  );

  function renderItem({ item, index }: { item: ItemSummary; index: number }) {
    const viewProps: ItemViewProps = {
      item,
      caption: item.locationName ?? t('common.unassigned'),
      captionIcon: 'map-marker-alt',
      ...getCaption?.(item),
      isSelected: selectedIds?.has(item.id),
      onPress: selectedIds ? selectItem : openItem,
      onLongPress: selectItem,
    };
    if (isGrid) return <ItemCard {...viewProps} />;
    return (
      <View style={[styles.inset, index === 0 && styles.firstRow]}>
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          <ItemRow {...viewProps} />
        </GroupedRow>
      </View>
    );
  }

  return (
    <>
      <FlashList
        // FlashList keeps the old row positions when its column count changes.
        key={columnCount}
        data={items}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        getItemType={() => layout}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.inset}>
            {header}
            {items.length > 0 && itemsHeader}
          </View>
        }
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        onEndReachedThreshold={2}
        {...listProps}
      />
      {selectedIds &&
        (selectionBar ?? (
          <SelectionBar
            ids={[...selectedIds]}
            onSelectAll={() => selection.selectAll(filter)}
            onEnd={endSelection}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CARD_MARGIN },
  firstRow: { paddingTop: CARD_MARGIN },
});
