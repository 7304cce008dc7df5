import { createTestContext, createTestServices } from '../../../../test/createTestContext';
import { addCollection, addPhoto, addSet } from '../../../../test/factories';
import { createTemporaryDirectory } from '../../../../test/setup/createTemporaryDirectory';
import { selectOwnedSets } from '../../../database/ownedSetRepository';
import { getPhotoUri } from '../../photos/photoFiles';
import { deleteCollection } from '../collectionService';

test.each([
  ['EUR', 'EUR'],
  ['AED', 'USD'],
])('a region with the currency %s starts with %s', async (currencyCode, expectedCurrency) => {
  const directory = createTemporaryDirectory();
  const services = createTestServices(directory);
  services.device.getLocale = () => ({ languageCodes: ['en'], regionCode: null, currencyCode });

  const { settings } = await createTestContext(directory, services);

  expect(settings.getState().currency).toBe(expectedCurrency);
});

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

test.each([
  ['without notes merges into the target’s', '', 1],
  ['with notes is kept', 'From Grandma', 2],
])('a moved duplicate wish %s', async (_description, notes, expectedCount) => {
  const context = await createTestContext();
  const collectionId = await addCollection(context, 'Kid A');
  await addSet(context, '10281-1', { buildState: 'wanted' });
  await addSet(context, '10281-1', { buildState: 'wanted', collectionId, notes });

  await deleteCollection(context, { id: collectionId, targetId: context.collectionId });

  expect(await selectOwnedSets(context.database)).toHaveLength(expectedCount);
});
