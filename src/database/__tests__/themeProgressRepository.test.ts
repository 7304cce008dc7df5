import { buildSetRecord } from '../../../dev/catalog-server/bundleFactory';
import { launchWithCatalog } from '../../../test/catalogFixtures';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { addCollection, addSet } from '../../../test/factories';
import type { OwnershipFilter } from '../../domain/catalogListing';
import { listChildThemes, searchThemes } from '../../domain/themeProgress';
import { listThemeSets, searchCatalogListings } from '../catalogListingRepository';
import { listThemeProgress } from '../themeProgressRepository';

const HEROES_ID = 1;

function launchWithThemes(): Promise<TestContext> {
  const buildSet = (setNum: string, themeId: number, year: number, numParts: number) =>
    buildSetRecord({ setNum, themeId, year, numParts, imageUrl: `http://localhost/${setNum}.jpg` });
  return launchWithCatalog({
    themes: [
      { id: HEROES_ID, name: 'Heroes', parentId: null },
      { id: 2, name: 'Comics', parentId: HEROES_ID },
      { id: 3, name: 'Vigilantes', parentId: 2 },
      { id: 4, name: 'Castle', parentId: null },
      { id: 5, name: 'Empty', parentId: null },
    ],
    sets: [
      buildSet('100-1', HEROES_ID, 2020, 100),
      buildSet('200-1', 2, 2024, 900),
      buildSet('300-1', 3, 2022, 300),
      buildSet('900-1', 3, 2024, 0),
      buildSet('400-1', 4, 2021, 50),
    ],
  });
}

async function getProgressByName({ database }: TestContext) {
  const themes = await listThemeProgress(database);
  return Object.fromEntries(themes.map((theme) => [theme.name, `${theme.ownedSetCount}/${theme.setCount}`]));
}

async function listSetNums({ database }: TestContext, filter: OwnershipFilter, offset = 0, limit = -1) {
  return (await listThemeSets(database, HEROES_ID, filter, { offset, limit })).map(({ setNum }) => setNum);
}

describe('listThemeProgress', () => {
  it('counts a set in its theme and every ancestor, and omits a theme without sets', async () => {
    const context = await launchWithThemes();
    await addSet(context, '300-1');

    expect(await getProgressByName(context)).toEqual({
      Heroes: '1/4',
      Comics: '1/3',
      Vigilantes: '1/2',
      Castle: '0/1',
    });
  });

  it('counts several copies of a set once', async () => {
    const context = await launchWithThemes();
    await addSet(context, '400-1');
    await addSet(context, '400-1', { collectionId: await addCollection(context, 'Kid A') });

    expect(await getProgressByName(context)).toMatchObject({ Castle: '1/1' });
  });

  it('counts neither a wishlisted set nor a custom set', async () => {
    const context = await launchWithThemes();
    await addSet(context, '400-1', { buildState: 'wanted' });
    await addSet(context, 'MOC-1', { themeId: 4 });

    expect(await getProgressByName(context)).toMatchObject({ Castle: '0/1' });
  });

  it('caps the owned count at the total when an owned set left the catalog', async () => {
    const context = await launchWithThemes();
    await addSet(context, '400-1');
    await addSet(context, '401-1', { themeId: 4, isCustom: false });

    expect(await getProgressByName(context)).toMatchObject({ Castle: '1/1' });
  });

  it('takes the picture of the largest owned set, or else of the largest set', async () => {
    const context = await launchWithThemes();
    const getImageUrl = async () =>
      (await listThemeProgress(context.database)).find(({ id }) => id === HEROES_ID)?.imageUrl;
    expect(await getImageUrl()).toBe('http://localhost/200-1.jpg');

    await addSet(context, '100-1');
    await addSet(context, '300-1');

    expect(await getImageUrl()).toBe('http://localhost/300-1.jpg');
  });

  it('orders a theme with an owned set before a larger one', async () => {
    const context = await launchWithThemes();
    await addSet(context, '400-1');

    const rootThemes = listChildThemes(await listThemeProgress(context.database), null);

    expect(rootThemes.map(({ name }) => name)).toEqual(['Castle', 'Heroes']);
  });

  it('gives themes that a search finds at any depth, ignoring case and accents', async () => {
    const themes = await listThemeProgress((await launchWithThemes()).database);

    expect(searchThemes(themes, 'VIGÍL')).toMatchObject([{ name: 'Vigilantes', parentName: 'Comics' }]);
  });
});

describe('listThemeSets', () => {
  it('includes sub-themes, newest first, and the largest first within a year', async () => {
    expect(await listSetNums(await launchWithThemes(), 'all')).toEqual(['200-1', '900-1', '300-1', '100-1']);
  });

  it('returns the requested page', async () => {
    expect(await listSetNums(await launchWithThemes(), 'all', 1, 2)).toEqual(['900-1', '300-1']);
  });

  it('filters by ownership, and treats a wishlisted set as not owned', async () => {
    const context = await launchWithThemes();
    await addSet(context, '300-1');
    await addSet(context, '200-1', { buildState: 'wanted' });

    expect(await listSetNums(context, 'owned')).toEqual(['300-1']);
    expect(await listSetNums(context, 'notOwned')).toEqual(['200-1', '900-1', '100-1']);
  });
});

it('reports a search result as both owned and wishlisted', async () => {
  const context = await createTestContext();
  const collectionId = await addCollection(context, 'Kid A');
  await addSet(context, '10281-1');
  const { id } = await addSet(context, '10281-1', { buildState: 'wanted', collectionId });

  expect(await searchCatalogListings(context.database, 'bonsai tree', 1)).toMatchObject([
    { setNum: '10281-1', isOwned: true, wishlistRows: [{ id, collectionId }] },
  ]);
});
