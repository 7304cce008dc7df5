import { findCatalogMinifig } from '../../database/catalog/catalogMinifigRepository';
import { findOwnedMinifig, saveOwnedMinifigs } from '../../database/ownedMinifigRepository';
import type { OwnedMinifig } from '../../domain/item';
import type { MinifigFormOutput, MinifigFormValues } from '../../domain/itemFormSchemas';
import { buildOwnedMinifig } from '../../domain/ownedItemFactory';
import { getTimestamp, type AppContext } from '../AppContext';
import { saveWithPhotos } from '../photos/itemPhotos';
import {
  loadItemFormValues,
  recordItemAdded,
  resolvePlacement,
  type ItemDraft,
  type NewItemDefaults,
} from './itemForm';

type NewMinifigRequest = NewItemDefaults & { mode: 'new'; figNum?: string; name?: string };

export type MinifigFormRequest = NewMinifigRequest | { mode: 'edit'; id: string };

export type MinifigDraft = ItemDraft<OwnedMinifig, MinifigFormValues>;

async function prepareNewMinifig(context: AppContext, request: NewMinifigRequest): Promise<OwnedMinifig> {
  return buildOwnedMinifig({
    id: context.createId(),
    name: request.name ?? '',
    currency: context.settings.getState().currency,
    createdAt: getTimestamp(context),
    ...(await resolvePlacement(context, request)),
    ...(request.figNum && (await findCatalogMinifig(context.database, request.figNum))),
  });
}

/** Returns null when the figure to edit no longer exists. */
export async function loadMinifigDraft(
  context: AppContext,
  request: MinifigFormRequest,
): Promise<MinifigDraft | null> {
  const isNew = request.mode === 'new';
  const item = isNew
    ? await prepareNewMinifig(context, request)
    : await findOwnedMinifig(context.database, request.id);
  if (!item) return null;
  const { figNum, name, imageUrl } = item;
  const initialValues = {
    ...(await loadItemFormValues(context, item)),
    catalogMinifig: figNum === null ? null : { figNum, name, imageUrl },
    customName: figNum === null ? name : null,
  };
  return { item, isNew, initialValues };
}

/** Returns the figure's ID. */
export async function saveMinifigForm(
  context: AppContext,
  { draft, output }: { draft: MinifigDraft; output: MinifigFormOutput },
): Promise<string> {
  const { catalogMinifig, customName, photos, ...fields } = output;
  const identity = catalogMinifig ?? { figNum: null, name: customName ?? '', imageUrl: null };
  const minifig = { ...draft.item, ...identity, ...fields };
  await saveWithPhotos(
    context,
    { previousPhotos: draft.initialValues.photos, photos },
    async (transaction) => {
      await saveOwnedMinifigs(transaction, [minifig]);
      return minifig.id;
    },
  );
  if (draft.isNew) await recordItemAdded(context, 'minifig_added', minifig.locationId);
  return minifig.id;
}
