import { findCatalogSet } from '../src/database/catalog/catalogSetRepository';
import { saveOwnedMinifigs } from '../src/database/ownedMinifigRepository';
import { savePhotos } from '../src/database/photoRepository';
import { selectCollectionColor } from '../src/domain/collection';
import type { OwnedMinifig, OwnedSet, Photo } from '../src/domain/item';
import { parseLocationPath } from '../src/domain/location';
import {
  buildOwnedMinifig,
  getCatalogSetIdentity,
  getCustomSetIdentity,
} from '../src/domain/ownedItemFactory';
import { getTimestamp } from '../src/services/AppContext';
import { buildCollection, saveCollection } from '../src/services/collections/collectionService';
import { prepareOwnedSet, writeOwnedSets } from '../src/services/items/ownedSetService';
import { resolveLocationPaths } from '../src/services/locations/resolveLocationPaths';
import { getPhotoUri, PHOTO_DIRECTORY } from '../src/services/photos/photoFiles';
import type { TestContext } from './createTestContext';

/** Returns the new collection's ID. */
export async function addCollection(context: TestContext, name: string): Promise<string> {
  const { id } = await saveCollection(context, buildCollection(context, name, selectCollectionColor([])));
  return id;
}

/** Takes a path such as "Attic > Bin 3", and returns the ID of its last location. */
export async function addLocation(context: TestContext, locationPath: string): Promise<string> {
  const { locationIds } = await context.database.runTransaction((transaction) =>
    resolveLocationPaths(context, transaction, [parseLocationPath(locationPath)]),
  );
  if (!locationIds[0]) throw new Error(`locationPath "${locationPath}" names no location.`);
  return locationIds[0];
}

/** Adds a sealed copy to the first collection. A number that the sample catalog lacks gives a custom set. */
export async function addSet(
  context: TestContext,
  setNum: string,
  fields: Partial<OwnedSet> = {},
): Promise<OwnedSet> {
  const catalogSet = await findCatalogSet(context.database, setNum);
  const identity = catalogSet
    ? getCatalogSetIdentity(catalogSet)
    : getCustomSetIdentity(setNum, `Set ${setNum}`);
  const ownedSet = prepareOwnedSet(context, identity, { collectionId: context.collectionId, ...fields });
  await context.database.runTransaction((transaction) => writeOwnedSets(transaction, [ownedSet]));
  return ownedSet;
}

export async function addMinifig(
  context: TestContext,
  name: string,
  fields: Partial<OwnedMinifig> = {},
): Promise<OwnedMinifig> {
  const minifig = buildOwnedMinifig({
    id: context.createId(),
    name,
    collectionId: context.collectionId,
    currency: context.settings.getState().currency,
    createdAt: getTimestamp(context),
    ...fields,
  });
  await saveOwnedMinifigs(context.database, [minifig]);
  return minifig;
}

/** Adds a photo row and a file that holds `content`. */
export async function addPhoto(
  context: TestContext,
  ownerId: string,
  content: string | Uint8Array = 'photo bytes',
): Promise<Photo> {
  const id = context.createId();
  const photo = { id, ownerId, filePath: `${PHOTO_DIRECTORY}${id}.jpg`, createdAt: getTimestamp(context) };
  await context.files.write(getPhotoUri(context, photo.filePath), content);
  await savePhotos(context.database, [photo]);
  return photo;
}
