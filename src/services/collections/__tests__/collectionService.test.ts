import { createTestContext } from '../../../../test/createTestContext';
import { addCollection, addPhoto, addSet } from '../../../../test/factories';
import { selectOwnedSets } from '../../../database/ownedSetRepository';
import { getPhotoUri } from '../../photos/photoFiles';
import { deleteCollection } from '../collectionService';

test('the last collection cannot be deleted', async () => {
  const context = await createTestContext();

  await expect(deleteCollection(context, { id: context.collectionId, targetId: null })).rejects.toThrow(
    'last one',
  );
});

test('deleting a collection with its items removes their photo files', async () => {
  const context = await createTestContext();
  const collectionId = await addCollection(context, 'Kid A');
  const photo = await addPhoto(context, (await addSet(context, '10281-1', { collectionId })).id);

  await deleteCollection(context, { id: collectionId, targetId: null });

  expect(await context.files.getInfo(getPhotoUri(context, photo.filePath))).toBeNull();
});

test('a wish of a deleted collection merges with the target’s wish for the same set', async () => {
  const context = await createTestContext();
  const collectionId = await addCollection(context, 'Kid A');
  await addSet(context, '10281-1', { buildState: 'wanted', notes: 'From Grandma' });
  await addSet(context, '10281-1', { buildState: 'wanted', collectionId, isReserved: true });

  await deleteCollection(context, { id: collectionId, targetId: context.collectionId });

  expect(await selectOwnedSets(context.database)).toMatchObject([
    { collectionId: context.collectionId, notes: 'From Grandma', isReserved: true },
  ]);
});
