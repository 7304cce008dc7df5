import type { UserData, UserDataCounts } from '../domain/backupFormat';
import type { RetireNotice } from '../domain/item';
import type { SqlExecutor } from '../platform/sqlite';
import { listCollections, saveCollections } from './collectionRepository';
import { listLocations, saveLocations } from './locationRepository';
import { insertMinifigChecks, listMinifigChecks } from './minifigCheckRepository';
import { saveOwnedMinifigs, selectOwnedMinifigs } from './ownedMinifigRepository';
import { saveOwnedSets, selectOwnedSets } from './ownedSetRepository';
import { listAllPhotos, savePhotos } from './photoRepository';
import { insertRetireNotices } from './retireNoticeRepository';
import { getRequiredRow, insertRows, type SqlRow } from './sql';

/** In an order in which deleting them violates no foreign key. */
export const USER_DATA_TABLES = [
  'barcode_pairings',
  'retire_notices',
  'photos',
  'minifig_checks',
  'owned_minifigs',
  'owned_sets',
  'locations',
  'collections',
];

/** `executor` must be exclusive, so that the tables are consistent with each other. */
export async function readUserData(executor: SqlExecutor): Promise<UserData> {
  const ownedSets = await selectOwnedSets(executor);
  const noticeRows = await executor.getAll<SqlRow<RetireNotice>>('SELECT * FROM retire_notices ORDER BY id');
  return {
    collections: await listCollections(executor),
    locations: await listLocations(executor),
    ownedSets,
    ownedMinifigs: await selectOwnedMinifigs(executor),
    minifigChecks: await listMinifigChecks(
      executor,
      ownedSets.map(({ id }) => id),
    ),
    photos: await listAllPhotos(executor),
    retireNotices: noticeRows.map((row) => ({ ...row, isSeen: row.isSeen === 1 })),
    barcodePairings: await executor.getAll('SELECT * FROM barcode_pairings ORDER BY barcode'),
  };
}

export async function replaceUserData(transaction: SqlExecutor, data: UserData): Promise<void> {
  await transaction.execute(USER_DATA_TABLES.map((table) => `DELETE FROM ${table}`).join(';'));
  await saveCollections(transaction, data.collections);
  await saveLocations(transaction, data.locations);
  await saveOwnedSets(transaction, data.ownedSets);
  await saveOwnedMinifigs(transaction, data.ownedMinifigs);
  await insertMinifigChecks(transaction, data.minifigChecks);
  await savePhotos(transaction, data.photos);
  await insertRetireNotices(transaction, data.retireNotices);
  await insertRows(transaction, 'barcode_pairings', ['barcode', 'setNum', 'createdAt'], data.barcodePairings);
}

export function getUserDataCounts(
  executor: SqlExecutor,
): Promise<UserDataCounts & { changedItemCount: number }> {
  return getRequiredRow(
    executor,
    // An unconditional count reads no rows, so the sets are counted by subtraction.
    `SELECT wishlistSetCount,
       (SELECT count(*) FROM owned_sets) - wishlistSetCount AS setCount,
       (SELECT count(*) FROM owned_minifigs) AS minifigCount,
       (SELECT count(*) FROM collections) AS collectionCount,
       (SELECT count(*) FROM locations) AS locationCount,
       (SELECT count(*) FROM photos) AS photoCount,
       (SELECT count(*) FROM changed_items) AS changedItemCount
     FROM (SELECT count(*) AS wishlistSetCount FROM owned_sets WHERE buildState = 'wanted')`,
  );
}

export function clearChangedItems(executor: SqlExecutor): Promise<void> {
  return executor.execute('DELETE FROM changed_items');
}
