import type { CatalogInfo } from '../../domain/catalog';
import type { SqlExecutor, SqliteDriver } from '../../platform/sqlite';
import { getAppState, setAppState } from '../appStateRepository';
import { getCatalogInfo } from './catalogReferenceRepository';
import { CATALOG_SCHEMA_VERSION } from './catalogSchema';

const ACTIVE_FILE_KEY = 'catalogFileName';

/** The two files alternate, so the standby file is the only one that an interrupted update can leave behind. */
const FILE_NAMES = ['catalog-a.db', 'catalog-b.db'] as const;

/** Keeps the pages that a search reads in memory. The default is 2 MiB. */
const PAGE_CACHE_KIB = 12_000;

export interface CatalogFileNames {
  /** Names a file that does not exist yet on the first launch. */
  activeFileName: string;
  standbyFileName: string;
}

export async function getCatalogFileNames(executor: SqlExecutor): Promise<CatalogFileNames> {
  const [firstName, secondName] = FILE_NAMES;
  return (await getAppState(executor, ACTIVE_FILE_KEY)) === firstName
    ? { activeFileName: firstName, standbyFileName: secondName }
    : { activeFileName: secondName, standbyFileName: firstName };
}

export function setActiveCatalogFileName(transaction: SqlExecutor, fileName: string): Promise<void> {
  return setAppState(transaction, ACTIVE_FILE_KEY, fileName);
}

async function readCurrentSchemaInfo(connection: SqlExecutor): Promise<CatalogInfo | null> {
  const header = await connection.getFirst<{ user_version: number }>('PRAGMA user_version');
  return header?.user_version === CATALOG_SCHEMA_VERSION ? getCatalogInfo(connection) : null;
}

/**
 * Reads a constant number of pages of a file that is not attached. Returns null for a missing or truncated file,
 * or one of another schema.
 */
export async function inspectCatalogFile(
  sqlite: SqliteDriver,
  fileName: string,
): Promise<CatalogInfo | null> {
  const connection = await sqlite.openConnection(fileName).catch(() => null);
  if (!connection) return null;
  const info = await readCurrentSchemaInfo(connection).catch(() => null);
  await connection.close();
  return info;
}

/** Reads every page. On a second connection, its read lock would fail the user's commits with SQLITE_BUSY. */
export async function isAttachedCatalogIntact(executor: SqlExecutor): Promise<boolean> {
  const row = await executor
    .getFirst<{ quick_check: string }>('PRAGMA catalog.quick_check(1)')
    .catch(() => null);
  return row?.quick_check === 'ok';
}

/** Attaches the file as `catalog`, replacing an attached one. No transaction may be open. */
export async function attachCatalogFile(executor: SqlExecutor, path: string): Promise<void> {
  const attachment = await executor.getFirst("SELECT 1 FROM pragma_database_list WHERE name = 'catalog'");
  if (attachment) await executor.execute('DETACH DATABASE catalog');
  await executor.run('ATTACH DATABASE ? AS catalog', [path]);
  // BEGIN IMMEDIATE locks every attached file. Unless this one is exempt from syncing, each commit of user data
  // counts as a commit of two files and writes a super-journal. Nothing ever writes to the catalog.
  await executor.execute(`PRAGMA catalog.cache_size = -${PAGE_CACHE_KIB}; PRAGMA catalog.synchronous = OFF`);
}
