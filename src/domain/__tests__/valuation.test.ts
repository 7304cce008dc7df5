import { calculateGain } from '../valuation';

function createAmount(cents: number, isApproximate = false) {
  return { cents, currency: 'USD', isApproximate };
}

describe('calculateGain', () => {
  it.each([
    [10_000, 13_000, 3_000, 0.3],
    [10_000, 7_500, -2_500, -0.25],
    [10_000, 0, -10_000, -1],
  ])('compares %i paid with a value of %i', (paidCents, valueCents, cents, ratio) => {
    expect(calculateGain(createAmount(paidCents), createAmount(valueCents))).toEqual({
      ...createAmount(cents),
      ratio,
    });
  });

  it('has no ratio when the price paid is 0', () => {
    expect(calculateGain(createAmount(0), createAmount(500))).toMatchObject({ cents: 500, ratio: null });
  });

  it('is null unless both sides exist', () => {
    expect([calculateGain(null, createAmount(1)), calculateGain(createAmount(1), null)]).toEqual([
      null,
      null,
    ]);
  });

  it('is approximate when either side is', () => {
    expect(calculateGain(createAmount(1, true), createAmount(2))?.isApproximate).toBe(true);
    expect(calculateGain(createAmount(1), createAmount(2, true))?.isApproximate).toBe(true);
  });
});
