import {
  attachCatalogFile,
  getCatalogFileNames,
  setActiveCatalogFileName,
  type CatalogFileNames,
} from '../../database/catalog/catalogFiles';
import { refreshItemsFromCatalog } from '../../database/catalog/refreshItemsFromCatalog';
import { runInTransaction } from '../../database/connection';
import { listWishlistRetireDates } from '../../database/retireNoticeRepository';
import type { AppContext } from '../AppContext';
import { publishNoticeChanges, reconcileRetireNotices } from '../notices/retireNoticeService';

/**
 * Replaces the attached catalog with the standby file. The file's name commits together with the refreshed user
 * rows and the notices, so a failure or a killed process leaves the previous catalog active.
 */
export async function activateStandbyCatalog(
  context: AppContext,
  { activeFileName, standbyFileName }: CatalogFileNames,
): Promise<void> {
  const { database, sqlite } = context;
  const noticeChanges = await database.runExclusive(async (executor) => {
    const previousRetireDates = await listWishlistRetireDates(executor);
    try {
      await attachCatalogFile(executor, sqlite.getDatabasePath(standbyFileName));
      return await runInTransaction(executor, async (transaction) => {
        await refreshItemsFromCatalog(transaction);
        await setActiveCatalogFileName(transaction, standbyFileName);
        return reconcileRetireNotices(context, transaction, previousRetireDates);
      });
    } catch (error) {
      await attachCatalogFile(executor, sqlite.getDatabasePath(activeFileName));
      throw error;
    }
  });
  await publishNoticeChanges(context, noticeChanges);
}

/** Deletes the replaced catalog, or what a failed update left. If that fails, the next launch retries it. */
export async function removeStandbyCatalog({ database, sqlite, telemetry }: AppContext): Promise<void> {
  const { standbyFileName } = await getCatalogFileNames(database);
  await sqlite.deleteDatabase(standbyFileName).catch(telemetry.captureError);
}
