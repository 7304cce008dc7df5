import fs from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import {
  buildCatalogBundle,
  buildSetRecord,
  compressBundle,
} from '../../../../dev/catalog-server/bundleFactory';
import { createNodeSqliteDriver } from '../../../../dev/node/createNodeSqliteDriver';
import { BUNDLED_RELEASE, launchWithCatalog } from '../../../../test/catalogFixtures';
import { createTemporaryDirectory } from '../../../../test/setup/createTemporaryDirectory';
import { getCatalogInfo, getExchangeRates } from '../../../database/catalog/catalogReferenceRepository';
import { findCatalogSet, listCatalogSets } from '../../../database/catalog/catalogSetRepository';
import { MAX_BUNDLE_BYTES } from '../../../domain/catalogUpdate';
import { installCatalogBundle } from '../installCatalogBundle';

function installBytes(bundleBytes: Uint8Array, directory = createTemporaryDirectory()): Promise<void> {
  return installCatalogBundle(createNodeSqliteDriver(directory), 'catalog.db', bundleBytes, BUNDLED_RELEASE);
}

const compressWith = (fields: object) => compressBundle({ ...buildCatalogBundle(), ...fields });
const compressWithSet = (fields: object) => compressWith({ sets: [{ ...buildSetRecord(), ...fields }] });

it("installs the specification's example record", async () => {
  const { database } = await launchWithCatalog();

  expect(await findCatalogSet(database, '10281-1')).toEqual({
    setNum: '10281-1',
    name: 'Bonsai Tree',
    year: 2021,
    themeId: 721,
    themeName: 'Icons',
    numParts: 878,
    imageUrl: null,
    retailPriceCents: { USD: 4999 },
    retireDate: null,
    resaleSealedUsdCents: 7000,
    resaleUsedUsdCents: null,
  });
  expect(await getCatalogInfo(database)).toEqual({ ...BUNDLED_RELEASE, setCount: 1 });
});

it('rounds amounts to whole cents', async () => {
  const record = buildSetRecord({ retailPrices: { EUR: 19.99, GBP: 0 }, resaleUsedEstimateUsd: 1.15 });
  const { database } = await launchWithCatalog({ sets: [record] });

  expect(await findCatalogSet(database, '10281-1')).toMatchObject({
    retailPriceCents: { EUR: 1999, GBP: 0 },
    resaleUsedUsdCents: 115,
  });
});

it('adds the euro to a rate table that omits it', async () => {
  const { database } = await launchWithCatalog({
    rateTable: { date: '2027-01-04', unitsPerEur: { USD: 1.1 } },
  });

  expect(await getExchangeRates(database)).toEqual({ EUR: 1, USD: 1.1 });
});

it('links a nested theme to its root', async () => {
  const themes = [3, 2, 1].map((id) => ({ id, name: `Theme ${id}`, parentId: id === 1 ? null : id - 1 }));
  const { database } = await launchWithCatalog({ themes });

  expect(await database.getAll('SELECT DISTINCT rootId FROM catalog.themes')).toEqual([{ rootId: 1 }]);
});

it('preserves every name of a bundle that spans many slices', async () => {
  const names = fc.sample(fc.string({ unit: 'grapheme', minLength: 10 }), { seed: 1, numRuns: 2_000 });
  const sets = names.map((name, index) => buildSetRecord({ setNum: `${index}-1`, name }));
  const { database } = await launchWithCatalog({ sets });

  const installedSets = await listCatalogSets(
    database,
    sets.map(({ setNum }) => setNum),
  );

  expect(installedSets.map(({ name }) => name).sort()).toEqual([...names].sort());
});

it('ignores fields that a later server adds', async () => {
  await expect(installBytes(compressWithSet({ ageRange: '18+' }))).resolves.toBeUndefined();
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a file that is not gzip', Buffer.from(JSON.stringify(buildCatalogBundle()))],
  ['a truncated gzip stream', compressWith({}).subarray(0, 100)],
  ['truncated JSON', gzipSync('{"sets":[')],
  ['no sets', compressWith({ sets: [] })],
  ['no themes', compressWith({ themes: undefined })],
  ['no rate table', compressWith({ rateTable: undefined })],
  ['a duplicate set number', compressWith({ sets: [buildSetRecord(), buildSetRecord()] })],
  ['a theme cycle', compressWith({ themes: [{ id: 1, name: 'Loop', parentId: 1 }] })],
  ['a rate of 0', compressWith({ rateTable: { unitsPerEur: { USD: 0 } } })],
  ['a set without a name', compressWithSet({ name: null })],
  ['a year that is text', compressWithSet({ year: 'soon' })],
  ['a negative piece count', compressWithSet({ numParts: -1 })],
  ['an invalid retirement date', compressWithSet({ retireDate: '31/12/2027' })],
])('rejects %s as corrupt and leaves no file', async (_description, bundleBytes) => {
  const directory = createTemporaryDirectory();

  await expect(installBytes(bundleBytes, directory)).rejects.toMatchObject({ reason: 'corrupt' });

  expect(fs.readdirSync(directory)).toEqual([]);
});

it('rejects a bundle over the compressed limit', async () => {
  await expect(installBytes(new Uint8Array(MAX_BUNDLE_BYTES + 1))).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

it('rejects a bundle over the uncompressed limit', async () => {
  const bundleBytes = gzipSync(Buffer.alloc(300_000_001, ' '), { level: 1 });

  await expect(installBytes(bundleBytes)).rejects.toMatchObject({ reason: 'tooLarge' });
});

it('reports a full disk as a storage failure', async () => {
  const sqlite = createNodeSqliteDriver(createTemporaryDirectory());
  async function openLimitedConnection(fileName: string) {
    const connection = await sqlite.openConnection(fileName);
    await connection.execute('PRAGMA max_page_count = 3');
    return connection;
  }

  const installation = installCatalogBundle(
    { ...sqlite, openConnection: openLimitedConnection },
    'catalog.db',
    compressWith({}),
    BUNDLED_RELEASE,
  );

  await expect(installation).rejects.toMatchObject({ reason: 'storage' });
});
