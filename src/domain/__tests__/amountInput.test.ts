import fc from 'fast-check';
import { formatAmountInput, parseAmountInput } from '../amountInput';
import { MAX_AMOUNT_CENTS } from '../limits';
import { LANGUAGES } from '../settings';

describe('parseAmountInput', () => {
  it.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    ['49.99', 4_999],
    ['49,99', 4_999],
    [' 12,5 ', 1_250],
    ['.5', 50],
    ['7,', 700],
    ['1.15', 115],
    ['9999999.99', MAX_AMOUNT_CENTS],
  ])('reads "%s" as %s cents', (input, cents) => {
    expect(parseAmountInput(input)).toEqual({ status: 'valid', cents });
  });

  it.each([
    ['1.999', 'amountTooPrecise'],
    ['1,299', 'amountTooPrecise'],
    ['-5', 'amountNegative'],
    ['−0,50', 'amountNegative'],
    ['10000000', 'amountTooLarge'],
    ['9'.repeat(400), 'amountTooLarge'],
    ['1,299.00', 'amountInvalid'],
    ['1e3', 'amountInvalid'],
    ['.', 'amountInvalid'],
    ['-', 'amountInvalid'],
  ])('rejects case %# with its error', (input, error) => {
    expect(parseAmountInput(input)).toEqual({ status: 'invalid', error });
  });

  it('accepts only whole cents within the limit', () => {
    const inputs = fc.string({ unit: fc.constantFrom(...'0123456789.,- e') });
    const property = fc.property(inputs, (input) => {
      const amount = parseAmountInput(input);
      const cents = amount.status === 'valid' ? (amount.cents ?? 0) : 0;
      expect(Number.isInteger(cents) && cents >= 0 && cents <= MAX_AMOUNT_CENTS).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('formatAmountInput', () => {
  it('uses the decimal separator of the language, and omits zero decimals', () => {
    const texts = [
      formatAmountInput(1_250, 'en'),
      formatAmountInput(1_250, 'de'),
      formatAmountInput(10_000, 'fr'),
    ];
    expect(texts).toEqual(['12.50', '12,50', '100']);
  });

  it('round-trips every amount in every language', () => {
    const amounts = fc.option(fc.nat(MAX_AMOUNT_CENTS));
    const property = fc.property(amounts, fc.constantFrom(...LANGUAGES), (cents, language) => {
      expect(parseAmountInput(formatAmountInput(cents, language))).toEqual({ status: 'valid', cents });
    });
    fc.assert(property, { seed: 1 });
  });
});
