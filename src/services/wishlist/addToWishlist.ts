import { listOwnedSetsByNumber } from '../../database/ownedSetRepository';
import type { CatalogSet } from '../../domain/catalog';
import { getCatalogSetIdentity } from '../../domain/ownedItemFactory';
import type { AppContext } from '../AppContext';
import { prepareOwnedSet, writeOwnedSets } from '../items/ownedSetService';
import { requestNoticePermission } from './requestNoticePermission';

export interface WishlistAddition {
  catalogSet: CatalogSet;
  collectionId: string;
}

export interface WishlistAdditionResult {
  status: 'added' | 'alreadyAdded';
  /** The ID of the new or the existing wishlist row. */
  id: string;
}

/** A collection has at most one wishlist row for a set. */
export async function addToWishlist(
  context: AppContext,
  { catalogSet, collectionId }: WishlistAddition,
): Promise<WishlistAdditionResult> {
  const result = await context.database.runTransaction<WishlistAdditionResult>(async (transaction) => {
    const rows = await listOwnedSetsByNumber(transaction, catalogSet.setNum);
    const existingRow = rows.find((row) => row.collectionId === collectionId && row.buildState === 'wanted');
    if (existingRow) return { status: 'alreadyAdded', id: existingRow.id };
    const row = prepareOwnedSet(context, getCatalogSetIdentity(catalogSet), {
      collectionId,
      buildState: 'wanted',
    });
    await writeOwnedSets(transaction, [row]);
    return { status: 'added', id: row.id };
  });
  // Not awaited, so that the screen shows the new row while the system prompt is open.
  void requestNoticePermission(context);
  return result;
}
