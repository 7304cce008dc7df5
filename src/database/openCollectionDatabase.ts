import { createDatabase, type Database } from './connection';
import type { SqliteDriver } from '../platform/sqlite';
import { migrateDatabase } from './migrations/migrateDatabase';

export const COLLECTION_FILE_NAME = 'collection.db';

export async function openCollectionDatabase(sqlite: SqliteDriver): Promise<Database> {
  const database = createDatabase(await sqlite.openConnection(COLLECTION_FILE_NAME));
  try {
    await database.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
