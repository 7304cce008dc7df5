import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { SheetList } from '../../components/sheets/SheetList';

const MAX_INLINE_ROW_COUNT = 3;

interface RowListProps<Item> {
  title: string;
  items: readonly Item[];
  getRowProps: (item: Item) => ListRowProps;
}

export function RowListSheet<Item>({ title, items, getRowProps }: RowListProps<Item>): ReactElement {
  return (
    <Sheet title={title} hasOwnList>
      <SheetList data={items} renderRow={(item) => <ListRow {...getRowProps(item)} />} />
    </Sheet>
  );
}

/** Shows the first rows of a list of any length, and opens all of them in a sheet. */
export function RowListSection<Item>(props: RowListProps<Item>): ReactElement | null {
  const { title, items, getRowProps } = props;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  if (items.length === 0) return null;
  const showAllAction = {
    label: t('importExport.import.showAll'),
    onPress: () => openSheet(<RowListSheet {...props} />),
  };
  return (
    <>
      <SectionHeader title={title} action={items.length > MAX_INLINE_ROW_COUNT ? showAllAction : undefined} />
      <RowGroup>
        {items.slice(0, MAX_INLINE_ROW_COUNT).map((item, index) => (
          <ListRow key={index} {...getRowProps(item)} />
        ))}
      </RowGroup>
    </>
  );
}
