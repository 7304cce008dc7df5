import { useIsFocused } from '@react-navigation/native';
import { type ReactNode } from 'react';
import type { ItemFilter, ItemSort } from '../../domain/itemList';
import { useBackButton } from '../../hooks/useBackButton';
import { usePagedItems } from '../../hooks/useItems';
import { QueryView } from '../QueryView';
import { ItemListView, type ItemListAppearance } from './ItemListView';
import { SelectionBar } from './SelectionBar';

interface ItemListProps extends ItemListAppearance {
  filter: ItemFilter;
  sort: ItemSort;
  /** Replaces the default actions of selection mode. */
  selectionBar?: ReactNode;
}

/** The one list of owned sets and loose minifigures: paged, as a grid or as rows, with multi-select. */
export function ItemList({ filter, sort, selectionBar, emptyState, ...appearance }: ItemListProps) {
  const { selectedIds, selectAll, endSelection } = appearance.selection;
  const query = usePagedItems(filter, sort);
  const { data: items, isError, hasNextPage, fetchNextPage } = query;
  const loadNextPage = () => void fetchNextPage({ cancelRefetch: false });

  useBackButton(useIsFocused() && selectedIds && !selectionBar ? endSelection : null);

  return (
    <>
      <ItemListView
        {...appearance}
        items={items ?? []}
        emptyState={items && !isError ? emptyState : <QueryView query={query}>{() => null}</QueryView>}
        onEndReached={hasNextPage ? loadNextPage : undefined}
      />
      {selectedIds &&
        (selectionBar ?? (
          <SelectionBar ids={[...selectedIds]} onSelectAll={() => selectAll(filter)} onEnd={endSelection} />
        ))}
    </>
  );
}
