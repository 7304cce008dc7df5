import type { OwnedSet } from '../item';
import { MAX_NOTES_LENGTH } from '../limits';
import { buildOwnedSet, getCustomSetIdentity } from '../ownedItemFactory';
import { mergeWishes } from '../wishMerge';

function buildWish(fields: Partial<OwnedSet>): OwnedSet {
  return buildOwnedSet(getCustomSetIdentity('MOC42-1', 'Lighthouse'), {
    id: 'wish',
    collectionId: 'collection',
    currency: 'USD',
    createdAt: '2027-01-10T00:00:00.000Z',
    buildState: 'wanted',
    ...fields,
  });
}

test.each<[string, Partial<OwnedSet>, Partial<OwnedSet>, Partial<OwnedSet>]>([
  ['joins different notes', { notes: 'Birthday' }, { notes: 'On sale' }, { notes: 'Birthday\nOn sale' }],
  ['does not repeat equal notes', { notes: 'Birthday' }, { notes: 'Birthday' }, { notes: 'Birthday' }],
  [
    'keeps both gift flags',
    { isFavorite: true },
    { isReserved: true },
    { isFavorite: true, isReserved: true },
  ],
  ['fills empty fields', { year: 2020 }, { numParts: 0 }, { year: 2020, numParts: 0 }],
  [
    'takes an amount with its currency',
    {},
    { pricePaidCents: 500, currency: 'EUR' },
    { pricePaidCents: 500, currency: 'EUR' },
  ],
])('a merge %s', (_description, fields, duplicateFields, expectedFields) => {
  const duplicate = buildWish({ ...duplicateFields, id: 'duplicate' });

  expect(mergeWishes(buildWish(fields), duplicate)).toEqual(buildWish(expectedFields));
});

test.each<[string, Partial<OwnedSet>, Partial<OwnedSet>]>([
  ['notes that exceed the limit together', { notes: 'x'.repeat(MAX_NOTES_LENGTH) }, { notes: 'y' }],
  ['different names', { name: 'Lighthouse' }, { name: 'Castle' }],
  ['different prices', { pricePaidCents: 0 }, { pricePaidCents: 500 }],
  ['amounts in different currencies', { pricePaidCents: 500 }, { ownValueCents: 500, currency: 'EUR' }],
])('wishes with %s are not merged', (_description, fields, duplicateFields) => {
  expect(mergeWishes(buildWish(fields), buildWish(duplicateFields))).toBeNull();
});
