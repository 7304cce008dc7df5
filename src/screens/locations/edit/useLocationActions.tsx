import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LocationPickerSheet, type LocationChoice } from '../../../components/pickers/LocationPickerSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import { listSubtreeIds, type LocationNode } from '../../../domain/locationTree';
import { useDeleteLocation, useMoveLocation } from '../../../hooks/useLocations';
import { showToast } from '../../../store/toastStore';
import { EditLocationSheet } from './EditLocationSheet';
import { NewLocationSheet } from './NewLocationSheet';
import { ReorderSheet } from './ReorderSheet';

/** Returns functions that each ask for one change to `node` and apply it. Deleting leaves the screen. */
export function useLocationActions(node: LocationNode) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const moveLocation = useMoveLocation();
  const deleteLocation = useDeleteLocation();
  const { id, name, children, directItemCount } = node;

  function moveToParent(parent: LocationChoice) {
    moveLocation.run({ id, parentId: parent.id }, (error) => {
      const message = t(`locations.move.${error ?? 'done'}`, { name, parent: parent.name });
      showToast({ message, tone: error ? 'error' : 'success' });
    });
  }

  function promptDeletion() {
    const title = t('locations.deletion.title', { name });
    const childrenNote = children.length > 0 && t('locations.deletion.children', { count: children.length });
    const itemsNote = directItemCount > 0 && t('locations.deletion.items', { count: directItemCount });
    const message = [childrenNote, itemsNote].filter(Boolean).join(' ') || t('locations.deletion.isEmpty');
    const deleteWithReplacement = (replacementId: string | null) =>
      deleteLocation(id, replacementId, () => navigation.goBack());
    openSheet(
      directItemCount > 0 ? (
        <LocationPickerSheet
          title={title}
          subtitle={message}
          excludedIds={[id]}
          onSelect={(choice) => deleteWithReplacement(choice.id)}
        />
      ) : (
        <ConfirmSheet
          isDestructive
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteWithReplacement(null)}
        />
      ),
    );
  }

  return {
    promptEdit: () => openSheet(<EditLocationSheet location={node} />),
    promptNewChild: () => openSheet(<NewLocationSheet parent={node} />),
    promptChildOrder: () => openSheet(<ReorderSheet parentId={id} locations={children} />),
    promptParent: () =>
      openSheet(
        <LocationPickerSheet
          title={t('locations.move.title', { name })}
          subtitle={t('locations.move.locationHint')}
          noneLabel={t('locations.move.topLevel')}
          selectedId={node.parentId}
          excludedIds={listSubtreeIds(node)}
          onSelect={moveToParent}
        />,
      ),
    promptDeletion,
  };
}
