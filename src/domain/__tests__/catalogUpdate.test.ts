import { isCatalogCheckDue } from '../catalogUpdate';

it.each([
  [null, true],
  ['2027-01-03T12:00:00.000Z', true],
  ['2027-01-03T12:00:00.001Z', false],
  ['2027-01-10T12:00:00.000Z', false],
  ['2030-01-01T00:00:00.000Z', true],
])(
  'with lastCatalogUpdate %s, a check on 10 January 2027 at noon is due: %s',
  (lastCatalogUpdate, expected) => {
    expect(isCatalogCheckDue(lastCatalogUpdate, new Date('2027-01-10T12:00:00Z'))).toBe(expected);
  },
);
