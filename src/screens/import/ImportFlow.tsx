import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ProgressState } from '../../components/ProgressState';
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

/** Shows a file's preview, progress and report. A failure or an undo returns to the preview, with its options. */
export function ImportFlow({ openedFile, isPicking, onPickFile }: ImportFlowProps) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const [options, setOptions] = useState(openedFile.suggestedOptions);
  const [progressFraction, setProgressFraction] = useState(0);
  const [completedImport, setCompletedImport] = useState<CompletedImport | null>(null);
  const commitImport = useCommitImport();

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
  if (commitImport.isPending)
    return <ProgressState title={t('importExport.import.importing')} fraction={progressFraction} />;
  if (isPicking) {
    return (
      <EmptyState icon="file-import" title={t('importExport.import.reading')}>
        <LoadingIndicator />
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
