import fs from 'node:fs';
import path from 'node:path';
import { buildCatalogBundle, compressBundle } from '../dev/catalog-server/bundleFactory';
import { startFakeCatalogServer, type FakeCatalogServer } from '../dev/catalog-server/fakeCatalogServer';
import { createInMemoryCatalogClient } from '../dev/catalog-server/inMemoryCatalogClient';
import { createNodeServices } from '../dev/node/createNodeServices';
import { createNodeSqliteDriver } from '../dev/node/createNodeSqliteDriver';
import type { CatalogBundle } from '../src/api/types';
import type { CatalogRelease } from '../src/database/catalog/catalogFileWriter';
import { getCatalogFileNames } from '../src/database/catalog/catalogFiles';
import { installCatalogBundle } from '../src/services/catalog/installCatalogBundle';
import { updateCatalog } from '../src/services/catalog/updateCatalog';
import { createTestContext, TEST_TIME, type TestContext } from './createTestContext';
import { createTemporaryDirectory } from './setup/createTemporaryDirectory';

export const BUNDLED_RELEASE: CatalogRelease = { version: 'bundled', updatedAt: '2027-01-01T00:00:00Z' };

/** Launches an app that ships the given catalog. A `directory` that was used before makes it an app update. */
export async function launchWithCatalog(
  fields: Partial<CatalogBundle> = {},
  release = BUNDLED_RELEASE,
  directory = createTemporaryDirectory(),
): Promise<TestContext> {
  const catalogPath = path.join(createTemporaryDirectory(), 'catalog.db');
  const sqlite = createNodeSqliteDriver(path.dirname(catalogPath));
  await installCatalogBundle(sqlite, 'catalog.db', compressBundle(buildCatalogBundle(fields)), release);
  return createTestContext(directory, createNodeServices({ directory, catalogPath, now: TEST_TIME }));
}

/** Runs an update against a server that publishes the given catalog at TEST_TIME. */
export function updateToCatalog(context: TestContext, fields: Partial<CatalogBundle>) {
  context.fakes.setOnline(true);
  const catalogClient = createInMemoryCatalogClient(compressBundle(buildCatalogBundle(fields)), TEST_TIME);
  return updateCatalog({ ...context, catalogClient });
}

export async function getActiveCatalogPath({ database, sqlite }: TestContext): Promise<string> {
  return sqlite.getDatabasePath((await getCatalogFileNames(database)).activeFileName);
}

export function listCatalogFiles({ sqlite }: TestContext): string[] {
  return fs.readdirSync(sqlite.getDatabasePath('.')).filter((fileName) => fileName.startsWith('catalog'));
}

const runningServers: FakeCatalogServer[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())));

/** The server stops after the test. */
export async function startTestCatalogServer(): Promise<FakeCatalogServer> {
  const server = await startFakeCatalogServer();
  runningServers.push(server);
  return server;
}
