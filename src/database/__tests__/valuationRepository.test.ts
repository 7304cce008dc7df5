import { createTestContext } from '../../../test/createTestContext';
import { addCollection, addMinifig, addSet } from '../../../test/factories';
import type { OwnedSet } from '../../domain/item';
import { getItemValuation, getValueTotals } from '../valuationRepository';

// In the sample catalog, EUR 1 is USD 1.10 and ARS has no rate. 21325-1 resells at USD 302 sealed and 184
// used, and 10281-1 has only a sealed estimate, USD 70.

async function valuateSet(setNum: string, fields: Partial<OwnedSet>, currency = 'USD') {
  const context = await createTestContext();
  const { id } = await addSet(context, setNum, { currency: 'USD', ...fields });
  return getItemValuation(context.database, id, currency);
}

describe('getItemValuation', () => {
  it.each([
    ['21325-1', 'sealed', 30_200],
    ['21325-1', 'built', 18_400],
    ['21325-1', 'storage', 18_400],
    ['10281-1', 'built', 7_000],
  ] as const)('estimates %s, %s, at %i cents', async (setNum, buildState, cents) => {
    expect(await valuateSet(setNum, { buildState })).toMatchObject({
      value: { cents, isApproximate: true },
      isOwnValue: false,
    });
  });

  it('prefers an own value, even of 0, and still reports the estimate', async () => {
    expect(await valuateSet('21325-1', { ownValueCents: 0 })).toMatchObject({
      value: { cents: 0, isApproximate: false },
      estimate: { cents: 30_200 },
      isOwnValue: true,
    });
  });

  it('distinguishes a price of 0 from no price', async () => {
    expect((await valuateSet('10281-1', { pricePaidCents: 0 }))?.paid?.cents).toBe(0);
    expect((await valuateSet('10281-1', { pricePaidCents: null }))?.paid).toBeNull();
  });

  it('converts an amount from the currency in which it was entered', async () => {
    const valuation = await valuateSet('10281-1', { currency: 'EUR', pricePaidCents: 10_000 });
    expect(valuation?.paid).toEqual({ cents: 11_000, currency: 'USD', isApproximate: true });
  });

  it('does not replace an own value that has no rate with the estimate', async () => {
    const valuation = await valuateSet('10281-1', {
      currency: 'ARS',
      pricePaidCents: 100,
      ownValueCents: 200,
    });
    expect(valuation).toMatchObject({ paid: null, value: null });
  });

  it('keeps amounts in a display currency that has no rate, and drops the estimate', async () => {
    const valuation = await valuateSet('10281-1', { currency: 'ARS', pricePaidCents: 100 }, 'ARS');
    expect(valuation).toMatchObject({ paid: { cents: 100, isApproximate: false }, value: null });
  });

  it('returns null for a wishlist row', async () => {
    expect(await valuateSet('10281-1', { buildState: 'wanted' })).toBeNull();
  });
});

describe('getValueTotals', () => {
  it('converts mixed currencies before it sums them', async () => {
    const context = await createTestContext();
    await addSet(context, '10281-1', { currency: 'USD', pricePaidCents: 5_000, ownValueCents: 6_000 });
    await addMinifig(context, 'Knight', { currency: 'EUR', pricePaidCents: 1_000, ownValueCents: 2_000 });

    expect(await getValueTotals(context.database, {}, 'USD')).toMatchObject({
      setCount: 1,
      minifigCount: 1,
      paid: { cents: 6_100, isApproximate: true },
      value: { cents: 8_200, isApproximate: true },
      gain: { cents: 2_100, isApproximate: true },
    });
  });

  it('limits the gain to items with both sides, and counts those without a value', async () => {
    const context = await createTestContext();
    await addSet(context, '10281-1', { pricePaidCents: 10_000, ownValueCents: 13_000 });
    await addSet(context, '21325-1');
    await addSet(context, 'MOC1-1', { pricePaidCents: 900 });
    await addSet(context, 'MOC2-1', { currency: 'ARS', ownValueCents: 900 });

    expect(await getValueTotals(context.database, {}, 'USD')).toMatchObject({
      paid: { cents: 10_900, isApproximate: false },
      value: { cents: 43_200, isApproximate: true },
      gain: { cents: 3_000, ratio: 0.3, isApproximate: false },
      unvaluedItemCount: 2,
    });
  });

  it('excludes wishlist rows and items outside the filter', async () => {
    const context = await createTestContext();
    await addSet(context, '10281-1', { buildState: 'wanted', pricePaidCents: 100 });
    await addSet(context, '21325-1', { collectionId: await addCollection(context, 'Kid A') });

    const totals = await getValueTotals(context.database, { collectionId: context.collectionId }, 'USD');

    expect(totals).toMatchObject({
      setCount: 0,
      pieceCount: 0,
      paid: { cents: 0 },
      value: { cents: 0 },
      gain: null,
    });
  });
});
