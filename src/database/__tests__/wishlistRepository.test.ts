import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { addCollection, addSet } from '../../../test/factories';
import { sortWishlist, sumRetailPrices } from '../../domain/wishlist';
import { getToday } from '../../services/AppContext';
import { listWishlistEntries } from '../wishlistRepository';

/** Each set is added one day after the previous one. */
async function launchWithWishlist(setNums: readonly string[]): Promise<TestContext> {
  const context = await createTestContext();
  for (const [index, setNum] of setNums.entries()) {
    await addSet(context, setNum, { buildState: 'wanted', createdAt: `2027-01-0${index + 1}T00:00:00.000Z` });
  }
  return context;
}

it.each([
  ['retirement', ['Tree House', 'Boutique Hotel', 'Bonsai Tree', 'Set MOC-1', 'Medieval Blacksmith']],
  ['price', ['Bonsai Tree', 'Medieval Blacksmith', 'Boutique Hotel', 'Tree House', 'Set MOC-1']],
  ['name', ['Bonsai Tree', 'Boutique Hotel', 'Medieval Blacksmith', 'Set MOC-1', 'Tree House']],
  ['dateAdded', ['Tree House', 'Bonsai Tree', 'Boutique Hotel', 'Set MOC-1', 'Medieval Blacksmith']],
] as const)('sorts by %s', async (sort, expectedNames) => {
  const context = await launchWithWishlist(['21325-1', 'MOC-1', '10297-1', '10281-1', '21318-1']);

  const entries = await listWishlistEntries(context.database, null, 'USD');

  expect(sortWishlist(entries, sort, getToday(context)).map(({ name }) => name)).toEqual(expectedNames);
});

it("lists only one collection's wishes", async () => {
  const context = await launchWithWishlist(['21318-1']);
  const collectionId = await addCollection(context, 'Kid A');
  await addSet(context, '10281-1', { buildState: 'wanted', collectionId });

  expect(await listWishlistEntries(context.database, collectionId, 'USD')).toMatchObject([
    { name: 'Bonsai Tree', collectionName: 'Kid A' },
  ]);
});

it.each([
  [[], undefined],
  [['Kid B'], 'Kid B'],
  [['Kid A', 'Kid B', 'Kid C'], 'Kid A'],
])(
  "reports the owning collection of Kid A's wish when %j own a copy",
  async (ownerNames: string[], expectedName) => {
    const context = await createTestContext();
    for (const name of ['Kid B', 'Kid A', 'Kid C']) {
      const collectionId = await addCollection(context, name);
      if (name === 'Kid A') await addSet(context, '10281-1', { buildState: 'wanted', collectionId });
      if (ownerNames.includes(name)) await addSet(context, '10281-1', { collectionId });
    }

    const entries = await listWishlistEntries(context.database, null, 'USD');

    expect(entries.map(({ owningCollection }) => owningCollection?.name)).toEqual([expectedName]);
  },
);

it('sums listed prices exactly', async () => {
  const { database } = await launchWithWishlist(['10281-1', '21318-1']);

  expect(sumRetailPrices(await listWishlistEntries(database, null, 'GBP'))).toEqual({
    cents: 4_499 + 21_999,
    currency: 'GBP',
    isApproximate: false,
  });
});

it.each([
  ['converted', ['10281-1'], 'CHF'],
  ['missing', ['10281-1', 'MOC-1'], 'USD'],
])('labels a total with a %s price as approximate', async (_description, setNums, currency) => {
  const { database } = await launchWithWishlist(setNums);

  const total = sumRetailPrices(await listWishlistEntries(database, null, currency));

  expect(total).toMatchObject({ currency, isApproximate: true });
});

it('has no total when no set has a price', async () => {
  const { database } = await launchWithWishlist(['MOC-1']);

  expect(sumRetailPrices(await listWishlistEntries(database, null, 'USD'))).toBeNull();
});
