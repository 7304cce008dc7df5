import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/Headers';
import { Column } from '../../../components/Stack';
import { ItemList } from '../../../components/items/ItemList';
import type { ItemSelection } from '../../../hooks/useItemSelection';
import { spacing } from '../../../theme/tokens';
import { getItemCaption } from '../getItemCaption';

interface LocationItemsProps {
  locationId: string | null;
  selection: ItemSelection;
  /** Null omits the header above the items. */
  sectionTitle: string | null;
  emptyState: ReactNode;
}

/** Lists a location's own items and then those of each descendant. The children scroll above them. */
export function LocationItems({
  locationId,
  selection,
  sectionTitle,
  emptyState,
  children,
}: PropsWithChildren<LocationItemsProps>) {
  const { t } = useTranslation();
  const selectAction = { label: t('common.select'), onPress: selection.startSelection };

  return (
    <ItemList
      filter={{ locationId }}
      sort="location"
      layout={locationId === null ? 'list' : 'grid'}
      selection={selection}
      getCaption={(item) => getItemCaption(item, locationId)}
      emptyState={emptyState}
      header={
        <Column style={{ paddingBottom: spacing.xs }}>
          {children}
          {sectionTitle !== null && (
            <SectionHeader title={sectionTitle} action={selection.selectedIds ? undefined : selectAction} />
          )}
        </Column>
      }
    />
  );
}
