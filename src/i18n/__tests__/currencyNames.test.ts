import { getCurrencyName } from '../currencyNames';

it.each([
  ['USD', 'en', 'US dollars'],
  ['CHF', 'de', 'Schweizer Franken'],
  ['JPY', 'fr', 'Yens japonais'],
  ['EUR', 'es', 'Euros'],
] as const)('names %s in %s "%s"', (currency, language, expected) => {
  expect(getCurrencyName(currency, language)).toBe(expected);
});
