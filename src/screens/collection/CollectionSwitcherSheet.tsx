import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { CollectionFormSheet } from '../../components/pickers/CollectionFormSheet';
import { CollectionPickerSheet } from '../../components/pickers/CollectionPickerSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { Collection } from '../../domain/collection';
import { useOpenCollection } from '../../hooks/useCollections';
import { useUpdateSettings } from '../../hooks/useSettings';
import { DeleteCollectionButton } from './DeleteCollectionButton';

export function CollectionSwitcherSheet() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openCollection = useOpenCollection();
  const updateSettings = useUpdateSettings();

  function editCollection(collection: Collection) {
    openSheet(
      <CollectionFormSheet collection={collection}>
        <DeleteCollectionButton collection={collection} />
      </CollectionFormSheet>,
    );
  }

  return (
    <CollectionPickerSheet
      title={t('collection.switcherTitle')}
      selectedId={openCollection?.id ?? null}
      onSelect={({ id }) => updateSettings({ openCollectionId: id })}
      onSelectAll={() => updateSettings({ openCollectionId: null })}
      renderAction={(collection) => (
        <IconButton
          isPlain
          icon="pen"
          accessibilityLabel={t('collection.editNamed', { name: collection.name })}
          onPress={() => editCollection(collection)}
        />
      )}
    />
  );
}
