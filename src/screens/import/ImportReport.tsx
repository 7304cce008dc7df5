import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { BottomBar, ScrollBody } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { countCopies, type ImportedIds, type ImportPlan } from '../../domain/import/importPlan';
import { useUndoImport, type OpenedFile } from '../../hooks/useImport';
import { useUpdateSettings } from '../../hooks/useSettings';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';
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

  return (
    <>
      <ScrollBody>
        <Column align="center" style={{ paddingVertical: spacing.lg }}>
          <IconTile name="check" size={64} color="success" />
          <AppText role="heading" variant="heading" isCentered>
            {t('importExport.import.report.title')}
          </AppText>
        </Column>
        <ImportSummary openedFile={openedFile} counts={plan} />
        <IssueSections plan={plan} />
      </ScrollBody>
      <BottomBar>
        <Button
          label={t(
            isWishlistOnly ? 'importExport.import.report.viewWishlist' : 'importExport.import.report.view',
          )}
          isDisabled={undoImport.isPending}
          onPress={showImportedItems}
        />
        <Button
          variant="secondary"
          icon="undo"
          label={t('importExport.import.report.undo')}
          isBusy={undoImport.isPending}
          onPress={handleUndo}
        />
      </BottomBar>
    </>
  );
}
