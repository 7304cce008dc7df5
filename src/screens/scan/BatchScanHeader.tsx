import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { CollectionPickerSheet, CollectionSwatch } from '../../components/pickers/CollectionPickerSheet';
import { LocationPickerSheet } from '../../components/pickers/LocationPickerSheet';
import { ScannerPanel } from '../../components/scanner/ScannerPanel';
import { SetNumberField } from '../../components/scanner/SetNumberField';
import type { useCodeLookup } from '../../components/scanner/useCodeLookup';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { BatchDestination } from '../../domain/batchScan';
import { useCollections } from '../../hooks/useCollections';
import { useLocationTree } from '../../hooks/useLocations';
import { spacing } from '../../theme/tokens';

interface BatchScanHeaderProps {
  destination: BatchDestination;
  onChangeDestination: (changes: Partial<BatchDestination>) => void;
  lookup: ReturnType<typeof useCodeLookup>;
}

export function BatchScanHeader({ destination, onChangeDestination, lookup }: BatchScanHeaderProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { data: tree } = useLocationTree();
  const { data: collections = [] } = useCollections();
  const location = tree?.nodesById.get(destination.locationId ?? '');
  const collection = collections.find(({ id }) => id === destination.collectionId);

  const openLocationPicker = () =>
    openSheet(
      <LocationPickerSheet
        title={t('add.batch.chooseLocation')}
        selectedId={destination.locationId}
        onSelect={({ id }) => onChangeDestination({ locationId: id })}
      />,
    );
  const openCollectionPicker = () =>
    openSheet(
      <CollectionPickerSheet
        title={t('add.batch.collectionTitle')}
        selectedId={destination.collectionId}
        onSelect={({ id }) => onChangeDestination({ collectionId: id })}
      />,
    );

  return (
    <Column style={{ paddingBottom: spacing.md }}>
      <RowGroup>
        <ListRow
          isTitleStrong
          icon={location?.icon ?? 'map-marker-alt'}
          title={location?.path ?? t('add.batch.chooseLocation')}
          subtitle={t(location ? 'add.batch.destination' : 'add.batch.chooseLocationHint')}
          onPress={openLocationPicker}
        />
        {collection && collections.length > 1 && (
          <ListRow
            isTitleStrong
            leading={<CollectionSwatch colorHex={collection.colorHex} />}
            title={collection.name}
            subtitle={t('add.batch.collectionTitle')}
            onPress={openCollectionPicker}
          />
        )}
      </RowGroup>
      {/* Above the scanner, the field stays clear of the keyboard and the Save bar. */}
      <SetNumberField onSubmit={lookup.handleNumber} />
      <ScannerPanel isCompact hint={t('add.batch.hint')} onCode={lookup.handleCode} />
      {lookup.notice}
    </Column>
  );
}
