import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { usePickImportFile, type FileSelection } from '../../hooks/useImport';
import { ImportFlow } from './ImportFlow';
import { ImportStart } from './ImportStart';

export function ImportScreen() {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const pickFile = usePickImportFile();

  function handlePickFile() {
    pickFile.run(undefined, (newSelection) => newSelection && setSelection(newSelection));
  }

  return (
    <Screen>
      <ScreenHeader title={t('importExport.import.title')} />
      {selection?.status === 'read' ? (
        <ImportFlow
          key={selection.id}
          openedFile={selection}
          isPicking={pickFile.isPending}
          onPickFile={handlePickFile}
        />
      ) : (
        <ImportStart refusal={selection} isPicking={pickFile.isPending} onPickFile={handlePickFile} />
      )}
    </Screen>
  );
}
