import type { ComponentProps, ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../ListRow';
import { SearchField } from '../TextField';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/SheetHost';
import { SheetList } from '../sheets/SheetList';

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
      <SheetList
        data={entries}
        ListEmptyComponent={emptyState}
        renderRow={(entry) => (
          <ListRow trailing={null} {...getRowProps(entry)} onPress={() => selectEntry(entry)} />
        )}
      />
    </Sheet>
  );
}
