import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CONDITIONS } from '../../domain/item';
import type { ItemFormValues } from '../../domain/itemFormSchemas';
import { useCollectionName } from '../../hooks/useCollectionName';
import { useLocationPath } from '../../hooks/useLocations';
import { RowGroup } from '../Card';
import { SectionHeader } from '../Headers';
import { ListRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';
import { CollectionPickerSheet } from '../pickers/CollectionPickerSheet';
import { LocationPickerSheet } from '../pickers/LocationPickerSheet';
import { useOpenSheet } from '../sheets/SheetHost';
import { FormTextField } from './FormTextField';

// The fields that the set form and the minifigure form share. Each needs a FormProvider.

/** The children are further rows of the same group. */
export function PlacementFields({
  hasLocation = true,
  children,
}: PropsWithChildren<{ hasLocation?: boolean }>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const collection = useController<ItemFormValues, 'collectionId'>({ name: 'collectionId' }).field;
  const location = useController<ItemFormValues, 'locationId'>({ name: 'locationId' }).field;
  const collectionName = useCollectionName(collection.value);
  const locationPath = useLocationPath(location.value);
  const collectionSheet = (
    <CollectionPickerSheet
      title={t('common.collection')}
      selectedId={collection.value}
      onSelect={({ id }) => collection.onChange(id)}
    />
  );
  const locationSheet = (
    <LocationPickerSheet
      title={t('common.location')}
      selectedId={location.value}
      onSelect={({ id }) => location.onChange(id)}
    />
  );
  return (
    <>
      <SectionHeader title={t('items.editor.where')} />
      <RowGroup>
        <ListRow
          icon="layer-group"
          title={t('common.collection')}
          value={collectionName}
          onPress={() => openSheet(collectionSheet)}
        />
        {hasLocation && (
          <ListRow
            icon="map-marker-alt"
            title={t('common.location')}
            value={locationPath}
            onPress={() => openSheet(locationSheet)}
          />
        )}
        {children}
      </RowGroup>
    </>
  );
}

export function ConditionField() {
  const { t } = useTranslation();
  const { field } = useController<ItemFormValues, 'condition'>({ name: 'condition' });
  const options = CONDITIONS.map((value) => ({ value, label: t(`common.condition.${value}`) }));
  return <SegmentedControl options={options} value={field.value} onChange={field.onChange} />;
}

export function NotesField() {
  const { t } = useTranslation();
  return (
    <FormTextField
      multiline
      name="notes"
      label={t('items.notes')}
      placeholder={t('items.editor.notesPlaceholder')}
    />
  );
}
