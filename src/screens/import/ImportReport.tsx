import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BottomBar } from '../../components/Screen';
import { SummaryBody } from '../../components/SummaryBody';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { countCopies, type ImportedIds, type ImportPlan } from '../../domain/import/importPlan';
import { useUndoImport, type OpenedFile } from '../../hooks/useImport';
import { useUpdateSettings } from '../../hooks/useSettings';
import { showToast } from '../../store/toastStore';
import { ImportSummary } from './ImportSummary';
import { IssueSections } from './IssueSections';

export interface CompletedImport {
  plan: ImportPlan;
  collectionId: string;
  importedIds: ImportedIds;
}

interface ImportReportProps extends CompletedImport {
  openedFile: OpenedFile;
  onUndone: () => void;
}

export function ImportReport({ plan, collectionId, importedIds, openedFile, onUndone }: ImportReportProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const updateSettings = useUpdateSettings();
  const undoImport = useUndoImport();
  const isWishlistOnly = plan.wishlistSetCount === countCopies(plan);

  function showImportedItems() {
    const namesCollections = plan.entries.some(({ details }) => details.collectionName !== '');
    updateSettings({ openCollectionId: namesCollections ? null : collectionId });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: isWishlistOnly ? 'Wishlist' : 'Collection' }));
  }

  function handleUndo() {
    undoImport.run(importedIds, () => {
      showToast({ message: t('importExport.import.report.undone') });
      onUndone();
    });
  }

  function confirmUndo() {
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t('importExport.import.report.undoTitle')}
        message={t('importExport.import.report.undoMessage')}
        confirmLabel={t('importExport.import.report.undo')}
        cancelLabel={t('importExport.import.report.keep')}
        onConfirm={handleUndo}
      />,
    );
  }

  return (
    <>
      <SummaryBody icon="check" iconColor="success" title={t('importExport.import.report.title')}>
        <ImportSummary openedFile={openedFile} counts={plan} />
        <IssueSections plan={plan} />
        <Button
          variant="secondary"
          icon="undo"
          label={t('importExport.import.report.undo')}
          isBusy={undoImport.isPending}
          onPress={confirmUndo}
        />
      </SummaryBody>
      {/* The second tap of a double tap on the preview's import button hits this bar, so it holds no undo. */}
      <BottomBar>
        <Button
          label={t(
            isWishlistOnly ? 'importExport.import.report.viewWishlist' : 'importExport.import.report.view',
          )}
          isDisabled={undoImport.isPending}
          onPress={showImportedItems}
        />
      </BottomBar>
    </>
  );
}
