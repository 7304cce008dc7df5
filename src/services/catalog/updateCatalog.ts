import { getCatalogFileNames, isAttachedCatalogIntact } from '../../database/catalog/catalogFiles';
import { getCatalogInfo } from '../../database/catalog/catalogReferenceRepository';
import { CatalogUpdateError, type CatalogUpdateResult } from '../../domain/catalogUpdate';
import type { ProgressListener } from '../../domain/progress';
import { getTimestamp, type AppContext } from '../AppContext';
import { activateStandbyCatalog, removeStandbyCatalog } from './activateCatalog';
import { installCatalogBundle } from './installCatalogBundle';

/** The fraction of the reported progress that the download takes. The installation takes the rest. */
const DOWNLOAD_PROGRESS_WEIGHT = 0.4;

async function installLatestCatalog(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<'updated' | 'unchanged'> {
  const { catalogClient, database, sqlite } = context;
  const manifest = await catalogClient.fetchManifest();
  const { version } = await getCatalogInfo(database);
  const fileNames = await getCatalogFileNames(database);
  // Startup reads only a few pages, so this is where damage inside the file is found and repaired.
  if (manifest.version === version && (await isAttachedCatalogIntact(database))) {
    return 'unchanged';
  }

  const bundleBytes = await catalogClient.downloadBundle(manifest.url, (fraction) =>
    onProgress(fraction * DOWNLOAD_PROGRESS_WEIGHT),
  );
  const sha256 = await context.calculateSha256(bundleBytes);
  if (sha256 !== manifest.sha256) {
    throw new CatalogUpdateError('corrupt', `Bundle sha256 ${sha256} differs from ${manifest.sha256}.`);
  }

  try {
    await installCatalogBundle(sqlite, fileNames.standbyFileName, bundleBytes, manifest, (fraction) =>
      onProgress(DOWNLOAD_PROGRESS_WEIGHT + fraction * (1 - DOWNLOAD_PROGRESS_WEIGHT)),
    );
    await activateStandbyCatalog(context, fileNames);
  } finally {
    await removeStandbyCatalog(context);
  }
  context.telemetry.track('catalog_updated');
  return 'updated';
}

/**
 * Checks for a new catalog and installs it. A failure keeps the active catalog and `lastCatalogUpdate`. Calls must
 * not overlap, because they would write the same standby file.
 */
export async function updateCatalog(
  context: AppContext,
  onProgress: ProgressListener = () => undefined,
): Promise<CatalogUpdateResult> {
  try {
    if (!(await context.device.isOnline())) return { status: 'failed', reason: 'offline' };
    const status = await installLatestCatalog(context, onProgress);
    // The catalog is current even if this write fails, which only repeats the check on the next launch.
    await context.settings
      .updateSettings({ lastCatalogUpdate: getTimestamp(context) })
      .catch(context.telemetry.captureError);
    return { status };
  } catch (error) {
    context.telemetry.captureError(error);
    return { status: 'failed', reason: error instanceof CatalogUpdateError ? error.reason : 'storage' };
  }
}
