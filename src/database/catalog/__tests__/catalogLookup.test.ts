import { buildSetRecord } from '../../../../dev/catalog-server/bundleFactory';
import { launchWithCatalog } from '../../../../test/catalogFixtures';
import { findCatalogMinifig, findMinifigsByBarcode, listSetMinifigs } from '../catalogMinifigRepository';
import { findSetsByBarcode, findSetsByNumber } from '../catalogSetRepository';

const SET_NUMBERS = [
  '71045-10',
  '71045-0',
  '71045-2',
  '71045-1',
  '710450-1',
  '030-2',
  '700.1-1',
  '215-2B',
  '215-1',
  'EG00029-1',
];

describe('findSetsByNumber', () => {
  it.each([
    ['71045', ['71045-1', '71045-0', '71045-2', '71045-10']],
    ['71045-1', ['71045-1']],
    [' # 710450 ', ['710450-1']],
    ['030', ['030-2']],
    ['700.1-1', ['700.1-1']],
    ['215-2b', ['215-2B']],
    ['215', ['215-1']],
    ['eg00029', ['EG00029-1']],
    ['71045-99', []],
    ['7104', []],
    ['%', []],
    ['', []],
  ])('resolves "%s" to %j', async (input, expected) => {
    const { database } = await launchWithCatalog({
      sets: SET_NUMBERS.map((setNum) => buildSetRecord({ setNum })),
    });

    expect((await findSetsByNumber(database, input)).map(({ setNum }) => setNum)).toEqual(expected);
  });
});

describe('findSetsByBarcode', () => {
  it.each([
    ['673419340533', '0673419340533'],
    ['0673419340533', '673419340533'],
  ])('matches the scanned UPC %s to the stored %s', async (scannedCode, storedCode) => {
    const { database } = await launchWithCatalog({ sets: [buildSetRecord({ barcodes: [storedCode] })] });

    expect(await findSetsByBarcode(database, scannedCode)).toMatchObject([{ setNum: '10281-1' }]);
  });

  it('returns every set that shares the code, in natural order', async () => {
    const sets = ['10-1', '9-1'].map((setNum) => buildSetRecord({ setNum, barcodes: ['5702016914719'] }));
    const { database } = await launchWithCatalog({ sets });

    expect(await findSetsByBarcode(database, '5702016914719')).toMatchObject([
      { setNum: '9-1' },
      { setNum: '10-1' },
    ]);
  });
});

describe('minifigure lookups', () => {
  const catalog = {
    sets: [
      buildSetRecord({
        minifigs: [
          { figNum: 'fig-1', qty: 1 },
          { figNum: 'fig-2', qty: 3 },
        ],
      }),
    ],
    minifigs: [
      { figNum: 'fig-1', name: 'Knight', imageUrl: null, barcodes: ['6472866'] },
      { figNum: 'fig-2', name: 'Archer', imageUrl: null, barcodes: [] },
    ],
  };

  it('matches a Data Matrix code by its first field', async () => {
    const { database } = await launchWithCatalog(catalog);

    expect(await findMinifigsByBarcode(database, '6472866 249S3 13960369')).toMatchObject([
      { name: 'Knight' },
    ]);
  });

  it('finds a figure by its number, ignoring case and surrounding spaces', async () => {
    const { database } = await launchWithCatalog(catalog);

    expect(await findCatalogMinifig(database, ' FIG-2 ')).toEqual({
      figNum: 'fig-2',
      name: 'Archer',
      imageUrl: null,
    });
  });

  it("lists a set's figures by name, with their quantities", async () => {
    const { database } = await launchWithCatalog(catalog);

    expect(await listSetMinifigs(database, '10281-1')).toMatchObject([
      { name: 'Archer', quantity: 3 },
      { name: 'Knight', quantity: 1 },
    ]);
  });
});
