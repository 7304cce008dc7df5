import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation } from '../../../../test/factories';
import { listLocationPaths } from '../../../../test/locationQueries';
import { listLocations } from '../../../database/locationRepository';
import { createLocations, moveLocation, reorderLocations, updateLocation } from '../editLocations';
import { resolveLocationPaths } from '../resolveLocationPaths';

let context: TestContext;
let atticId: string;

beforeEach(async () => {
  context = await createTestContext();
  atticId = await addLocation(context, 'Attic');
});

function createRoots(...names: string[]) {
  return createLocations(context, { parentId: null, names, icon: 'box' });
}

describe('createLocations', () => {
  test('siblings sort naturally', async () => {
    await createRoots('Bin 10', ' Bin 2 ');

    expect(await listLocationPaths(context)).toEqual(['Attic', 'Bin 2', 'Bin 10']);
  });

  test('a name may repeat under another parent', async () => {
    await createLocations(context, { parentId: atticId, names: ['Attic'], icon: 'box' });

    expect(await listLocationPaths(context)).toEqual(['Attic', 'Attic › Attic']);
  });

  test.each([
    ['nameRequired', '  '],
    ['nameTooLong', 'a'.repeat(121)],
    ['nameTaken', ' ATTIC'],
    ['nameHasSeparator', 'Attic > Bin'],
  ])('returns %s and creates none of the names', async (expectedError, name) => {
    expect(await createRoots('Cellar', name)).toBe(expectedError);
    expect(await listLocationPaths(context)).toEqual(['Attic']);
  });
});

describe('updateLocation', () => {
  test('changes the name and the icon, and so the paths of descendants', async () => {
    await addLocation(context, 'Attic > Bin');

    await updateLocation(context, { id: atticId, name: 'Loft', icon: 'home' });

    expect(await listLocationPaths(context)).toEqual(['Loft', 'Loft › Bin']);
    expect(await listLocations(context.database)).toContainEqual(
      expect.objectContaining({ id: atticId, icon: 'home' }),
    );
  });

  test('accepts a change of case', async () => {
    expect(await updateLocation(context, { id: atticId, name: 'ATTIC', icon: 'box' })).toBeNull();
  });

  test("refuses a sibling's name", async () => {
    await createRoots('Cellar');

    expect(await updateLocation(context, { id: atticId, name: 'cellar', icon: 'box' })).toBe('nameTaken');
  });
});

describe('moveLocation', () => {
  test('descendants move with the location', async () => {
    await addLocation(context, 'Attic > Bin');

    await moveLocation(context, { id: atticId, parentId: await addLocation(context, 'House') });

    expect(await listLocationPaths(context)).toEqual(['House', 'House › Attic', 'House › Attic › Bin']);
  });

  test.each(['Attic', 'Attic > Rack > Bin'])('refuses %s as the parent of Attic', async (parentPath) => {
    const parentId = await addLocation(context, parentPath);

    expect(await moveLocation(context, { id: atticId, parentId })).toBe('cyclicParent');
  });

  test('refuses a parent that has a child of the same name', async () => {
    const id = await addLocation(context, 'Cellar > attic');

    expect(await moveLocation(context, { id, parentId: null })).toBe('nameTaken');
  });

  test('accepts the current parent', async () => {
    expect(await moveLocation(context, { id: atticId, parentId: null })).toBeNull();
  });
});

describe('reorderLocations', () => {
  beforeEach(async () => {
    const orderedIds = [await addLocation(context, 'Cellar'), atticId];
    await reorderLocations(context, { parentId: null, orderedIds });
  });

  test('a new sibling follows those that were reordered', async () => {
    await createRoots('Annex');

    expect(await listLocationPaths(context)).toEqual(['Cellar', 'Attic', 'Annex']);
  });

  test('a sibling from a typed path follows those that were reordered', async () => {
    await addLocation(context, 'Annex');

    expect(await listLocationPaths(context)).toEqual(['Cellar', 'Attic', 'Annex']);
  });

  test('a null order restores the order by name', async () => {
    await reorderLocations(context, { parentId: null, orderedIds: null });

    expect(await listLocationPaths(context)).toEqual(['Attic', 'Cellar']);
  });
});

test('resolveLocationPaths reuses locations ignoring case, and creates each missing one once', async () => {
  const { locationIds } = await context.database.runTransaction((transaction) =>
    resolveLocationPaths(context, transaction, [['attic'], [], ['ATTIC', 'Bin'], ['Attic', 'bin']]),
  );

  expect(locationIds).toEqual([atticId, null, expect.any(String), locationIds[2]]);
  expect(await listLocationPaths(context)).toEqual(['Attic', 'Attic › Bin']);
});
