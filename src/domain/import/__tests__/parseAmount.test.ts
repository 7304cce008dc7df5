import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../../limits';
import { inferDecimalSeparator, parseCents, splitCurrency } from '../parseAmount';

describe('parseCents', () => {
  it.each([
    ['49.99', 4999],
    ['49,99', 4999],
    ['0', 0],
    ['.5', 50],
    ['49,-', 4900],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1\u202f234,50', 123_450],
    ["1'234.50", 123_450],
    ['25.0000', 2500],
    ['33.333333333', 3333],
  ])('reads %s', (text, expectedCents) => {
    expect(parseCents(text, null)).toBe(expectedCents);
  });

  it.each(['-5', '(5)', 'abc', '1.2.3', '12.3456', '10-20', '10000000', '.'])('rejects %s', (text) => {
    expect(parseCents(text, null)).toBeNull();
  });

  it('does not choose between the two readings of 1.234', () => {
    expect(parseCents('1.234', null)).toBe('ambiguous');
  });

  it('applies the separator to an amount with two readings', () => {
    expect([parseCents('1.234', ','), parseCents('1.234', '.')]).toEqual([123_400, null]);
  });

  it('reads back any amount as each language writes it', () => {
    const languages = fc.constantFrom('en', 'de', 'es', 'fr', 'de-CH');
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_CENTS), languages, (cents, language) => {
        const text = (cents / 100).toLocaleString(language, { minimumFractionDigits: 2 });
        expect(parseCents(text, null)).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['4,99', ','],
  ['1,234,567', '.'],
  ['1,234', null],
  ['12', null],
])('infers the decimal separator of %s', (text, expectedSeparator) => {
  expect(inferDecimalSeparator(text)).toBe(expectedSeparator);
});

it.each([
  ['€40.08', '40.08', 'EUR'],
  ['40,08 EUR', '40,08', 'EUR'],
  ['CA$12', '12', 'CAD'],
  ['12 zł', '12', 'PLN'],
  ['Valeur', 'Valeur', undefined],
])('separates the currency from %s', (input, expectedText, expectedCurrency) => {
  const { text, currencies } = splitCurrency(input);
  expect([text, currencies[0]]).toEqual([expectedText, expectedCurrency]);
});
