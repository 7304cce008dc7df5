import { once } from 'node:events';
import fs from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { SAMPLE_SOURCE_DIRECTORY } from '../../dev/serverEnvironment';
import { createCatalogClient } from '../../src/api/catalogClient';
import { getCatalogInfo } from '../../src/database/catalog/catalogReferenceRepository';
import { findSetsByBarcode } from '../../src/database/catalog/catalogSetRepository';
import { updateCatalog } from '../../src/services/catalog/updateCatalog';
import { launchWithCatalog } from '../catalogFixtures';
import { waitUntil } from '../waitUntil';
import { startCatalogService, type CatalogService } from './startCatalogService';

/** Serves the sample's files as their publishers do: a `.gz` path gives the compressed file. */
async function startSourceServer(): Promise<Server> {
  const server = createServer(({ url = '' }, response) => {
    const filePath = path.join(SAMPLE_SOURCE_DIRECTORY, url.replace(/\.gz$/, ''));
    if (!fs.existsSync(filePath)) return void response.writeHead(404).end();
    const content = fs.readFileSync(filePath);
    response.end(url.endsWith('.gz') ? gzipSync(content) : content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

let sourceServer: Server;
let service: CatalogService | undefined;

afterEach(async () => {
  await service?.stop();
  sourceServer.close();
});

it('installs over HTTP the bundle that a Celery worker built from downloaded sources', async () => {
  sourceServer = await startSourceServer();
  const sourceUrl = `http://127.0.0.1:${(sourceServer.address() as AddressInfo).port}`;
  service = await startCatalogService({
    CATALOG_SOURCE_DIRECTORY: '',
    REBRICKABLE_BASE_URL: `${sourceUrl}/rebrickable`,
    EXCHANGE_RATES_URL: `${sourceUrl}/eurofxref-daily.xml`,
    SET_DETAILS_URL: `${sourceUrl}/set_details.csv`,
    MINIFIG_CODES_URL: `${sourceUrl}/minifig_codes.csv`,
  });
  const context = { ...(await launchWithCatalog()), catalogClient: createCatalogClient(service.url) };
  context.fakes.setOnline(true);
  expect(await updateCatalog(context)).toEqual({ status: 'failed', reason: 'serverError' });

  service.enqueueBuild();
  await waitUntil(() => context.catalogClient.fetchManifest().then(Boolean, () => false));

  expect(await updateCatalog(context)).toEqual({ status: 'updated' });
  const { version } = await context.catalogClient.fetchManifest();
  expect(await getCatalogInfo(context.database)).toMatchObject({ version });
  expect(await findSetsByBarcode(context.database, '2000000751924')).toMatchObject([
    { setNum: '75192-1', name: 'Millennium Falcon' },
  ]);
  expect(await updateCatalog(context)).toEqual({ status: 'unchanged' });
});
