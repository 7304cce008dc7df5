import { findCatalogSet } from '../../database/catalog/catalogSetRepository';
import { findOwnedSet, selectOwnedSets } from '../../database/ownedSetRepository';
import type { OwnedSet } from '../../domain/item';
import type { SetFormOutput, SetFormValues } from '../../domain/itemFormSchemas';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { getCatalogSetIdentity, getCustomSetIdentity } from '../../domain/ownedItemFactory';
import { formatSetNumber } from '../../domain/setNumber';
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
import { convertWishToOwnedSet, prepareOwnedSet, writeOwnedSets } from './ownedSetService';

type NewSetRequest = NewItemDefaults &
  ({ mode: 'catalog'; setNum: string } | { mode: 'custom'; setNum?: string; name?: string });

export type SetFormRequest = NewSetRequest | { mode: 'edit'; id: string };

export type SetDraft = ItemDraft<OwnedSet, SetFormValues>;

/** A set number that the catalog lacks gives a custom set. */
async function prepareNewSet(context: AppContext, request: NewSetRequest): Promise<OwnedSet> {
  const catalogSet =
    request.mode === 'catalog' ? await findCatalogSet(context.database, request.setNum) : null;
  const customName = request.mode === 'custom' ? request.name : undefined;
  const identity = catalogSet
    ? getCatalogSetIdentity(catalogSet)
    : getCustomSetIdentity(request.setNum ?? '', customName ?? '');
  return prepareOwnedSet(context, identity, {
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

export async function findWish(
  executor: SqlExecutor,
  setNum: string,
  collectionId: string,
): Promise<OwnedSet | null> {
  const condition = "setNum = ? AND collectionId = ? AND buildState = 'wanted'";
  const [wish] = await selectOwnedSets(executor, condition, [setNum, collectionId]);
  return wish ?? null;
}

function applySetForm(context: AppContext, ownedSet: OwnedSet, output: SetFormOutput): OwnedSet {
  const { customSet, isWish, replacesWish, photos, ...fields } = output;
  if (isWish) return { ...ownedSet, ...customSet, ...fields, buildState: 'wanted', locationId: null };
  const baseSet = ownedSet.buildState === 'wanted' ? convertWishToOwnedSet(context, ownedSet) : ownedSet;
  return { ...baseSet, ...customSet, ...fields };
}

function joinNotes(wishNotes: string, newNotes: string): string {
  return [...new Set([newNotes, wishNotes])].filter(Boolean).join('\n').slice(0, MAX_NOTES_LENGTH);
}

/** Returns the ID of the saved row: that of the collection's wishlist row when a new set takes its place. */
export async function saveSetForm(
  context: AppContext,
  { draft, output }: { draft: SetDraft; output: SetFormOutput },
): Promise<string> {
  const { item, isNew, initialValues } = draft;
  const reusesWish = isNew && (output.isWish || output.replacesWish);
  const setNum = output.customSet?.setNum ?? item.setNum;
  const photoChanges = { previousPhotos: initialValues.photos, photos: output.photos };

  const id = await saveWithPhotos(context, photoChanges, async (transaction) => {
    const wish = reusesWish ? await findWish(transaction, setNum, output.collectionId) : null;
    const notes = wish ? joinNotes(wish.notes, output.notes) : output.notes;
    const ownedSet = applySetForm(context, wish ?? item, { ...output, notes });
    await writeOwnedSets(transaction, [ownedSet]);
    return ownedSet.id;
  });
  // The set is saved, so a failure here must not make the user save it again.
  await removeObsoleteNotices(context).catch(context.telemetry.captureError);
  if (output.isWish) void requestNoticePermission(context);
  const wasOwned = !isNew && !initialValues.isWish;
  if (!wasOwned && !output.isWish) await recordItemAdded(context, 'set_added', output.locationId);
  return id;
}
