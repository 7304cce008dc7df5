import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addMinifig, addSet } from '../../../../test/factories';
import { setTimeZone } from '../../../../test/setup/timeZone';
import { getExchangeRates } from '../../../database/catalog/catalogReferenceRepository';
import { saveOwnedSets } from '../../../database/ownedSetRepository';
import { getYearSummary, listActiveYears } from '../../../database/yearSummaryRepository';
import { listMilestones, selectNextMilestone } from '../../../domain/stats';
import { loadStats } from '../loadStats';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const loadAllStats = () => loadStats(context, {}, 'USD');

describe('stats', () => {
  test('a wishlist row counts nowhere', async () => {
    const expectedStats = await loadAllStats();

    await addSet(context, '75192-1', {
      buildState: 'wanted',
      pricePaidCents: 100,
      locationId: await addLocation(context, 'Attic'),
    });

    expect(await loadAllStats()).toEqual(expectedStats);
  });

  test('the counts cover sets, pieces, contained and loose figures, states and themes', async () => {
    await addSet(context, '21325-1', { buildState: 'built' });
    await addSet(context, '10281-1');
    await addSet(context, '10281-1');
    await addMinifig(context, 'Pilot');

    expect(await loadAllStats()).toMatchObject({
      totals: { setCount: 3, pieceCount: 2164 + 2 * 878, minifigCount: 1 },
      containedMinifigCount: 4,
      setCountByBuildState: { built: 1, sealed: 2, disassembled: 0, storage: 0 },
      topThemes: [{ setCount: 2 }, { setCount: 1 }],
    });
  });

  test('one collection excludes the others', async () => {
    await addSet(context, '10281-1');
    await addSet(context, '75192-1', { collectionId: await addCollection(context, 'Kid A') });

    const { totals } = await loadStats(context, { collectionId: context.collectionId }, 'USD');

    expect(totals.pieceCount).toBe(878);
  });

  test('the contained figures exclude other collections, and a set that moved to the wishlist', async () => {
    await addSet(context, '21325-1');
    await addSet(context, '75192-1', { collectionId: await addCollection(context, 'Kid A') });
    await saveOwnedSets(context.database, [{ ...(await addSet(context, '21325-1')), buildState: 'wanted' }]);

    const stats = await loadStats(context, { collectionId: context.collectionId }, 'USD');

    expect(stats.containedMinifigCount).toBe(4);
  });

  test('totals convert each currency, and the gain covers only items with both amounts', async () => {
    const { USD: usdPerEur = NaN } = await getExchangeRates(context.database);
    await addSet(context, 'A-1', { pricePaidCents: 10_000, ownValueCents: 13_000 });
    await addSet(context, 'B-1', { pricePaidCents: 10_000, currency: 'EUR' });

    expect((await loadAllStats()).totals).toMatchObject({
      paid: { cents: 10_000 + Math.round(10_000 * usdPerEur), isApproximate: true },
      value: { cents: 13_000, isApproximate: false },
      gain: { cents: 3_000, ratio: 0.3 },
      unvaluedItemCount: 1,
    });
  });

  test('a price without an exchange rate is counted and left out of the total', async () => {
    await addSet(context, 'A-1', { pricePaidCents: 10_000, currency: 'AED' });

    expect((await loadAllStats()).totals).toMatchObject({ paid: { cents: 0 }, unconvertedPriceCount: 1 });
  });

  test('the fullest location is the one with the most items directly in it', async () => {
    const locationId = await addLocation(context, 'Attic > Bin 3');
    await addSet(context, 'A-1', { locationId });
    await addMinifig(context, 'Pilot', { locationId });
    await addSet(context, 'B-1', { locationId: await addLocation(context, 'Attic') });

    expect((await loadAllStats()).fullestLocation).toEqual({ locationId, itemCount: 2 });
  });

  test('the value history accumulates by purchase date, or else by date added', async () => {
    await addSet(context, 'A-1', { purchaseDate: '2026-03-15', pricePaidCents: 100, ownValueCents: 300 });
    await addSet(context, 'B-1', { createdAt: '2026-07-15T12:00:00.000Z', pricePaidCents: 50 });

    expect((await loadAllStats()).valueHistory).toEqual([
      { month: '2026-02', paidCents: 0, valueCents: 0 },
      { month: '2026-03', paidCents: 100, valueCents: 300 },
      { month: '2026-07', paidCents: 150, valueCents: 300 },
      { month: '2027-01', paidCents: 150, valueCents: 300 },
    ]);
  });

  test('each highlight names its own item', async () => {
    await addSet(context, 'A-1', { name: 'largest', numParts: 900, year: 2020 });
    await addSet(context, 'B-1', { name: 'oldest', numParts: 10, year: 1980 });
    await addSet(context, 'C-1', { name: 'mostValuable', pricePaidCents: 900, ownValueCents: 1_000 });
    await addMinifig(context, 'bestGain', { pricePaidCents: 0, ownValueCents: 500 });

    const { highlights } = await loadAllStats();

    expect(highlights.map(({ item }) => item.name)).toEqual([
      'largest',
      'oldest',
      'mostValuable',
      'bestGain',
    ]);
  });

  test('a highlight has the amounts of its item', async () => {
    await addSet(context, 'A-1', { pricePaidCents: 100, ownValueCents: 200 });
    await addSet(context, 'B-1', { pricePaidCents: 900, ownValueCents: 950 });

    expect((await loadAllStats()).highlights).toMatchObject([
      { kind: 'mostValuable', paid: { cents: 900 }, value: { cents: 950, isApproximate: false } },
      { kind: 'bestGain', paid: { cents: 100 }, value: { cents: 200, isApproximate: false } },
    ]);
  });

  test.each([
    [{ setCount: 10, pieceCount: 100 }, 50],
    [{ setCount: 12, pieceCount: 9_000 }, 10_000],
    [{ setCount: 500, pieceCount: 50_000 }, undefined],
  ])('the next milestone at %j is %s', (totals, expectedTarget) => {
    expect(selectNextMilestone(listMilestones(totals))?.target).toBe(expectedTarget);
  });
});

describe('year summary', () => {
  describe.each(['Pacific/Honolulu', 'Pacific/Auckland'])('in %s', (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
      ['31 December', '2025-12-31T23:30', 2025, 11],
      ['1 January', '2026-01-01T00:30', 2026, 0],
    ])(
      'a set added on %s belongs to its local year and month',
      async (_date, localTime, year, monthIndex) => {
        await addSet(context, '10281-1', {
          createdAt: new Date(localTime).toISOString(),
        });

        expect((await getYearSummary(context.database, {}, year)).addedSetCountByMonth[monthIndex]).toBe(1);
        expect(await listActiveYears(context.database, {}, 2027)).toEqual([2027, year]);
      },
    );
  });

  test('the active years are those with an added or a built set', async () => {
    for (const year of [2019, 2022, 2022, 9999])
      await addSet(context, 'A-1', { createdAt: `${year}-06-01T00:00:00.000Z` });
    await addSet(context, 'A-1', { builtAt: '2020-06-01', createdAt: '2019-01-02T00:00:00.000Z' });

    expect(await listActiveYears(context.database, {}, 2027)).toEqual([9999, 2027, 2022, 2020, 2019]);
  });

  test('the biggest build is the largest set built in that year', async () => {
    await addSet(context, '75192-1');
    await addSet(context, '71043-1', { buildState: 'built', builtAt: '2026-12-31' });
    await addSet(context, '10281-1', { buildState: 'built', builtAt: '2027-01-01' });

    expect(await getYearSummary(context.database, {}, 2027)).toMatchObject({
      addedSetCount: 3,
      builtSetCount: 1,
      biggestBuild: { name: 'Bonsai Tree' },
    });
  });
});
