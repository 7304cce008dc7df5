import { deleteCollectionRow, listCollections, saveCollections } from '../../database/collectionRepository';
import { updateItemField } from '../../database/itemEditRepository';
import { listAllPhotos } from '../../database/photoRepository';
import { listCollectionWishes } from '../../database/wishLookupRepository';
import type { Collection } from '../../domain/collection';
import { getTimestamp, type AppContext } from '../AppContext';
import { mergeDuplicateWishes } from '../items/mergeDuplicateWishes';
import { removeObsoleteNotices } from '../notices/retireNoticeService';
import { removePhotoFiles } from '../photos/photoFiles';

export function buildCollection(context: AppContext, name: string, colorHex: string): Collection {
  return { id: context.createId(), name: name.trim(), colorHex, createdAt: getTimestamp(context) };
}

export async function saveCollection(context: AppContext, collection: Collection): Promise<Collection> {
  await saveCollections(context.database, [collection]);
  return collection;
}

export interface CollectionDeletion {
  id: string;
  /** The collection that receives the items. Null deletes them. */
  targetId: string | null;
}

export async function deleteCollection(
  context: AppContext,
  { id, targetId }: CollectionDeletion,
): Promise<void> {
  const photos = await listAllPhotos(context.database);
  await context.database.runTransaction(async (transaction) => {
    const collections = await listCollections(transaction);
    if (collections.length <= 1) throw new Error(`Collection ${id} is the last one and cannot be deleted.`);
    if (targetId !== null) {
      const wishIds = (await listCollectionWishes(transaction, id)).map((wish) => wish.id);
      await updateItemField(transaction, wishIds, 'collectionId', targetId);
      await mergeDuplicateWishes(transaction, targetId, wishIds);
    }
    await deleteCollectionRow(transaction, id, targetId);
  });
  if (context.settings.getState().openCollectionId === id) {
    await context.settings.updateSettings({ openCollectionId: targetId });
  }
  await removePhotoFiles(context, photos);
  await removeObsoleteNotices(context);
}
