import { findCatalogSet } from '../../database/catalog/catalogSetRepository';
import { findOwnedSet, listOwnedSetsByNumber } from '../../database/ownedSetRepository';
import { findWish } from '../../database/wishLookupRepository';
import type { OwnedSet } from '../../domain/item';
import type { SetFormOutput, SetFormValues } from '../../domain/itemFormSchemas';
import {
  getCatalogSetIdentity,
  getCustomSetIdentity,
  getSetIdentity,
  type SetIdentity,
} from '../../domain/ownedItemFactory';
import { formatSetNumber } from '../../domain/setNumber';
import { joinNotes, mergeWishes } from '../../domain/wishMerge';
import type { SqlExecutor } from '../../platform/sqlite';
import type { AppContext } from '../AppContext';
import { removeObsoleteNotices } from '../notices/retireNoticeService';
import { saveWithPhotos } from '../photos/itemPhotos';
import { requestNoticePermission } from '../wishlist/requestNoticePermission';
import {
  loadItemFormValues,
  recordItemAdded,
  resolvePlacement,
  type ItemDraft,
  type NewItemDefaults,
} from './itemForm';
import { mergeDuplicateWishes } from './mergeDuplicateWishes';
import { convertWishToOwnedSet, prepareOwnedSet, writeOwnedSets } from './ownedSetService';

type NewSetRequest = NewItemDefaults & { name?: string } & (
    { mode: 'catalog'; setNum: string } | { mode: 'custom'; setNum?: string }
  );

export type SetFormRequest = NewSetRequest | { mode: 'edit'; id: string };

export type SetDraft = ItemDraft<OwnedSet, SetFormValues>;

/** Prefers the catalog's set, then the user's own set with that number and name, and then a new custom set. */
async function resolveSetIdentity(
  { database }: AppContext,
  { mode, setNum = '', name = '' }: NewSetRequest,
): Promise<SetIdentity> {
  const catalogSet = mode === 'catalog' ? await findCatalogSet(database, setNum) : null;
  if (catalogSet) return getCatalogSetIdentity(catalogSet);
  const existingCopy = (await listOwnedSetsByNumber(database, setNum)).find((copy) => copy.name === name);
  return existingCopy ? getSetIdentity(existingCopy) : getCustomSetIdentity(setNum, name);
}

async function prepareNewSet(context: AppContext, request: NewSetRequest): Promise<OwnedSet> {
  return prepareOwnedSet(context, await resolveSetIdentity(context, request), {
    ...(await resolvePlacement(context, request)),
    ...(request.isWish && { buildState: 'wanted' }),
  });
}

/** Returns null when the set to edit no longer exists. */
export async function loadSetDraft(context: AppContext, request: SetFormRequest): Promise<SetDraft | null> {
  const isNew = request.mode !== 'edit';
  const item = isNew
    ? await prepareNewSet(context, request)
    : await findOwnedSet(context.database, request.id);
  if (!item) return null;
  const customSet = {
    setNum: formatSetNumber(item.setNum),
    name: item.name,
    year: String(item.year ?? ''),
    themeId: item.themeId,
    numParts: String(item.numParts ?? ''),
  };
  const initialValues: SetFormValues = {
    ...(await loadItemFormValues(context, item)),
    customSet: item.isCustom ? customSet : null,
    isWish: item.buildState === 'wanted',
    replacesWish: true,
    buildState: item.buildState === 'wanted' ? 'sealed' : item.buildState,
    builtAt: item.builtAt,
    hasInstructions: item.hasInstructions,
    hasBox: item.hasBox,
    purchaseDate: item.purchaseDate,
  };
  return { item, isNew, initialValues };
}

function applySetForm(context: AppContext, ownedSet: OwnedSet, output: SetFormOutput): OwnedSet {
  const { customSet, isWish, replacesWish, photos, ...fields } = output;
  if (isWish) return { ...ownedSet, ...customSet, ...fields, buildState: 'wanted', locationId: null };
  const baseSet = ownedSet.buildState === 'wanted' ? convertWishToOwnedSet(context, ownedSet) : ownedSet;
  return { ...baseSet, ...customSet, ...fields };
}

/** A new set reuses the collection's wishlist row, unless one row cannot hold the notes of both. */
async function buildSavedSet(
  context: AppContext,
  transaction: SqlExecutor,
  { item, isNew }: SetDraft,
  output: SetFormOutput,
): Promise<OwnedSet> {
  const ownedSet = applySetForm(context, item, output);
  if (!isNew || !(output.isWish || output.replacesWish)) return ownedSet;
  const wish = await findWish(transaction, ownedSet.setNum, ownedSet.collectionId);
  if (!wish) return ownedSet;
  if (output.isWish) return mergeWishes(wish, ownedSet) ?? ownedSet;
  const notes = joinNotes(output.notes, wish.notes);
  return notes === null ? ownedSet : applySetForm(context, wish, { ...output, notes });
}

/** Returns the ID of the saved row: that of the collection's wishlist row when a new set reuses it. */
export async function saveSetForm(
  context: AppContext,
  { draft, output }: { draft: SetDraft; output: SetFormOutput },
): Promise<string> {
  const { isNew, initialValues } = draft;
  const photoChanges = { previousPhotos: initialValues.photos, photos: output.photos };

  const id = await saveWithPhotos(context, photoChanges, async (transaction) => {
    const ownedSet = await buildSavedSet(context, transaction, draft, output);
    await writeOwnedSets(transaction, [ownedSet]);
    if (output.isWish && !isNew)
      await mergeDuplicateWishes(transaction, ownedSet.collectionId, [ownedSet.id]);
    return ownedSet.id;
  });
  // The set is saved, so a failure here must not make the user save it again.
  await removeObsoleteNotices(context).catch(context.telemetry.captureError);
  if (output.isWish) void requestNoticePermission(context);
  const wasOwned = !isNew && !initialValues.isWish;
  if (!wasOwned && !output.isWish) await recordItemAdded(context, 'set_added', output.locationId);
  return id;
}
