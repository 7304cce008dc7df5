import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type { SqlConnection, SqliteDriver, SqlParameters } from '../../src/platform/sqlite';

const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** Under jest, the native addon's errors belong to another realm and fail `instanceof Error`. */
async function callNative<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message, { cause: error });
  }
}

function openConnection(databasePath: string): SqlConnection {
  const database = new BetterSqlite(databasePath);
  // expo-sqlite's default.
  database.pragma('foreign_keys = OFF');
  const statementsBySql = new Map<string, BetterSqlite.Statement>();

  function prepareStatement(sql: string): BetterSqlite.Statement {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    execute: (sql) => callNative(() => void database.exec(sql)),
    run: (sql, parameters = []) =>
      callNative(() => ({ changeCount: prepareStatement(sql).run(parameters).changes })),
    getAll: <Row>(sql: string, parameters: SqlParameters = []) =>
      callNative(() => Array.from(prepareStatement(sql).all(parameters) as Row[])),
    getFirst: <Row>(sql: string, parameters: SqlParameters = []) =>
      callNative(() => (prepareStatement(sql).get(parameters) as Row | undefined) ?? null),
    close: () => callNative(() => void database.close()),
  };
}

export function createNodeSqliteDriver(directory: string): SqliteDriver {
  mkdirSync(directory, { recursive: true });
  const getDatabasePath = (fileName: string) => path.resolve(directory, fileName);

  return {
    getDatabasePath,
    openConnection: (fileName) => callNative(() => openConnection(getDatabasePath(fileName))),
    async deleteDatabase(fileName) {
      for (const suffix of DATABASE_FILE_SUFFIXES)
        rmSync(getDatabasePath(fileName) + suffix, { force: true });
    },
  };
}
