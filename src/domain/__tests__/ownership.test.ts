import { selectListedGroups } from '../ownership';

function listGroupNames(collectionNames: string): string {
  const groups = [...collectionNames].map((collectionName, index) => ({
    collectionName,
    locationId: `${index}`,
    copyCount: 1,
  }));
  return selectListedGroups(groups)
    .map(({ collectionName }) => collectionName)
    .join('');
}

test('many locations in one collection do not hide another collection', () => {
  expect(listGroupNames('AAAAAAAB')).toBe('AAAB');
});

test('every collection is listed, also past the limit', () => {
  expect(listGroupNames('AABCDEE')).toBe('ABCDE');
});
