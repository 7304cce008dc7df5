import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Collection } from '../../domain/collection';
import { useCollectionCounts, useCollections } from '../../hooks/useCollections';
import { describeItemCounts } from '../../i18n/descriptions';
import { applyOpacity } from '../../theme/palettes';
import { radius } from '../../theme/tokens';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../sheets/SheetHost';
import { CollectionFormSheet } from './CollectionFormSheet';

export function CollectionSwatch({ colorHex }: { colorHex: string }) {
  return (
    <View style={{ padding: 10, borderRadius: radius.tile, backgroundColor: applyOpacity(colorHex) }}>
      <View style={{ width: 14, height: 14, borderRadius: radius.pill, backgroundColor: colorHex }} />
    </View>
  );
}

interface CollectionPickerSheetProps {
  title: string;
  /** Null marks "All collections". */
  selectedId?: string | null;
  onSelect: (collection: Collection) => void;
  /** Adds the choice "All collections" when there are several. */
  onSelectAll?: () => void;
  renderAction?: (collection: Collection) => ReactNode;
}

export function CollectionPickerSheet({
  title,
  selectedId,
  onSelect,
  onSelectAll,
  renderAction,
}: CollectionPickerSheetProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const { data: collections = [] } = useCollections();
  const { data: allCounts = [] } = useCollectionCounts();

  function selectCollection(collection: Collection | null) {
    closeSheet();
    if (collection) onSelect(collection);
    else onSelectAll?.();
  }

  const createButton = (
    <Button
      variant="secondary"
      icon="plus"
      label={t('common.collectionForm.newTitle')}
      onPress={() => openSheet(<CollectionFormSheet onSaved={selectCollection} />)}
    />
  );

  return (
    <Sheet title={title} footer={createButton}>
      <RowGroup>
        {onSelectAll && collections.length > 1 && (
          <ListRow
            icon="layer-group"
            iconColor="textMuted"
            title={t('common.allCollections')}
            isSelected={selectedId === null}
            onPress={() => selectCollection(null)}
          />
        )}
        {collections.map((collection) => {
          const counts = allCounts.find(({ collectionId }) => collectionId === collection.id);
          return (
            <ListRow
              key={collection.id}
              leading={<CollectionSwatch colorHex={collection.colorHex} />}
              title={collection.name}
              subtitle={counts && describeItemCounts(t, counts)}
              isSelected={collection.id === selectedId}
              action={renderAction?.(collection)}
              onPress={() => selectCollection(collection)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
