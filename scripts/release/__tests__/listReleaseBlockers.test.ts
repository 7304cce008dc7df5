import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { createTemporaryDirectory } from '../../../test/setup/createTemporaryDirectory';
import { SAMPLE_CATALOG_PATH } from '../../../test/setup/sampleCatalogPath';
import { listReleaseBlockers } from '../listReleaseBlockers';

const API_URL = 'https://catalog.invalid';
const COMPLETE_SETS_SQL = 'UPDATE catalog_info SET setCount = 29000;';
const COMPLETE_CATALOG_SQL = `${COMPLETE_SETS_SQL} DELETE FROM set_barcodes; DELETE FROM minifig_barcodes;`;

function createCatalog(modificationSql: string): string {
  const catalogPath = path.join(createTemporaryDirectory(), 'catalog.db');
  fs.copyFileSync(SAMPLE_CATALOG_PATH, catalogPath);
  new BetterSqlite(catalogPath).exec(modificationSql).close();
  return catalogPath;
}

test('a complete catalog with an HTTPS address has no blockers', async () => {
  expect(await listReleaseBlockers(createCatalog(COMPLETE_CATALOG_SQL), API_URL)).toEqual([]);
});

test('a missing catalog blocks the release', async () => {
  const catalogPath = path.join(createTemporaryDirectory(), 'catalog.db');
  expect(await listReleaseBlockers(catalogPath, API_URL)).toEqual([expect.stringContaining('missing')]);
});

test.each([
  ["the sample's sets", '', 'development sample'],
  ['an older schema', 'PRAGMA user_version = 0', 'older schema'],
  ["the sample's set details", `${COMPLETE_SETS_SQL} DELETE FROM minifig_barcodes`, 'invented'],
  [
    "the sample's box codes",
    `${COMPLETE_SETS_SQL} DELETE FROM set_barcodes; DELETE FROM minifig_barcodes WHERE barcode LIKE '200%'`,
    'invented',
  ],
])('a catalog with %s blocks the release', async (_cause, sql, expected) => {
  expect(await listReleaseBlockers(createCatalog(sql), API_URL)).toEqual([expect.stringContaining(expected)]);
});

test.each([undefined, 'http://127.0.0.1:8000', 'https://'])(
  'the API address %s blocks the release',
  async (apiUrl) => {
    const blockers = await listReleaseBlockers(createCatalog(COMPLETE_CATALOG_SQL), apiUrl);
    expect(blockers).toEqual([expect.stringContaining('HTTPS')]);
  },
);
