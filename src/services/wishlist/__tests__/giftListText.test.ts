import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addSet } from '../../../../test/factories';
import { listWishlistEntries } from '../../../database/wishlistRepository';
import { hasSeveralRecipients, listGiftCandidates } from '../../../domain/giftList';
import { createGiftListText } from '../giftListText';

async function createText(context: TestContext, showsPrices = true): Promise<string> {
  const entries = listGiftCandidates(await listWishlistEntries(context.database, null, 'USD'));
  const showsRecipients = hasSeveralRecipients(entries);
  return createGiftListText(context, { title: 'Birthday', entries, showsPrices, showsRecipients });
}

it('lists favorites first, omits reserved sets, and mentions only a near or past retirement', async () => {
  const context = await createTestContext();
  await addSet(context, '10297-1', { buildState: 'wanted' });
  await addSet(context, '21325-1', { buildState: 'wanted' });
  await addSet(context, '21318-1', { buildState: 'wanted', isFavorite: true });
  await addSet(context, '10281-1', { buildState: 'wanted', isFavorite: true, isReserved: true });

  expect((await createText(context)).split('\n')).toEqual([
    'Birthday',
    '',
    '★ Tree House · Set 21318 · $249.99 · Retiring soon · Mar 2027',
    '• Boutique Hotel · Set 10297 · $229.99',
    '• Medieval Blacksmith · Set 21325 · $179.99 · Retired',
    '',
    '★ Favorite · Made with Studshelf',
  ]);
});

it('names the recipients of a list that covers several collections', async () => {
  const context = await createTestContext();
  for (const name of ['Kid A', 'Kid B']) {
    await addSet(context, '10281-1', {
      buildState: 'wanted',
      collectionId: await addCollection(context, name),
    });
  }

  expect(await createText(context, false)).toContain(
    '• Bonsai Tree · Set 10281 · For Kid A\n• Bonsai Tree · Set 10281 · For Kid B\n',
  );
});

it('contains no price paid, note or location', async () => {
  const context = await createTestContext();
  const locationId = await addLocation(context, 'Attic');
  await addSet(context, '10281-1', {
    buildState: 'wanted',
    pricePaidCents: 1_234,
    notes: 'Secret',
    locationId,
  });

  expect(await createText(context)).toBe(
    'Birthday\n\n• Bonsai Tree · Set 10281 · $49.99\n\nMade with Studshelf',
  );
});
