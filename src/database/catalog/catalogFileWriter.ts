import type { CatalogInfo } from '../../domain/catalog';
import { getBaseNumber } from '../../domain/setNumber';
import { createSortKey, normalizeSearchText } from '../../domain/text';
import type { SqlExecutor } from '../../platform/sqlite';
import { runInTransaction } from '../connection';
import { FILL_TABLES_SQL, STAGE_BUNDLE_SQL } from './catalogImportSql';
import { CATALOG_INDEXES, CATALOG_SCHEMA, CATALOG_SCHEMA_VERSION } from './catalogSchema';
import { updateRowsInBatches } from './updateRowsInBatches';

export type CatalogRelease = Pick<CatalogInfo, 'version' | 'updatedAt'>;

/** `connection` must be open on an empty file. A failed build discards the file, so it needs no journal file. */
export function startCatalogFile(connection: SqlExecutor): Promise<void> {
  return connection.execute(`
    PRAGMA journal_mode = MEMORY;
    PRAGMA temp_store = MEMORY;
    CREATE TEMP TABLE bundle_chunks (bytes BLOB NOT NULL)`);
}

/** Appends a part of the bundle's JSON, which may end inside a UTF-8 sequence. */
export async function appendBundleChunk(connection: SqlExecutor, bytes: Uint8Array): Promise<void> {
  await connection.run('INSERT INTO bundle_chunks VALUES (?)', [bytes]);
}

async function deriveSearchColumns(connection: SqlExecutor): Promise<void> {
  await updateRowsInBatches(connection, {
    table: 'themes',
    columns: ['searchText'],
    selectSql: 'SELECT id AS rowId, name FROM themes',
    deriveValues: ({ name }: { name: string }) => ({ searchText: normalizeSearchText(name) }),
  });
  await updateRowsInBatches(connection, {
    table: 'set_keys',
    columns: ['searchName', 'searchNumber', 'numberSortKey'],
    selectSql:
      "SELECT rowid AS rowId, record ->> 'setNum' AS setNum, record ->> 'name' AS name FROM set_records",
    deriveValues: ({ setNum, name }: { setNum: string; name: string }) => ({
      searchName: normalizeSearchText(name),
      searchNumber: normalizeSearchText(getBaseNumber(setNum)),
      numberSortKey: createSortKey(setNum),
    }),
  });
  await updateRowsInBatches(connection, {
    table: 'minifig_keys',
    columns: ['searchName', 'searchNumber'],
    selectSql:
      "SELECT rowid AS rowId, record ->> 'figNum' AS figNum, record ->> 'name' AS name FROM minifig_records",
    deriveValues: ({ figNum, name }: { figNum: string; name: string }) => ({
      searchName: normalizeSearchText(name),
      searchNumber: normalizeSearchText(figNum),
    }),
  });
}

/** Builds the tables from the appended chunks. Rejects a bundle that is malformed or incomplete. */
export async function finishCatalogFile(connection: SqlExecutor, release: CatalogRelease): Promise<void> {
  await runInTransaction(connection, async () => {
    await connection.execute(`${CATALOG_SCHEMA}; ${STAGE_BUNDLE_SQL}`);
    await deriveSearchColumns(connection);
    await connection.execute(FILL_TABLES_SQL);
    const isComplete = await connection.getFirst(
      "SELECT 1 FROM themes, exchange_rates WHERE currency <> 'EUR'",
    );
    if (!isComplete) throw new Error('The bundle has no themes or no exchange rates.');
    await connection.run('INSERT INTO catalog_info SELECT ?, ?, count(*) FROM sets', [
      release.version,
      release.updatedAt,
    ]);
    await connection.execute(`${CATALOG_INDEXES}; PRAGMA user_version = ${CATALOG_SCHEMA_VERSION}`);
  });
}
