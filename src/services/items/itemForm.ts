import { listCollections } from '../../database/collectionRepository';
import { hasLocation } from '../../database/locationRepository';
import { formatAmountInput } from '../../domain/amountInput';
import { hasAmount, type OwnedMinifig, type OwnedSet } from '../../domain/item';
import type { ItemFormValues } from '../../domain/itemFormSchemas';
import type { AppContext } from '../AppContext';
import { listItemPhotos } from '../photos/itemPhotos';

/** An absent value defaults to the open collection and the last location. */
export interface NewItemDefaults {
  collectionId?: string;
  locationId?: string | null;
  isWish?: boolean;
}

/** What an editor opens with. A new item already has its ID, so that saving it twice writes one row. */
export interface ItemDraft<Item, Values> {
  item: Item;
  isNew: boolean;
  initialValues: Values;
}

/** A deleted collection gives the first collection, and a deleted location gives no location. */
export async function resolvePlacement({ database, settings }: AppContext, defaults: NewItemDefaults) {
  const { openCollectionId, lastLocationId } = settings.getState();
  const { collectionId = openCollectionId, locationId = lastLocationId } = defaults;
  const collections = await listCollections(database);
  const collection = collections.find(({ id }) => id === collectionId) ?? collections[0];
  if (!collection) throw new Error('The database has no collection to receive a new item.');
  const isLocationKnown = locationId !== null && (await hasLocation(database, locationId));
  return { collectionId: collection.id, locationId: isLocationKnown ? locationId : null };
}

/** An item that has an amount keeps its currency. Any other item takes the display currency. */
export async function loadItemFormValues(
  context: AppContext,
  item: OwnedSet | OwnedMinifig,
): Promise<ItemFormValues> {
  const { language, currency } = context.settings.getState();
  return {
    collectionId: item.collectionId,
    locationId: item.locationId,
    condition: item.condition,
    pricePaidCents: formatAmountInput(item.pricePaidCents, language),
    ownValueCents: formatAmountInput(item.ownValueCents, language),
    currency: hasAmount(item) ? item.currency : currency,
    notes: item.notes,
    photos: await listItemPhotos(context, item.id),
  };
}

/** Remembers the location for the next item. It never throws, because the item is already saved. */
export async function recordItemAdded(
  { settings, telemetry }: AppContext,
  eventName: 'set_added' | 'minifig_added',
  locationId: string | null,
): Promise<void> {
  telemetry.track(eventName);
  await settings.updateSettings({ lastLocationId: locationId }).catch(telemetry.captureError);
}
