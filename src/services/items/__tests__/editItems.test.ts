import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addMinifig, addPhoto, addSet } from '../../../../test/factories';
import { listItems } from '../../../database/itemRepository';
import { listMinifigChecks } from '../../../database/minifigCheckRepository';
import { findOwnedSet, listOwnedSetsByIds, selectOwnedSets } from '../../../database/ownedSetRepository';
import { listAllPhotos } from '../../../database/photoRepository';
import { getTimestamp } from '../../AppContext';
import { getPhotoUri } from '../../photos/photoFiles';
import { deleteItems, finalizeItemDeletion, undoItemDeletion } from '../deleteItems';
import { moveItemsToCollection, moveItemsToLocation, setItemsBuildState, undoItemMove } from '../editItems';
import { markSetOwned } from '../ownedSetService';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

test('moving to a collection keeps the location', async () => {
  const locationId = await addLocation(context, 'Shelf B');
  const collectionId = await addCollection(context, 'Kid A');
  const { id } = await addSet(context, '10281-1', { locationId });

  await moveItemsToCollection(context, [id], collectionId);

  expect(await findOwnedSet(context.database, id)).toMatchObject({ collectionId, locationId });
});

describe('moving a wish to a collection that wishes for the same set', () => {
  async function prepareWishes() {
    const collectionId = await addCollection(context, 'Kid A');
    const wish = await addSet(context, '10281-1', { buildState: 'wanted', notes: 'Birthday' });
    const duplicate = await addSet(context, '10281-1', {
      buildState: 'wanted',
      collectionId,
      notes: 'On sale',
    });
    return { collectionId, wish, duplicate, photo: await addPhoto(context, duplicate.id) };
  }

  test('leaves one wish with the notes and photos of both', async () => {
    const { collectionId, wish, photo } = await prepareWishes();

    await moveItemsToCollection(context, [wish.id], collectionId);

    expect(await selectOwnedSets(context.database)).toEqual([
      { ...wish, collectionId, notes: 'Birthday\nOn sale' },
    ]);
    expect(await listAllPhotos(context.database)).toEqual([{ ...photo, ownerId: wish.id }]);
  });

  test('does not change its owned copies or its other wishes', async () => {
    const { collectionId, wish } = await prepareWishes();
    const ownedCopy = await addSet(context, '10281-1', { collectionId });
    const otherWish = await addSet(context, '21325-1', { buildState: 'wanted', collectionId });

    await moveItemsToCollection(context, [wish.id], collectionId);

    expect(await listOwnedSetsByIds(context.database, [ownedCopy.id, otherWish.id])).toEqual([
      ownedCopy,
      otherWish,
    ]);
  });

  test('can be undone', async () => {
    const { collectionId, wish, duplicate, photo } = await prepareWishes();

    await undoItemMove(context, await moveItemsToCollection(context, [wish.id], collectionId));

    expect(await selectOwnedSets(context.database)).toEqual([wish, duplicate]);
    expect(await listAllPhotos(context.database)).toEqual([photo]);
  });
});

test('undoing a move returns each item to its own location', async () => {
  const ownedSet = await addSet(context, '10281-1', { locationId: await addLocation(context, 'Shelf B') });
  const minifig = await addMinifig(context, 'Pilot');
  const move = await moveItemsToLocation(
    context,
    [ownedSet.id, minifig.id],
    await addLocation(context, 'Bin 3'),
  );

  await undoItemMove(context, move);

  const items = await listItems(context.database, {}, 'name');
  expect(items.map(({ locationName }) => locationName)).toEqual(['Shelf B', null]);
});

test.each([
  ['gets today as its built date', null, '2027-01-10'],
  ['keeps an existing built date', '2020-05-01', '2020-05-01'],
])('a set that becomes built %s', async (_description, builtAt, expectedDate) => {
  const { id } = await addSet(context, '10281-1', { buildState: 'disassembled', builtAt });

  await setItemsBuildState(context, [id], 'built');

  expect(await findOwnedSet(context.database, id)).toMatchObject({
    buildState: 'built',
    builtAt: expectedDate,
  });
});

test('undoing a deletion restores the set, its checklist and its photo', async () => {
  const ownedSet = await addSet(context, '21325-1', { notes: 'Gift' });
  const photo = await addPhoto(context, ownedSet.id);

  await undoItemDeletion(context, await deleteItems(context, [ownedSet.id]));

  expect(await findOwnedSet(context.database, ownedSet.id)).toEqual(ownedSet);
  expect(await listMinifigChecks(context.database, [ownedSet.id])).toHaveLength(4);
  expect(await listAllPhotos(context.database)).toEqual([photo]);
  expect(await context.files.getInfo(getPhotoUri(context, photo.filePath))).not.toBeNull();
});

test('finalizing a deletion removes the photo file', async () => {
  const { id } = await addSet(context, '10281-1');
  const photo = await addPhoto(context, id);

  await finalizeItemDeletion(context, await deleteItems(context, [id]));

  expect(await context.files.getInfo(getPhotoUri(context, photo.filePath))).toBeNull();
});

test('marking a wish as owned converts the same row and resets its date added', async () => {
  const { id } = await addSet(context, '21325-1', {
    buildState: 'wanted',
    createdAt: '2020-01-01T00:00:00.000Z',
  });

  await markSetOwned(context, id);

  expect(await findOwnedSet(context.database, id)).toMatchObject({
    buildState: 'sealed',
    createdAt: getTimestamp(context),
  });
});
