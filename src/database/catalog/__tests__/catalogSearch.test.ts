import fc from 'fast-check';
import { buildSetRecord, type SetRecord } from '../../../../dev/catalog-server/bundleFactory';
import { launchWithCatalog } from '../../../../test/catalogFixtures';
import { searchCatalogMinifigs } from '../catalogMinifigRepository';
import { searchCatalogSets } from '../catalogSetRepository';

const THEMES = [
  { id: 721, name: 'Icons', parentId: null },
  { id: 1, name: 'Pokémon', parentId: null },
  { id: 2, name: 'Kanto', parentId: 1 },
  { id: 3, name: 'Cars', parentId: null },
];

/** Sets without a `setNum` get a distinct one. */
async function searchSetNames(records: Partial<SetRecord>[], query: string, limit = 50): Promise<string[]> {
  const sets = records.map((fields, index) => buildSetRecord({ setNum: `${90_000 + index}-1`, ...fields }));
  const { database } = await launchWithCatalog({ sets, themes: THEMES });
  return (await searchCatalogSets(database, query, limit)).map(({ name }) => name);
}

describe('searchCatalogSets', () => {
  it.each([
    ['sian', 'Lamborghini Sián'],
    ['XWING', 'X-Wing'],
    ['x wing', 'X-Wing'],
    ['ninja’s', "Ninja's Cart"],
    ['sián lambo', 'Lamborghini Sián'],
    ['pokemon', 'Pikachu'],
    ['kanto pika', 'Pikachu'],
    ['#60201', 'X-Wing'],
    ['60201-1 wing', 'X-Wing'],
  ])('matches "%s" to %s alone', async (query, expected) => {
    const records = [
      { name: 'Lamborghini Sián' },
      { name: 'X-Wing', setNum: '60201-1' },
      { name: "Ninja's Cart", setNum: '6020-1' },
      { name: 'Pikachu', themeId: 2 },
    ];

    expect(await searchSetNames(records, query)).toEqual([expected]);
  });

  it('ranks exact name, prefix, word, theme, substring and 0 pieces in that order', async () => {
    const records = [
      { name: 'Car Keyring', numParts: 0, year: 2026 },
      { name: 'Scarecrow', year: 2025 },
      { name: 'Mack', themeId: 3, year: 2024 },
      { name: 'Race Car', year: 2023 },
      { name: 'Cargo Train', year: 2022 },
      { name: 'Car', year: 2021 },
    ];

    expect(await searchSetNames(records, 'car')).toEqual(records.map(({ name }) => name).reverse());
  });

  it('ranks the exact number first, even with 0 pieces', async () => {
    const records = [
      { name: 'Longer number', setNum: '68480-1' },
      { name: 'Second variant', setNum: '6848-2' },
      { name: 'First variant', setNum: '6848-1', numParts: 0 },
    ];

    expect(await searchSetNames(records, '6848')).toEqual([
      'First variant',
      'Second variant',
      'Longer number',
    ]);
  });

  it('does not treat a word as a set number', async () => {
    const records = [{ name: 'Display Model', setNum: 'BONSAI-1' }, { name: 'Bonsai Tree' }];

    expect(await searchSetNames(records, 'bonsai')).toEqual(['Bonsai Tree', 'Display Model']);
  });

  it('finds an old exact match among a thousand newer prefix matches', async () => {
    const newerRecords = Array.from({ length: 1_000 }, () => ({ name: 'Castle Gate', year: 2026 }));

    expect(await searchSetNames([...newerRecords, { name: 'Castle', year: 1978 }], 'castle', 2)).toEqual([
      'Castle',
      'Castle Gate',
    ]);
  });

  it('requires all words in the same set', async () => {
    expect(await searchSetNames([{ name: 'Red House' }, { name: 'Blue Boat' }], 'red boat')).toEqual([]);
  });

  it.each(['', '  ', '%', '_', "'"])('returns nothing for "%s"', async (query) => {
    expect(await searchSetNames([{ name: 'Bonsai Tree' }], query)).toEqual([]);
  });

  it('accepts any text, of any length', async () => {
    const { database } = await launchWithCatalog();

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.nat(2_000), async (text, repeatCount) => {
        const query = `zzz ${`${text} `.repeat(repeatCount)}`;
        expect(await searchCatalogSets(database, query, 10)).toEqual([]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('searchCatalogMinifigs', () => {
  it.each([
    ['noir film', ['fig-014655']],
    ['FIG-014655', ['fig-014655']],
    ['14655', ['fig-014655']],
    ['detective', ['fig-000002', 'fig-014655']],
  ])('resolves "%s" to %j', async (query, expected) => {
    const minifigs = [
      { figNum: 'fig-014655', name: 'Film Noir Detective', imageUrl: null, barcodes: [] },
      { figNum: 'fig-000002', name: 'Détective, Brown Coat', imageUrl: null, barcodes: [] },
    ];
    const { database } = await launchWithCatalog({ minifigs });

    expect((await searchCatalogMinifigs(database, query, 10)).map(({ figNum }) => figNum)).toEqual(expected);
  });
});
