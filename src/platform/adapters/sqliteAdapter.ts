import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
} from 'expo-sqlite';
import type { SqlConnection, SqliteDriver, SqlParameters } from '../sqlite';
import { createStatementCache } from './statementCache';

/** The main file comes last, because a journal without its database would be applied to the next one. */
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

function toBindParameters(parameters: SqlParameters = []): SQLiteBindParams {
  if (Array.isArray(parameters)) return parameters as SQLiteBindParams;
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [`$${name}`, value]));
}

async function openConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  const statementCache = createStatementCache(database);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => ({
      changeCount: (await database.runAsync(sql, toBindParameters(parameters))).changes,
    }),
    getAll: (sql, parameters) => statementCache.getAll(sql, toBindParameters(parameters)),
    getFirst: (sql, parameters) => database.getFirstAsync(sql, toBindParameters(parameters)),
    async close() {
      await statementCache.finalizeStatements();
      await database.closeAsync();
    },
  };
}

/** expo-sqlite deletes only the named file, and rejects when that file is missing. */
async function deleteDatabase(fileName: string): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await deleteDatabaseAsync(fileName + suffix).catch((error: unknown) => {
      if (!/not found/.test(String(error))) throw error;
    });
  }
}

export function createSqliteAdapter(): SqliteDriver {
  return {
    openConnection,
    deleteDatabase,
    getDatabasePath: (fileName) => `${defaultDatabaseDirectory}/${fileName}`,
  };
}
