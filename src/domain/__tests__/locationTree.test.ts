import type { Location } from '../location';
import {
  buildLocationTree,
  getLocationNode,
  listAncestors,
  listSubtreeIds,
  searchLocations,
} from '../locationTree';

function buildLocation(name: string, parentId: string | null = null): Location {
  return { id: name, name, parentId, icon: 'box', sortOrder: 0, lastCheckedAt: null };
}

const tree = buildLocationTree(
  [
    buildLocation('Attic'),
    buildLocation('Bin 3', 'Étagère'),
    buildLocation('Bin 30', 'Étagère'),
    buildLocation('Cellar'),
    buildLocation('Étagère', 'Attic'),
  ],
  [
    { locationId: 'Attic', setCount: 1, minifigCount: 0 },
    { locationId: 'Bin 3', setCount: 2, minifigCount: 4 },
    { locationId: null, setCount: 7, minifigCount: 0 },
  ],
);

test('nodes are in depth-first order, with their paths', () => {
  expect(tree.nodes.map(({ path }) => path)).toEqual([
    'Attic',
    'Attic › Étagère',
    'Attic › Étagère › Bin 3',
    'Attic › Étagère › Bin 30',
    'Cellar',
  ]);
});

test('counts include descendants, and the direct count does not', () => {
  expect(getLocationNode(tree, 'Attic')).toMatchObject({ setCount: 3, minifigCount: 4, directItemCount: 1 });
});

test('items without a location are counted as unassigned', () => {
  expect(tree.unassignedCounts).toMatchObject({ setCount: 7, minifigCount: 0 });
});

test('ancestors start at the root', () => {
  const ancestors = listAncestors(tree, getLocationNode(tree, 'Bin 3'));

  expect(ancestors.map(({ name }) => name)).toEqual(['Attic', 'Étagère']);
});

test('a subtree includes its root', () => {
  expect(listSubtreeIds(getLocationNode(tree, 'Étagère'))).toEqual(['Étagère', 'Bin 3', 'Bin 30']);
});

test('a search matches words of the path in any order, without accents', () => {
  expect(searchLocations(tree.nodes, 'bin etagere').map(({ name }) => name)).toEqual(['Bin 3', 'Bin 30']);
});

test('counts reach the root through 20,000 levels', () => {
  const locations = Array.from({ length: 20_000 }, (_, index) =>
    buildLocation(`${index}`, index === 0 ? null : `${index - 1}`),
  );

  const { roots } = buildLocationTree(locations, [{ locationId: '19999', setCount: 1, minifigCount: 0 }]);

  expect(roots.map(({ setCount }) => setCount)).toEqual([1]);
});
