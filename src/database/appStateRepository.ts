import type { SqlExecutor } from '../platform/sqlite';

export async function getAppState(executor: SqlExecutor, key: string): Promise<string | null> {
  const row = await executor.getFirst<{ value: string }>('SELECT value FROM app_state WHERE key = ?', [key]);
  return row?.value ?? null;
}

/** A null `value` removes the entry. */
export async function setAppState(executor: SqlExecutor, key: string, value: string | null): Promise<void> {
  if (value === null) await executor.run('DELETE FROM app_state WHERE key = ?', [key]);
  else await executor.run('INSERT OR REPLACE INTO app_state (key, value) VALUES (?, ?)', [key, value]);
}
