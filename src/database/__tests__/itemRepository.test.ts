import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { addCollection, addLocation, addMinifig, addSet } from '../../../test/factories';
import type { ItemFilter, ItemSort } from '../../domain/itemList';
import { countSetsByRootTheme, listItems } from '../itemRepository';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function listNames(filter: ItemFilter, sort: ItemSort = 'name') {
  return (await listItems(context.database, filter, sort)).map(({ name }) => name);
}

describe('sorting', () => {
  test('names sort naturally, ignoring case and accents', async () => {
    for (const name of ['tower 10', 'Tower 2', 'Éclair']) await addSet(context, 'X-1', { name });

    expect(await listNames({})).toEqual(['Éclair', 'Tower 2', 'tower 10']);
  });

  test('numbers sort by value, and custom figures come last', async () => {
    await addMinifig(context, 'Custom');
    for (const setNum of ['10281-1', '980-1']) await addSet(context, setNum, { name: setNum });

    expect(await listNames({}, 'number')).toEqual(['980-1', '10281-1', 'Custom']);
  });

  test('years sort newest first', async () => {
    await addSet(context, '75192-1');
    await addSet(context, '10281-1');

    expect(await listNames({}, 'year')).toEqual(['Bonsai Tree', 'Millennium Falcon']);
  });

  test('dates added sort newest first', async () => {
    await addSet(context, '10281-1', { createdAt: '2025-01-01T00:00:00.000Z' });
    await addMinifig(context, 'Pilot', { createdAt: '2026-01-01T00:00:00.000Z' });

    expect(await listNames({}, 'dateAdded')).toEqual(['Pilot', 'Bonsai Tree']);
  });

  test('locations sort by path, and unassigned items come last', async () => {
    await addSet(context, 'X-1', { name: 'Unassigned' });
    for (const path of ['Cellar', 'Attic > Bin 10', 'Attic > Bin 2']) {
      await addSet(context, 'X-1', { name: path, locationId: await addLocation(context, path) });
    }

    expect(await listNames({}, 'location')).toEqual([
      'Attic > Bin 2',
      'Attic > Bin 10',
      'Cellar',
      'Unassigned',
    ]);
  });

  test('consecutive pages of identical copies do not overlap', async () => {
    for (let index = 0; index < 4; index += 1) await addSet(context, '10281-1');

    const pages = await Promise.all(
      [0, 2].map((offset) => listItems(context.database, {}, 'name', { offset, limit: 2 })),
    );

    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(4);
  });
});

describe('filtering', () => {
  test('wishlist rows are never listed', async () => {
    await addSet(context, '10281-1', { buildState: 'wanted' });

    expect(await listNames({})).toEqual([]);
  });

  test('a location includes its descendants', async () => {
    await addSet(context, '10281-1', { locationId: await addLocation(context, 'Attic > Rack > Bin 3') });
    await addSet(context, '75192-1');

    expect(await listNames({ locationId: await addLocation(context, 'Attic') })).toEqual(['Bonsai Tree']);
  });

  test('a top-level theme includes its sub-themes', async () => {
    const nestedSet = await addSet(context, '76139-1');
    const [rootTheme] = await countSetsByRootTheme(context.database, {});
    await addSet(context, '10281-1');

    expect(await listNames({ themeId: rootTheme?.themeId })).toEqual([nestedSet.name]);
  });

  test('a collection excludes the items of other collections', async () => {
    await addSet(context, '10281-1');
    await addSet(context, '75192-1', { collectionId: await addCollection(context, 'Kid A') });

    expect(await listNames({ collectionId: context.collectionId })).toEqual(['Bonsai Tree']);
  });
});

describe('searching', () => {
  beforeEach(async () => {
    await addSet(context, '10281-1', {
      notes: 'From Grand-père',
      locationId: await addLocation(context, 'Attic > Bin 3'),
    });
    await addSet(context, '75192-1', { locationId: await addLocation(context, 'Attic > Bin 30') });
  });

  test.each([
    ['name words in any order', 'TREE bonsai', 'Bonsai Tree'],
    ['a number', '#75192', 'Millennium Falcon'],
    ['a theme', 'star wars', 'Millennium Falcon'],
    ['notes without accents or punctuation', 'grandpere', 'Bonsai Tree'],
    ['a location path with a whole number', 'attic bin 3', 'Bonsai Tree'],
    ['a minifigure inside the set', 'chewbacca', 'Millennium Falcon'],
  ])('finds a set by %s', async (_description, searchQuery, expectedName) => {
    expect(await listNames({ searchQuery })).toEqual([expectedName]);
  });

  test('an item whose name matches precedes a set that contains a match', async () => {
    await addMinifig(context, 'Young Chewbacca');

    expect(await listNames({ searchQuery: 'chewbacca' })).toEqual(['Young Chewbacca', 'Millennium Falcon']);
  });

  test('a set that matches only through a minifigure names that figure', async () => {
    const [item] = await listItems(context.database, { searchQuery: 'chewbacca' }, 'name');

    expect(item?.matchedMinifigName).toContain('Chewbacca');
  });

  test.each([
    ['its notes', async () => ({ notes: 'Chewbacca is loose' })],
    ['its location', async () => ({ locationId: await addLocation(context, 'Chewbacca shelf') })],
  ])('a set that also matches through %s names no figure', async (_description, createFields) => {
    const { id } = await addSet(context, '75192-1', await createFields());

    expect(await listItems(context.database, { ids: [id], searchQuery: 'chewbacca' }, 'name')).toMatchObject([
      { matchedMinifigName: null },
    ]);
  });

  test('SQL and pattern characters in a query are text', async () => {
    expect(await listNames({ searchQuery: "z*' OR 1=1 --" })).toEqual([]);
  });
});
