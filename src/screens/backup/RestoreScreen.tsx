import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { ProgressState } from '../../components/ProgressState';
import { BottomBar, Screen, ScrollBody } from '../../components/Screen';
import { useCanUndoRestore, useRestoreBackup, useStageRestore } from '../../hooks/useBackup';
import type { ScreenProps } from '../../navigation/types';
import type { RestoreResult, StagedRestore, StagingResult } from '../../services/backup/restoreBackup';
import { showToast } from '../../store/toastStore';
import { BackupProblem } from './BackupProblem';
import { RestorePreview } from './RestorePreview';

type Outcome = StagingResult | RestoreResult | { status: 'idle' | 'cancelled' | 'failed' };

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const { t } = useTranslation();
  const stageRestore = useStageRestore();
  const restoreBackup = useRestoreBackup();
  const canUndo = useCanUndoRestore();
  const [outcome, setOutcome] = useState<Outcome>({ status: 'idle' });
  const chooseFile = () => stageRestore.run('file', setOutcome);
  const resetOutcome = () => setOutcome({ status: 'idle' });

  function confirmRestore(staged: StagedRestore) {
    // A pending undo refers to rows that the restore replaces.
    showToast(null);
    restoreBackup.run(staged, setOutcome);
  }

  const undoButton = canUndo && (
    <TextButton
      color="textMuted"
      label={t('backup.restore.undo')}
      onPress={() => stageRestore.run('undo', setOutcome)}
    />
  );

  function renderBody() {
    if (stageRestore.isPending)
      return <ProgressState title={t('backup.restore.checking')} fraction={stageRestore.fraction} />;
    if (restoreBackup.isPending)
      return <ProgressState title={t('backup.restore.restoring')} fraction={restoreBackup.fraction} />;
    switch (outcome.status) {
      case 'idle':
      case 'cancelled':
        return (
          <ScrollBody>
            <EmptyState
              illustration="shelf"
              title={t('backup.restore.introTitle')}
              message={t('backup.restore.introMessage')}
            >
              <Button icon="folder-open" label={t('backup.restore.chooseFile')} onPress={chooseFile} />
              {undoButton}
            </EmptyState>
          </ScrollBody>
        );
      case 'staged':
        return (
          <RestorePreview
            staged={outcome}
            onConfirm={() => confirmRestore(outcome)}
            onCancel={resetOutcome}
          />
        );
      case 'restored':
        return (
          <>
            <ScrollBody>
              <EmptyState
                illustration="stack"
                title={t('backup.restore.doneTitle')}
                message={t('backup.restore.doneMessage')}
              />
            </ScrollBody>
            {/* The buttons are in the preview's order, so that a double tap on its confirmation does not hit the undo. */}
            <BottomBar>
              <Button
                label={t('backup.restore.showCollection')}
                onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
              />
              {undoButton}
            </BottomBar>
          </>
        );
      case 'diskFull':
      case 'failed':
        return (
          <BackupProblem problem={outcome.status} actionLabel={t('common.retry')} onAction={resetOutcome} />
        );
      default:
        return (
          <BackupProblem
            problem={outcome.status}
            actionLabel={t('backup.restore.chooseAnother')}
            onAction={chooseFile}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.restore.title')} />
      {renderBody()}
    </Screen>
  );
}
