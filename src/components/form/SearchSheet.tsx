import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { GroupedRow } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { SearchField } from '../TextField';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/SheetHost';

interface SearchSheetProps<Entry> {
  title: string;
  field: ComponentProps<typeof SearchField>;
  entries: readonly Entry[];
  getRowProps: (entry: Entry) => ListRowProps;
  emptyState: ReactElement;
  onSelect: (entry: Entry) => void;
}

/** Picks one entry of a long list that a search field filters. */
export function SearchSheet<Entry>(props: SearchSheetProps<Entry>) {
  const { title, field, entries, getRowProps, emptyState, onSelect } = props;
  const { closeSheet } = useSheetControls();

  function selectEntry(entry: Entry) {
    closeSheet();
    onSelect(entry);
  }

  return (
    <Sheet title={title} hasOwnList>
      <SearchField {...field} />
      <FlashList
        data={entries}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <ListRow trailing={null} {...getRowProps(item)} onPress={() => selectEntry(item)} />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}
