import { useTranslation } from 'react-i18next';
import { useCodeLookup } from '../../components/scanner/useCodeLookup';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { loadLocationTree } from '../../database/locationRepository';
import {
  getProductSummary,
  type BatchDestination,
  type OwnedCopy,
  type ScannedProduct,
} from '../../domain/batchScan';
import { useAppContext } from '../../hooks/useAppContext';
import { useBatchEntries } from '../../hooks/useBatchScan';
import { showToast } from '../../store/toastStore';
import { useEditorNavigation } from '../add/useEditorNavigation';

/** Connects the scanner to the batch's list, and asks the questions that a scan raises. */
export function useBatchLookup(
  destination: BatchDestination,
  onChangeDestination: (changes: Partial<BatchDestination>) => void,
) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const editors = useEditorNavigation(destination);
  const { database } = useAppContext();
  const { entries, scanProduct, addEntry, removeEntry } = useBatchEntries(destination);

  async function handleProduct(product: ScannedProduct) {
    const question = await scanProduct(product);
    if (!question) return;
    const { name } = getProductSummary(product);
    const addAnother = () => addEntry(product, null);
    if (question.kind === 'askRepeat') {
      return openSheet(
        <ConfirmSheet
          title={t('add.batch.repeatTitle')}
          message={t('add.batch.repeatMessage', { name })}
          confirmLabel={t('add.duplicate.addAnother')}
          cancelLabel={t('add.batch.skip')}
          onConfirm={addAnother}
        />,
      );
    }
    const { nodesById } = await loadLocationTree(database);
    const createMoveOption = (copy: OwnedCopy): SheetOption => ({
      icon: 'arrows-alt',
      title: t('add.batch.moveFrom', { path: nodesById.get(copy.locationId ?? '')?.path }),
      subtitle: copy.collectionName,
      onPress: () => addEntry(product, copy),
    });
    openSheet(
      <OptionSheet
        title={t('add.batch.conflictTitle')}
        subtitle={t('add.batch.conflictMessage', { name })}
        options={[
          ...question.copies.map(createMoveOption),
          { icon: 'plus', title: t('add.duplicate.addAnother'), onPress: addAnother },
        ]}
      />,
    );
  }

  async function handleLocationLabel(locationId: string) {
    const location = (await loadLocationTree(database)).nodesById.get(locationId);
    if (!location) return showToast({ message: t('locations.unknownLabel'), tone: 'error' });
    if (locationId === destination.locationId) return;
    const changeLocation = () => onChangeDestination({ locationId });
    if (entries.length === 0 || destination.locationId === null) return changeLocation();
    // A neighboring bin's label can enter the frame by accident.
    openSheet(
      <ConfirmSheet
        title={t('add.batch.switchTitle')}
        message={t('add.batch.switchMessage', { path: location.path })}
        confirmLabel={t('add.batch.switchConfirm')}
        onConfirm={changeLocation}
      />,
    );
  }

  const lookup = useCodeLookup({
    onSet: (match) => handleProduct({ kind: 'set', match }),
    onMinifig: (minifig) => handleProduct({ kind: 'minifig', minifig }),
    onLocationLabel: handleLocationLabel,
    onAddCustomSet: (setNum) => editors.openCustomSet({ setNum }),
  });
  return { entries, removeEntry, lookup };
}
