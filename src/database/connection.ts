import type { SqlConnection, SqlExecutor } from '../platform/sqlite';

type Operation<Result> = (executor: SqlExecutor) => Promise<Result>;

/**
 * One connection whose statements and transactions run in FIFO order, so that no statement joins another
 * caller's transaction. An operation must use the executor that it receives: calling the Database deadlocks.
 */
export interface Database extends SqlConnection {
  runTransaction: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Holds the queue without opening a transaction, for statements such as ATTACH. */
  runExclusive: <Result>(operation: Operation<Result>) => Promise<Result>;
}

export async function runInTransaction<Result>(
  executor: SqlExecutor,
  operation: Operation<Result>,
): Promise<Result> {
  await executor.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(executor);
    await executor.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors (a full disk), and ROLLBACK then fails.
    await executor.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function runExclusive<Result>(operation: Operation<Result>): Promise<Result> {
    const result = queueTail.then(() => operation(connection));
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    execute: (sql) => runExclusive(() => connection.execute(sql)),
    run: (sql, parameters) => runExclusive(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => runExclusive(() => connection.getAll(sql, parameters)),
    getFirst: (sql, parameters) => runExclusive(() => connection.getFirst(sql, parameters)),
    close: () => runExclusive(() => connection.close()),
    runTransaction: (operation) => runExclusive(() => runInTransaction(connection, operation)),
    runExclusive,
  };
}
