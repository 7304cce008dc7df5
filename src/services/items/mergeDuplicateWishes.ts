import { deleteItemRows } from '../../database/itemEditRepository';
import { saveOwnedSets } from '../../database/ownedSetRepository';
import { listPhotosByOwners, savePhotos } from '../../database/photoRepository';
import { listCollectionWishes } from '../../database/wishLookupRepository';
import type { OwnedSet, Photo } from '../../domain/item';
import { mergeWishes } from '../../domain/wishMerge';
import type { SqlExecutor } from '../../platform/sqlite';

/** The rows that a merge changed or deleted, in their previous state. Both arrays are empty without a merge. */
export interface WishMerge {
  wishes: OwnedSet[];
  photos: Photo[];
}

/**
 * Merges the collection's other wishes for the same set into each wish among `ids`, whose row is kept because a
 * screen may show it. A duplicate that `mergeWishes` rejects remains.
 */
export async function mergeDuplicateWishes(
  transaction: SqlExecutor,
  collectionId: string,
  ids: readonly string[],
): Promise<WishMerge> {
  const wishes = await listCollectionWishes(transaction, collectionId);
  const idSet = new Set(ids);
  const targetsBySetNum = new Map(
    wishes.filter(({ id }) => idSet.has(id)).map((wish) => [wish.setNum.toLowerCase(), wish]),
  );
  const mergedWishesById = new Map<string, OwnedSet>();
  const targetIdsByDuplicateId = new Map<string, string>();
  for (const duplicate of wishes) {
    const target = targetsBySetNum.get(duplicate.setNum.toLowerCase());
    if (!target || target === duplicate) continue;
    const mergedWish = mergeWishes(mergedWishesById.get(target.id) ?? target, duplicate);
    if (!mergedWish) continue;
    mergedWishesById.set(target.id, mergedWish);
    targetIdsByDuplicateId.set(duplicate.id, target.id);
  }

  const duplicateIds = [...targetIdsByDuplicateId.keys()];
  const photos = await listPhotosByOwners(transaction, duplicateIds);
  await savePhotos(
    transaction,
    photos.map((photo) => ({
      ...photo,
      ownerId: targetIdsByDuplicateId.get(photo.ownerId) ?? photo.ownerId,
    })),
  );
  await saveOwnedSets(transaction, [...mergedWishesById.values()]);
  await deleteItemRows(transaction, duplicateIds);
  return {
    wishes: wishes.filter(({ id }) => mergedWishesById.has(id) || targetIdsByDuplicateId.has(id)),
    photos,
  };
}

export async function undoWishMerge(transaction: SqlExecutor, { wishes, photos }: WishMerge): Promise<void> {
  await saveOwnedSets(transaction, wishes);
  await savePhotos(transaction, photos);
}
