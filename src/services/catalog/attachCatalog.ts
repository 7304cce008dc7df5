import { getAppState, setAppState } from '../../database/appStateRepository';
import {
  attachCatalogFile,
  getCatalogFileNames,
  inspectCatalogFile,
  setActiveCatalogFileName,
  type CatalogFileNames,
} from '../../database/catalog/catalogFiles';
import { refreshItemsFromCatalog } from '../../database/catalog/refreshItemsFromCatalog';
import type { CatalogInfo } from '../../domain/catalog';
import type { AppContext } from '../AppContext';
import { activateStandbyCatalog, removeStandbyCatalog } from './activateCatalog';

/** The `contentHash` of the bundled catalog that was last compared with the active one. */
const BUNDLED_HASH_KEY = 'bundledCatalogHash';

async function copyBundledCatalog(context: AppContext, fileName: string): Promise<CatalogInfo> {
  await context.sqlite.deleteDatabase(fileName);
  await context.bundledCatalog.copyToDatabase(fileName);
  const info = await inspectCatalogFile(context.sqlite, fileName);
  if (!info) throw new Error('The bundled catalog is unreadable or outdated. Run "npm run catalog:bundle".');
  return info;
}

/** Handles the first launch, and an active file that is missing, damaged or of another schema. */
async function restoreBundledCatalog(
  context: AppContext,
  { standbyFileName }: CatalogFileNames,
): Promise<void> {
  const { database, settings, sqlite } = context;
  await copyBundledCatalog(context, standbyFileName);
  // The lost file may have been newer than the bundled one, so an update is due.
  if (settings.getState().lastCatalogUpdate) await settings.updateSettings({ lastCatalogUpdate: null });
  await attachCatalogFile(database, sqlite.getDatabasePath(standbyFileName));
  await database.runTransaction(async (transaction) => {
    await refreshItemsFromCatalog(transaction);
    await setActiveCatalogFileName(transaction, standbyFileName);
    await setAppState(transaction, BUNDLED_HASH_KEY, context.bundledCatalog.contentHash);
  });
}

/** After an app update, switches to the bundled catalog unless the active one is newer. */
async function adoptNewerBundledCatalog(
  context: AppContext,
  fileNames: CatalogFileNames,
  activeInfo: CatalogInfo,
): Promise<void> {
  const { bundledCatalog, database } = context;
  if ((await getAppState(database, BUNDLED_HASH_KEY)) === bundledCatalog.contentHash) return;
  const bundledInfo = await copyBundledCatalog(context, fileNames.standbyFileName);
  if (Date.parse(bundledInfo.updatedAt) >= Date.parse(activeInfo.updatedAt)) {
    await activateStandbyCatalog(context, fileNames);
  }
  await setAppState(database, BUNDLED_HASH_KEY, bundledCatalog.contentHash);
}

/** Attaches a usable catalog as `catalog`. Call it once at startup, after the migrations and `loadSettings`. */
export async function attachCatalog(context: AppContext): Promise<void> {
  const { database, sqlite, telemetry } = context;
  const fileNames = await getCatalogFileNames(database);
  const activeInfo = await inspectCatalogFile(sqlite, fileNames.activeFileName);
  if (activeInfo) {
    await attachCatalogFile(database, sqlite.getDatabasePath(fileNames.activeFileName));
    // The active catalog works, so a failed copy must not fail the start. The next launch retries it.
    await adoptNewerBundledCatalog(context, fileNames, activeInfo).catch(telemetry.captureError);
  } else {
    await restoreBundledCatalog(context, fileNames);
  }
  await removeStandbyCatalog(context);
}
