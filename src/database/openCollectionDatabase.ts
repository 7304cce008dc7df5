import type { SqliteDriver } from '../platform/sqlite';
import { createDatabase, type Database } from './connection';
import { ITEM_VIEWS } from './itemViews';
import { migrateDatabase } from './migrations/migrateDatabase';

export const COLLECTION_FILE_NAME = 'collection.db';

/** The page cache may grow to 64 MB, which holds 50,000 sets. Sorts stay in memory, so they need no temporary file. */
const CONNECTION_SETTINGS =
  'PRAGMA foreign_keys = ON; PRAGMA cache_size = -64000; PRAGMA temp_store = MEMORY';

export async function openCollectionDatabase(sqlite: SqliteDriver): Promise<Database> {
  const database = createDatabase(await sqlite.openConnection(COLLECTION_FILE_NAME));
  try {
    await database.execute(CONNECTION_SETTINGS);
    await migrateDatabase(database);
    // This rewrites the file's header, so it follows the version check.
    await database.execute('PRAGMA journal_mode = WAL');
    await database.execute(ITEM_VIEWS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
