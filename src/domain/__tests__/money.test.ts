import { convertMoney, roundApproximateAmount } from '../money';

const RATES = { EUR: 1, USD: 1.1, GBP: 0.85 };

describe('convertMoney', () => {
  it('keeps an amount exact in its own currency, even without a rate', () => {
    expect(convertMoney({ cents: 999, currency: 'ARS' }, 'ARS', RATES)).toEqual({
      cents: 999,
      currency: 'ARS',
      isApproximate: false,
    });
  });

  it('converts through the euro to approximate whole cents', () => {
    expect(convertMoney({ cents: 1_000, currency: 'USD' }, 'GBP', RATES)).toEqual({
      cents: 773,
      currency: 'GBP',
      isApproximate: true,
    });
  });

  it.each([
    ['ARS', 'USD'],
    ['USD', 'ARS'],
  ])('returns null from %s to %s, for which a rate is missing', (source, target) => {
    expect(convertMoney({ cents: 100, currency: source }, target, RATES)).toBeNull();
  });
});

describe('roundApproximateAmount', () => {
  it.each([
    [1_049, true, 1_000],
    [-2_151, true, -2_200],
    [949, true, 949],
    [1_049, false, 1_049],
  ])('turns %i cents with isApproximate %s into %i', (cents, isApproximate, expectedCents) => {
    expect(roundApproximateAmount({ cents, currency: 'USD', isApproximate }).cents).toBe(expectedCents);
  });
});
