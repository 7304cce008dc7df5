import { createMinifigChecks } from '../../database/minifigCheckRepository';
import { findOwnedSet, saveOwnedSets } from '../../database/ownedSetRepository';
import type { OwnedSet } from '../../domain/item';
import { buildOwnedSet, type SetIdentity } from '../../domain/ownedItemFactory';
import type { SqlExecutor } from '../../platform/sqlite';
import { getTimestamp, type AppContext } from '../AppContext';
import { removeObsoleteNotices } from '../notices/retireNoticeService';

/** Returns an unsaved row with a new ID, the current time and the user's currency. */
export function prepareOwnedSet(
  context: AppContext,
  identity: SetIdentity,
  fields: Pick<OwnedSet, 'collectionId'> & Partial<OwnedSet>,
): OwnedSet {
  const { currency } = context.settings.getState();
  return buildOwnedSet(identity, {
    id: context.createId(),
    createdAt: getTimestamp(context),
    currency,
    ...fields,
  });
}

/** Inserts or updates the sets, and gives each owned one its minifigure checklist. */
export async function writeOwnedSets(
  transaction: SqlExecutor,
  ownedSets: readonly OwnedSet[],
): Promise<void> {
  await saveOwnedSets(transaction, ownedSets);
  await createMinifigChecks(
    transaction,
    ownedSets.map(({ id }) => id),
  );
}

/** Returns the wishlist row as a set that the user acquired just now. */
export function convertWishToOwnedSet(context: AppContext, wishlistSet: OwnedSet): OwnedSet {
  return {
    ...wishlistSet,
    buildState: 'sealed',
    isFavorite: false,
    isReserved: false,
    createdAt: getTimestamp(context),
  };
}

export async function markSetOwned(context: AppContext, id: string): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const wishlistSet = await findOwnedSet(transaction, id);
    if (wishlistSet?.buildState !== 'wanted') return;
    await writeOwnedSets(transaction, [convertWishToOwnedSet(context, wishlistSet)]);
  });
  await removeObsoleteNotices(context);
}
