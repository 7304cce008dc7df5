import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { GroupedRow } from '../Card';
import { BASE_LIST_PROPS } from '../useListProps';
import { useSheetBottomPadding } from './Sheet';

interface SheetListProps<Item> extends Pick<FlashListProps<Item>, 'keyExtractor' | 'ListEmptyComponent'> {
  data: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
  /** The sheet's footer then keeps the rows clear of the home indicator. */
  isAboveFooter?: boolean;
}

/** A virtualized RowGroup, for a Sheet with `hasOwnList`. */
export function SheetList<Item>({ data, renderRow, isAboveFooter, ...props }: SheetListProps<Item>) {
  const bottomPadding = useSheetBottomPadding();
  return (
    <FlashList
      {...BASE_LIST_PROPS}
      data={data}
      contentContainerStyle={isAboveFooter ? undefined : bottomPadding}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item, index)}
        </GroupedRow>
      )}
      {...props}
    />
  );
}
