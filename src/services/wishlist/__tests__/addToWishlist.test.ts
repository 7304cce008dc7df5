import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addSet } from '../../../../test/factories';
import { findCatalogSet } from '../../../database/catalog/catalogSetRepository';
import { listWishlistEntries } from '../../../database/wishlistRepository';
import { addToWishlist } from '../addToWishlist';
import { requestNoticePermission } from '../requestNoticePermission';

async function addBonsai(context: TestContext, collectionId = context.collectionId) {
  const catalogSet = await findCatalogSet(context.database, '10281-1');
  if (!catalogSet) throw new Error('The sample catalog has no set 10281-1.');
  return addToWishlist(context, { catalogSet, collectionId });
}

it('creates one row for two concurrent additions to a collection', async () => {
  const context = await createTestContext();

  const results = await Promise.all([addBonsai(context), addBonsai(context)]);

  const entries = await listWishlistEntries(context.database, null, 'USD');
  expect(entries).toHaveLength(1);
  expect(results).toEqual([
    { status: 'added', id: entries[0]?.id },
    { status: 'alreadyAdded', id: entries[0]?.id },
  ]);
});

it('adds a set that the collection owns and another collection has on its wishlist', async () => {
  const context = await createTestContext();
  await addSet(context, '10281-1');
  await addBonsai(context, await addCollection(context, 'Kid A'));

  expect(await addBonsai(context)).toMatchObject({ status: 'added' });
});

it.each(['granted', 'denied'] as const)(
  'does not prompt again after the permission is %s',
  async (status) => {
    const context = await createTestContext();
    context.fakes.permissions.answers.notifications = status;

    await requestNoticePermission(context);
    await requestNoticePermission(context);

    expect(context.fakes.permissions.requestedKinds).toEqual(['notifications']);
  },
);

it('resolves when the permission prompt fails', async () => {
  const context = await createTestContext();
  jest.spyOn(context.permissions, 'request').mockRejectedValue(new Error('No activity is available.'));

  await expect(requestNoticePermission(context)).resolves.toBeUndefined();
});
