import { useTranslation } from 'react-i18next';
import { CONDITIONS, OWNED_BUILD_STATES } from '../../domain/item';
import { useDeleteItems, useMoveItems, useSetBuildState, useSetCondition } from '../../hooks/useItemEdits';
import { showToast } from '../../store/toastStore';
import { CollectionPickerSheet } from '../pickers/CollectionPickerSheet';
import { LocationPickerSheet } from '../pickers/LocationPickerSheet';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { OptionSheet } from '../sheets/OptionSheet';
import { useOpenSheet } from '../sheets/SheetHost';
import { BUILD_STATE_APPEARANCE } from './BuildStateBadge';

/** Returns functions that each ask for one change to the items with `ids`, apply it, and call `onDone`. */
export function useItemActions(ids: readonly string[], onDone?: () => void) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { moveToLocation, moveToCollection } = useMoveItems();
  const setBuildState = useSetBuildState();
  const setCondition = useSetCondition();
  const deleteItems = useDeleteItems();

  function reportChange(count: number) {
    showToast({ message: t('collection.selection.changed', { count }) });
    onDone?.();
  }

  return {
    promptLocation: (selectedId?: string | null) =>
      openSheet(
        <LocationPickerSheet
          title={t('collection.selection.moveToLocation')}
          selectedId={selectedId}
          onSelect={(location) => moveToLocation(ids, location, onDone)}
        />,
      ),
    promptCollection: (selectedId?: string) =>
      openSheet(
        <CollectionPickerSheet
          title={t('collection.selection.moveToCollection')}
          selectedId={selectedId}
          onSelect={(collection) => moveToCollection(ids, collection, onDone)}
        />,
      ),
    promptBuildState: () =>
      openSheet(
        <OptionSheet
          title={t('collection.selection.setBuildState')}
          options={OWNED_BUILD_STATES.map((buildState) => ({
            title: t(`common.buildState.${buildState}`),
            icon: BUILD_STATE_APPEARANCE[buildState].icon,
            iconColor: BUILD_STATE_APPEARANCE[buildState].color,
            trailing: null,
            onPress: () => setBuildState.run({ ids, buildState }, reportChange),
          }))}
        />,
      ),
    promptCondition: () =>
      openSheet(
        <OptionSheet
          title={t('collection.selection.setCondition')}
          options={CONDITIONS.map((condition) => ({
            title: t(`common.condition.${condition}`),
            trailing: null,
            onPress: () => setCondition.run({ ids, condition }, () => reportChange(ids.length)),
          }))}
        />,
      ),
    promptDeletion: (title?: string) =>
      openSheet(
        <ConfirmSheet
          isDestructive
          title={title ?? t('collection.selection.deleteTitle', { count: ids.length })}
          message={t('collection.selection.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteItems(ids, onDone)}
        />,
      ),
  };
}
