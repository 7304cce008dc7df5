import { openCollectionDatabase } from '../database/openCollectionDatabase';
import type { Services } from '../platform/Services';
import { createSettingsStore } from '../store/settingsStore';
import type { AppContext } from './AppContext';
import { applyPendingSettings, removeTemporaryBackupFiles } from './backup/restoreRecovery';
import { attachCatalog } from './catalog/attachCatalog';
import { removeUnreferencedPhotoFiles } from './photos/photoFiles';
import { applyCurrentScreen } from './telemetry/applyCurrentScreen';
import { applyTelemetryConsent } from './telemetry/applyTelemetryConsent';

/** Does everything that must precede the first screen. After a failure, it can be called again. */
export async function startApp(
  services: Services,
  settings = createSettingsStore(services),
): Promise<AppContext> {
  await settings.loadSettings();
  const database = await openCollectionDatabase(services.sqlite);
  const context = {
    ...services,
    database,
    settings,
    telemetry: applyCurrentScreen(applyTelemetryConsent(services.telemetry, settings)),
  };
  try {
    await attachCatalog(context);
    await applyPendingSettings(context);
    return context;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Does the launch work that no screen waits for. A failed task is reported, and runs again on the next launch. */
export async function runLaunchTasks(context: AppContext): Promise<void> {
  context.telemetry.track('app_opened');
  const tasks = [
    context.files.excludeFromCloudBackup(),
    removeUnreferencedPhotoFiles(context),
    removeTemporaryBackupFiles(context),
  ];
  await Promise.all(
    tasks.map((task) => task.catch((error: unknown) => context.telemetry.captureError(error))),
  );
}
