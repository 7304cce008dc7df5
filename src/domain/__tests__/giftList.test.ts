import fc from 'fast-check';
import { paginateGiftEntries } from '../giftList';

const createRange = (length: number) => Array.from({ length }, (_, index) => index);

it.each([
  [1, [1]],
  [10, [10]],
  [11, [6, 5]],
  [60, [10, 10, 10, 10, 10, 10]],
])('splits %i entries into pages of %j', (entryCount, expectedLengths) => {
  expect(paginateGiftEntries(createRange(entryCount)).map(({ length }) => length)).toEqual(expectedLengths);
});

it('keeps every entry in order, on pages of 1 to 10', () => {
  fc.assert(
    fc.property(fc.nat(500), (entryCount) => {
      const pages = paginateGiftEntries(createRange(entryCount));

      expect(pages.flat()).toEqual(createRange(entryCount));
      expect(pages.filter(({ length }) => length < 1 || length > 10)).toEqual([]);
    }),
    { seed: 1 },
  );
});
