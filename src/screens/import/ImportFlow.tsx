import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { LoadingIndicator } from '../../components/QueryView';
import type { ImportPlan } from '../../domain/import/importPlan';
import { useAppContext } from '../../hooks/useAppContext';
import { useCommitImport, type OpenedFile } from '../../hooks/useImport';
import { ImportPreview } from './ImportPreview';
import { ImportReport, type CompletedImport } from './ImportReport';

interface ImportFlowProps {
  openedFile: OpenedFile;
  isPicking: boolean;
  onPickFile: () => void;
}

/** Leads one file from its preview to its report. A failure or an undo returns to the preview, with its options. */
export function ImportFlow({ openedFile, isPicking, onPickFile }: ImportFlowProps) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const [options, setOptions] = useState(openedFile.suggestedOptions);
  const [progressFraction, setProgressFraction] = useState(0);
  const [completedImport, setCompletedImport] = useState<CompletedImport | null>(null);
  const commitImport = useCommitImport();

  // Leaving would not stop the transaction, and would lose the report and its undo.
  usePreventRemove(commitImport.isPending, () => haptics.playFeedback('warning'));

  function handleConfirm(plan: ImportPlan) {
    const { collectionId } = options;
    setProgressFraction(0);
    commitImport.run({ plan, collectionId, onProgress: setProgressFraction }, (importedIds) => {
      haptics.playFeedback('success');
      setCompletedImport({ plan, collectionId, importedIds });
    });
  }

  if (completedImport) {
    return (
      <ImportReport {...completedImport} openedFile={openedFile} onUndone={() => setCompletedImport(null)} />
    );
  }
  if (commitImport.isPending || isPicking) {
    const title = t(isPicking ? 'importExport.import.reading' : 'importExport.import.importing');
    return (
      <EmptyState icon="file-import" title={title} message={isPicking ? undefined : openedFile.fileName}>
        {isPicking ? (
          <LoadingIndicator />
        ) : (
          <ProgressBar fraction={progressFraction} accessibilityLabel={title} />
        )}
      </EmptyState>
    );
  }
  return (
    <ImportPreview
      openedFile={openedFile}
      options={options}
      onChangeOptions={(changes) => setOptions((currentOptions) => ({ ...currentOptions, ...changes }))}
      onPickFile={onPickFile}
      onConfirm={handleConfirm}
    />
  );
}
