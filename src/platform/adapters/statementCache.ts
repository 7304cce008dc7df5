import type { SQLiteBindParams, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/**
 * Keeps the prepared statement of each query, which saves two of its five native calls. Values are always bound,
 * so the number of distinct queries is small.
 */
export function createStatementCache(database: SQLiteDatabase) {
  // A running statement is absent, so that a concurrent call with the same SQL prepares its own.
  const idleStatements = new Map<string, SQLiteStatement>();

  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function getAll<Row>(sql: string, parameters: SQLiteBindParams): Promise<Row[]> {
    const statement = await acquireStatement(sql);
    try {
      // Reading the last row resets the statement, so an idle one holds no lock.
      const rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
      if (!idleStatements.has(sql)) idleStatements.set(sql, statement);
      return rows;
    } finally {
      if (idleStatements.get(sql) !== statement) await statement.finalizeAsync();
    }
  }

  async function finalizeStatements(): Promise<void> {
    for (const statement of idleStatements.values()) await statement.finalizeAsync();
    idleStatements.clear();
  }

  return { getAll, finalizeStatements };
}
