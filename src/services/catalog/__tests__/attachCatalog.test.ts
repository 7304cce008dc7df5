import fs from 'node:fs';
import { buildSetRecord } from '../../../../dev/catalog-server/bundleFactory';
import {
  BUNDLED_RELEASE,
  launchWithCatalog,
  listCatalogFiles,
  updateToCatalog,
  getActiveCatalogPath,
} from '../../../../test/catalogFixtures';
import { createTestContext, createTestServices, type TestContext } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { createTemporaryDirectory } from '../../../../test/setup/createTemporaryDirectory';
import { getCatalogFileNames } from '../../../database/catalog/catalogFiles';
import { findCatalogSet } from '../../../database/catalog/catalogSetRepository';
import { findOwnedSet } from '../../../database/ownedSetRepository';

const buildCatalogWithName = (name: string) => ({ sets: [buildSetRecord({ name })] });
const getSetName = async ({ database }: TestContext) => (await findCatalogSet(database, '10281-1'))?.name;

async function launchWithDownloadedCatalog(): Promise<TestContext> {
  const context = await launchWithCatalog();
  await updateToCatalog(context, buildCatalogWithName('Downloaded'));
  return context;
}

it('copies nothing on an ordinary launch', async () => {
  const { directory, fakes, database } = await launchWithDownloadedCatalog();
  await database.close();
  const copyToDatabase = jest.spyOn(fakes.bundledCatalog, 'copyToDatabase');

  const context = await createTestContext(directory, fakes);

  expect(copyToDatabase).not.toHaveBeenCalled();
  expect(await getSetName(context)).toBe('Downloaded');
});

it.each([
  ['2027-02-01T00:00:00Z', 'Shipped'],
  ['2027-01-05T00:00:00Z', 'Downloaded'],
])('after an app update with a catalog of %s, uses the %s one', async (updatedAt, expected) => {
  const previousContext = await launchWithDownloadedCatalog();
  const { id } = await addSet(previousContext, '10281-1');
  await previousContext.database.close();

  const context = await launchWithCatalog(
    buildCatalogWithName('Shipped'),
    { version: 'next', updatedAt },
    previousContext.directory,
  );

  expect(await getSetName(context)).toBe(expected);
  expect(await findOwnedSet(context.database, id)).toMatchObject({ name: expected });
  expect(listCatalogFiles(context)).toHaveLength(1);
});

it('starts with the active catalog when the newer bundled one cannot be copied', async () => {
  const { directory, database } = await launchWithDownloadedCatalog();
  await database.close();
  const fakes = createTestServices(directory);
  jest.spyOn(fakes.bundledCatalog, 'copyToDatabase').mockRejectedValue(new Error('The disk is full.'));

  expect(await getSetName(await createTestContext(directory, fakes))).toBe('Downloaded');
});

it.each<[string, (filePath: string) => void]>([
  ['missing', (filePath) => fs.rmSync(filePath)],
  ['truncated', (filePath) => fs.truncateSync(filePath, 16_384)],
  ['not a database', (filePath) => fs.writeFileSync(filePath, 'text'.repeat(1_000))],
  // The file header stores user_version at bytes 60 to 63.
  ['of another schema', (filePath) => fs.writeFileSync(filePath, fs.readFileSync(filePath).fill(1, 60, 64))],
])('replaces a catalog file that is %s, and makes an update due', async (_description, damageFile) => {
  const previousContext = await launchWithDownloadedCatalog();
  const filePath = await getActiveCatalogPath(previousContext);
  await previousContext.database.close();
  damageFile(filePath);

  const context = await launchWithCatalog({}, BUNDLED_RELEASE, previousContext.directory);

  expect(await getSetName(context)).toBe('Bonsai Tree');
  expect(context.settings.getState().lastCatalogUpdate).toBeNull();
  expect(listCatalogFiles(context)).toHaveLength(1);
});

it('removes the file of an interrupted update', async () => {
  const { database, directory, fakes, sqlite } = await createTestContext();
  const { activeFileName, standbyFileName } = await getCatalogFileNames(database);
  await database.close();
  fs.writeFileSync(sqlite.getDatabasePath(standbyFileName), 'partial');

  expect(listCatalogFiles(await createTestContext(directory, fakes))).toEqual([activeFileName]);
});

it('recovers from a first launch whose copy was interrupted', async () => {
  const directory = createTemporaryDirectory();
  const fakes = createTestServices(directory);
  jest.spyOn(fakes.bundledCatalog, 'copyToDatabase').mockImplementationOnce(async (fileName) => {
    fs.writeFileSync(fakes.sqlite.getDatabasePath(fileName), 'partial');
  });
  await expect(createTestContext(directory, fakes)).rejects.toThrow('bundled catalog is unreadable');

  expect(await getSetName(await createTestContext(directory, fakes))).toBe('Bonsai Tree');
});
