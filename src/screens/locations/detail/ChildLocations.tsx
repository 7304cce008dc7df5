import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { SectionHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../../../components/sheets/SheetHost';
import { SheetList } from '../../../components/sheets/SheetList';
import type { LocationNode } from '../../../domain/locationTree';
import { describeItemCounts, joinDetails } from '../../../i18n/descriptions';
import { useOpenLocation } from '../useOpenLocation';

/** The rows are in a list's header, which is not virtualized, so a longer list opens in a sheet. */
const MAX_ROW_COUNT = 5;

function LocationRow({ node, onPress }: { node: LocationNode; onPress: () => void }) {
  const { t } = useTranslation();
  const childCount = node.children.length;
  const subtitle = joinDetails([
    childCount > 0 && t('locations.locationCount', { count: childCount }),
    describeItemCounts(t, node),
  ]);
  return <ListRow isTitleStrong icon={node.icon} title={node.name} subtitle={subtitle} onPress={onPress} />;
}

function AllChildrenSheet({ parent, onSelect }: { parent: LocationNode; onSelect: (id: string) => void }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const count = parent.children.length;
  return (
    <Sheet title={parent.name} subtitle={t('locations.locationCount', { count })} hasOwnList>
      <SheetList
        data={parent.children}
        keyExtractor={({ id }) => id}
        renderRow={(node) => (
          <LocationRow
            node={node}
            onPress={() => {
              closeSheet();
              onSelect(node.id);
            }}
          />
        )}
      />
    </Sheet>
  );
}

export function ChildLocations({ parent, onAdd }: { parent: LocationNode; onAdd: () => void }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openLocation = useOpenLocation();
  const { children } = parent;
  const isTruncated = children.length > MAX_ROW_COUNT;
  return (
    <>
      <SectionHeader
        title={t('locations.detail.children')}
        action={{ label: t('common.add'), onPress: onAdd }}
      />
      <RowGroup>
        {children.slice(0, isTruncated ? MAX_ROW_COUNT - 1 : undefined).map((child) => (
          <LocationRow key={child.id} node={child} onPress={() => openLocation(child.id)} />
        ))}
        {isTruncated && (
          <ListRow
            icon="ellipsis-h"
            iconColor="textMuted"
            title={t('locations.detail.allChildren', { count: children.length })}
            onPress={() => openSheet(<AllChildrenSheet parent={parent} onSelect={openLocation} />)}
          />
        )}
      </RowGroup>
    </>
  );
}
