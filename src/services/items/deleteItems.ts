import { deleteItemRows } from '../../database/itemEditRepository';
import { insertMinifigChecks, listMinifigChecks } from '../../database/minifigCheckRepository';
import { listOwnedMinifigsByIds, saveOwnedMinifigs } from '../../database/ownedMinifigRepository';
import { listOwnedSetsByIds, saveOwnedSets } from '../../database/ownedSetRepository';
import { listPhotosByOwners, savePhotos } from '../../database/photoRepository';
import type { MinifigCheck, OwnedMinifig, OwnedSet, Photo } from '../../domain/item';
import type { AppContext } from '../AppContext';
import { removeObsoleteNotices } from '../notices/retireNoticeService';
import { removePhotoFiles } from '../photos/photoFiles';

/** The deleted rows. Their photo files remain until `finalizeItemDeletion`, so that an undo loses nothing. */
export interface ItemDeletion {
  ownedSets: OwnedSet[];
  minifigs: OwnedMinifig[];
  checks: MinifigCheck[];
  photos: Photo[];
}

export async function deleteItems(context: AppContext, ids: readonly string[]): Promise<ItemDeletion> {
  const deletion = await context.database.runTransaction(async (transaction) => {
    const deletedRows = {
      ownedSets: await listOwnedSetsByIds(transaction, ids),
      minifigs: await listOwnedMinifigsByIds(transaction, ids),
      checks: await listMinifigChecks(transaction, ids),
      photos: await listPhotosByOwners(transaction, ids),
    };
    await deleteItemRows(transaction, ids);
    return deletedRows;
  });
  await removeObsoleteNotices(context);
  return deletion;
}

export function undoItemDeletion(context: AppContext, deletion: ItemDeletion): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await saveOwnedSets(transaction, deletion.ownedSets);
    await saveOwnedMinifigs(transaction, deletion.minifigs);
    await insertMinifigChecks(transaction, deletion.checks);
    await savePhotos(transaction, deletion.photos);
  });
}

export async function finalizeItemDeletion(context: AppContext, deletion: ItemDeletion): Promise<void> {
  await removePhotoFiles(context, deletion.photos);
}
