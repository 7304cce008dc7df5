import { getTranslator } from '..';
import { de } from '../de';
import { en } from '../en';
import { es } from '../es';
import { createFormatters } from '../formatters';
import { fr } from '../fr';

function flattenStrings(strings: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(strings: object) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]),
  );
}

describe.each(Object.entries({ de, es, fr }))('%s', (_language, strings) => {
  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(strings)).toStrictEqual(getPlaceholdersByKey(en));
  });

  test('has no empty string', () => {
    expect(flattenStrings(strings).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test.each([
  ['en', 0, '0 pieces'],
  ['fr', 0, '0 pièce'],
  ['de', 7541, '7.541 Teile'],
  ['es', 1_000_000, '1.000.000 piezas'],
] as const)('the plural and number format of %s apply to %d', (language, count, expected) => {
  expect(getTranslator(language)('common.pieceCount', { count })).toBe(expected);
});

test.each([
  ['en', 17_999, '€179.99'],
  ['en', 10_000, '€100'],
  ['de', 17_999, '179,99\u00a0€'],
] as const)('%s formats %d cents as %s', (language, cents, expected) => {
  expect(createFormatters(language).formatMoney({ cents, currency: 'EUR' })).toBe(expected);
});

test('dates follow the language', () => {
  expect(createFormatters('fr').formatLongDate('2027-01-10')).toBe('10 janvier 2027');
});
