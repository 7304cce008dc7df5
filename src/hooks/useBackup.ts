import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAppState } from '../database/appStateRepository';
import { getUserDataCounts } from '../database/userDataRepository';
import { countAllItems } from '../domain/backupFormat';
import { isBackupDue } from '../domain/backupReminder';
import type { ProgressListener } from '../domain/progress';
import type { AppContext } from '../services/AppContext';
import { createBackup, type BackupRequest } from '../services/backup/createBackup';
import {
  restoreBackup,
  stageRestore,
  stageUndoRestore,
  type StagedRestore,
} from '../services/backup/restoreBackup';
import { UNDO_FILE_KEY } from '../services/backup/restoreRecovery';
import { useClockValue } from './useClock';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';
import { useFormatters, useSetting } from './useSettings';

export function useUserDataCounts() {
  return useUserDataQuery(['userDataCounts'], ({ database }) => getUserDataCounts(database));
}

/** False while the counts load. */
export function useIsBackupDue(): boolean {
  const lastBackupAt = useSetting('lastBackupAt');
  const { data: counts } = useUserDataCounts();
  return useClockValue(({ getCurrentTime }) => {
    if (!counts) return false;
    const { changedItemCount } = counts;
    return isBackupDue(
      { lastBackupAt, changedItemCount, itemCount: countAllItems(counts) },
      getCurrentTime(),
    );
  });
}

export function useCanUndoRestore(): boolean {
  const { data: fileName } = useUserDataQuery(['undoRestoreFile'], ({ database }) =>
    getAppState(database, UNDO_FILE_KEY),
  );
  return !!fileName;
}

/** Tracks the progress of a step, and turns its unexpected failure into an outcome that the screen shows. */
function useBackupStep<Input, Outcome>(
  perform: (context: AppContext, input: Input, onProgress: ProgressListener) => Promise<Outcome>,
) {
  const [percent, setPercent] = useState(0);
  const action = useUserDataMutation(async (context, input: Input) => {
    setPercent(0);
    try {
      return await perform(context, input, (fraction) => setPercent(Math.round(fraction * 100)));
    } catch (error) {
      context.telemetry.captureError(error);
      return { status: 'failed' as const };
    }
  });
  return { ...action, fraction: percent / 100 };
}

export function useCreateBackup() {
  return useBackupStep((context, destination: BackupRequest['destination'], onProgress) =>
    createBackup(context, { destination, onProgress }),
  );
}

export function useStageRestore() {
  return useBackupStep(async (context, source: 'file' | 'undo', onProgress) => {
    if (source === 'undo') return stageUndoRestore(context);
    const document = await context.documentPicker.pickDocument();
    if (!document) return { status: 'cancelled' as const };
    onProgress(0.3);
    // The picked document is the app's own copy, and can be as large as all photos.
    return stageRestore(context, document.uri).finally(() => context.files.remove(document.uri));
  });
}

export function useRestoreBackup() {
  return useBackupStep((context, staged: StagedRestore, onProgress) =>
    restoreBackup(context, staged, onProgress),
  );
}

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const lastBackupAt = useSetting('lastBackupAt');
  return lastBackupAt ? t('backup.lastBackup', { date: formatLongDate(lastBackupAt) }) : t('backup.noBackup');
}
