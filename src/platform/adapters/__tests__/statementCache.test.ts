import type { SQLiteDatabase } from 'expo-sqlite';
import { createStatementCache } from '../statementCache';

function createFixture() {
  const getAllAsync = jest.fn(async () => [{ id: 'a' }]);
  const finalizeAsync = jest.fn();
  const prepareAsync = jest.fn(async () => ({ executeAsync: async () => ({ getAllAsync }), finalizeAsync }));
  const cache = createStatementCache({ prepareAsync } as unknown as SQLiteDatabase);
  return { cache, prepareAsync, getAllAsync, finalizeAsync };
}

test('a repeated query is prepared once', async () => {
  const { cache, prepareAsync } = createFixture();
  await cache.getAll('sql', []);
  expect(await cache.getAll('sql', [])).toEqual([{ id: 'a' }]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('a concurrent query uses a statement of its own, and finalizes it', async () => {
  const { cache, prepareAsync, finalizeAsync } = createFixture();
  await cache.getAll('sql', []);
  await Promise.all([cache.getAll('sql', []), cache.getAll('sql', [])]);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
  expect(finalizeAsync).toHaveBeenCalledTimes(1);
});

test('a statement that fails is finalized', async () => {
  const { cache, getAllAsync, finalizeAsync } = createFixture();
  getAllAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(cache.getAll('sql', [])).rejects.toThrow('disk I/O error');
  expect(finalizeAsync).toHaveBeenCalledTimes(1);
});

test('finalizeStatements finalizes every idle statement', async () => {
  const { cache, finalizeAsync } = createFixture();
  await cache.getAll('first', []);
  await cache.getAll('second', []);
  await cache.finalizeStatements();
  expect(finalizeAsync).toHaveBeenCalledTimes(2);
});
