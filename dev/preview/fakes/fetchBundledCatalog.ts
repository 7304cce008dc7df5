import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { BundledCatalog } from '../../../src/platform/sqlite';

/** metro.config.js serves the development catalog here, and the end-to-end tests serve their own. */
const CATALOG_URL = '/catalog.db';

async function copyToDatabase(fileName: string): Promise<void> {
  const response = await fetch(CATALOG_URL, { cache: 'no-store' });
  if (!response.ok) throw new Error('The catalog database is missing. Run "npm run catalog:bundle".');
  const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
  const destDatabase = await openDatabaseAsync(fileName, { useNewConnection: true });
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
}

export async function fetchBundledCatalog(): Promise<BundledCatalog> {
  const { headers } = await fetch(CATALOG_URL, { method: 'HEAD', cache: 'no-store' });
  return { contentHash: String(Date.parse(headers.get('Last-Modified') ?? '')), copyToDatabase };
}
