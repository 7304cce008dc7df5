import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { CollectionSwatch } from '../../components/pickers/CollectionPickerSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet, useSheetControls } from '../../components/sheets/SheetHost';
import type { Collection } from '../../domain/collection';
import { countItems } from '../../domain/locationTree';
import { useCollectionCounts, useCollections, useDeleteCollection } from '../../hooks/useCollections';
import { showToast } from '../../store/toastStore';

/** Belongs inside the collection's form sheet, which it closes after the deletion. */
export function DeleteCollectionButton({ collection }: { collection: Collection }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const deleteCollection = useDeleteCollection();
  const otherCollections = useCollections().data?.filter(({ id }) => id !== collection.id) ?? [];
  const counts = useCollectionCounts().data?.find(({ collectionId }) => collectionId === collection.id);
  const title = t('collection.deletion.title', { name: collection.name });

  function runDeletion(targetId: string | null) {
    deleteCollection.run({ id: collection.id, targetId }, () => {
      closeSheet();
      showToast({ message: t('collection.deletion.done') });
    });
  }

  function confirmRemoval(message: string) {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={title}
        message={message}
        confirmLabel={t('common.delete')}
        onConfirm={() => runDeletion(null)}
      />,
    );
  }

  function promptDeletion(rowCount: number) {
    if (rowCount === 0) return confirmRemoval(t('collection.deletion.isEmpty'));
    const moveOptions = otherCollections.map(({ id, name, colorHex }) => ({
      leading: <CollectionSwatch colorHex={colorHex} />,
      title: t('collection.deletion.moveTo', { name }),
      trailing: null,
      onPress: () => runDeletion(id),
    }));
    openSheet(
      <OptionSheet
        title={title}
        subtitle={t('collection.deletion.contents', { count: rowCount })}
        options={[
          ...moveOptions,
          {
            icon: 'trash',
            isDestructive: true,
            title: t('collection.deletion.removeItems'),
            onPress: () => confirmRemoval(t('collection.deletion.removeWarning')),
          },
        ]}
      />,
    );
  }

  if (!counts) return null;
  if (otherCollections.length === 0) {
    return (
      <AppText variant="caption" color="textMuted" isCentered>
        {t('collection.deletion.isLast')}
      </AppText>
    );
  }
  return (
    <TextButton
      color="danger"
      label={t('collection.deletion.action')}
      onPress={() => promptDeletion(countItems(counts) + counts.wishlistSetCount)}
    />
  );
}
