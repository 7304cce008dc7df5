import { FlashList } from '@shopify/flash-list';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ItemLayout, ItemSummary } from '../../domain/itemList';
import { useAppContext } from '../../hooks/useAppContext';
import type { ItemSelection } from '../../hooks/useItemSelection';
import { spacing } from '../../theme/tokens';
import { GroupedRow } from '../Card';
import { useListProps, type ListOptions } from '../useListProps';
import { ItemCard } from './ItemCard';
import { ItemRow } from './ItemRow';
import type { ItemViewProps } from './itemPresentation';
import { useOpenItem } from './useOpenItem';

const TARGET_CARD_WIDTH = 185;

/** Each card has this margin on every side, which the list's own padding leaves out. */
const CARD_MARGIN = spacing.md / 2;

type ItemCaption = Pick<ItemViewProps, 'caption' | 'captionIcon'>;

export interface ItemListAppearance extends Pick<ListOptions, 'scrollResetKey'> {
  layout: ItemLayout;
  selection: ItemSelection;
  header?: ReactNode;
  /** Follows `header`, and only when there are items. */
  itemsHeader?: ReactNode;
  emptyState: ReactNode;
  /** The default caption is the name of the item's location. */
  getCaption?: (item: ItemSummary) => ItemCaption;
}

interface ItemListViewProps extends ItemListAppearance {
  items: readonly ItemSummary[];
  onEndReached?: () => void;
}

export function ItemListView(props: ItemListViewProps) {
  const { items, layout, selection, header, itemsHeader, emptyState, getCaption, onEndReached } = props;
  const { selectedIds, toggleItem } = selection;
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const { width } = useWindowDimensions();
  const listProps = useListProps<ItemSummary>(spacing.lg - CARD_MARGIN, {
    hasFloatingButton: true,
    scrollResetKey: props.scrollResetKey,
  });
  const openItem = useOpenItem();
  const isGrid = layout === 'grid';
  const columnCount = isGrid ? Math.max(2, Math.floor(width / TARGET_CARD_WIDTH)) : 1;

  function selectItem({ id }: ItemSummary) {
    haptics.playFeedback('selection');
    toggleItem(id);
  }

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
      <GroupedRow
        isFirst={index === 0}
        isLast={index === items.length - 1}
        style={[styles.row, index === 0 && styles.firstRow]}
      >
        <ItemRow {...viewProps} />
      </GroupedRow>
    );
  }

  return (
    <FlashList
      // FlashList keeps the old row positions when its column count changes.
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.inset}>
          {header}
          {items.length > 0 && itemsHeader}
        </View>
      }
      ListEmptyComponent={<>{emptyState}</>}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: CARD_MARGIN },
  row: { marginHorizontal: CARD_MARGIN },
  firstRow: { marginTop: CARD_MARGIN },
});
