import type { CatalogInfo } from '../../domain/catalog';
import { getBaseNumber } from '../../domain/setNumber';
import { createSortKey, normalizeSearchText } from '../../domain/text';
import type { SqlExecutor } from '../../platform/sqlite';
import { runInTransaction } from '../connection';
import { IMPORT_BUNDLE_SQL } from './catalogImportSql';
import { CATALOG_INDEXES, CATALOG_SCHEMA, CATALOG_SCHEMA_VERSION } from './catalogSchema';
import { updateRowsInBatches } from './updateRowsInBatches';

const ROWS_PER_SEARCH_BLOCK = 16;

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

function selectSearchBlocks(table: string): string {
  return `SELECT min(searchRank), max(searchRank), group_concat(searchText, ' ')
    FROM ${table} GROUP BY searchRank / ${ROWS_PER_SEARCH_BLOCK}`;
}

async function deriveSearchColumns(connection: SqlExecutor): Promise<void> {
  await updateRowsInBatches(connection, {
    table: 'themes',
    columns: ['searchText'],
    selectSql: 'SELECT id AS rowId, name FROM themes',
    deriveValues: ({ name }: { name: string }) => ({ searchText: normalizeSearchText(name) }),
  });
  await updateRowsInBatches(connection, {
    table: 'sets',
    columns: ['searchName', 'searchText', 'numberSortKey'],
    selectSql: 'SELECT searchRank AS rowId, setNum, name FROM sets',
    deriveValues: ({ setNum, name }: { setNum: string; name: string }) => ({
      searchName: normalizeSearchText(name),
      searchText: normalizeSearchText(getBaseNumber(setNum)),
      numberSortKey: createSortKey(setNum),
    }),
  });
  await updateRowsInBatches(connection, {
    table: 'minifigs',
    columns: ['searchName', 'searchText'],
    selectSql: 'SELECT searchRank AS rowId, figNum, name FROM minifigs',
    deriveValues: ({ figNum, name }: { figNum: string; name: string }) => ({
      searchName: normalizeSearchText(name),
      searchText: normalizeSearchText(figNum),
    }),
  });
  await connection.execute(`
    CREATE TEMP TABLE theme_paths (themeId INTEGER PRIMARY KEY, pathText TEXT NOT NULL);
    INSERT INTO theme_paths
      SELECT a.themeId, group_concat(t.searchText, ' ')
      FROM theme_ancestors a JOIN themes t ON t.id = a.ancestorId GROUP BY a.themeId;
    UPDATE sets SET searchText =
      concat_ws(' ', searchName, searchText, (SELECT pathText FROM theme_paths p WHERE p.themeId = sets.themeId));
    UPDATE minifigs SET searchText = searchName || ' ' || searchText;
    INSERT INTO set_search_blocks ${selectSearchBlocks('sets')};
    INSERT INTO minifig_search_blocks ${selectSearchBlocks('minifigs')}`);
}

/** Builds the tables from the appended chunks. Rejects a bundle that is malformed or incomplete. */
export async function finishCatalogFile(connection: SqlExecutor, release: CatalogRelease): Promise<void> {
  await runInTransaction(connection, async () => {
    await connection.execute(`${CATALOG_SCHEMA}; ${IMPORT_BUNDLE_SQL}`);
    const isComplete = await connection.getFirst(
      "SELECT 1 FROM themes, exchange_rates WHERE currency <> 'EUR'",
    );
    if (!isComplete) throw new Error('The bundle has no themes or no exchange rates.');
    await connection.run('INSERT INTO catalog_info SELECT ?, ?, count(*) FROM sets', [
      release.version,
      release.updatedAt,
    ]);
    await deriveSearchColumns(connection);
    await connection.execute(`${CATALOG_INDEXES}; PRAGMA user_version = ${CATALOG_SCHEMA_VERSION}`);
  });
  await connection.execute('VACUUM');
}
