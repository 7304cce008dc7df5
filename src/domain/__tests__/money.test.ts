import { convertMoney } from '../money';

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
