import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createSqliteAdapter } from '../sqliteAdapter';
import { selectByPlatform } from './nativeTestSupport';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

const sqlite = createSqliteAdapter();
const runAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  runAsync.mockResolvedValue({ changes: 2 });
  jest.mocked(openDatabaseAsync).mockResolvedValue({ runAsync } as unknown as SQLiteDatabase);
});

test('a connection is never shared', async () => {
  await sqlite.openConnection('a.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith('a.db', { useNewConnection: true });
});

test.each([
  ['named', { id: 'a', parentId: null }, { $id: 'a', $parentId: null }],
  ['positional', ['a', null], ['a', null]],
  ['omitted', undefined, []],
])('%s parameters are bound in the form of expo-sqlite', async (_kind, parameters, expected) => {
  const connection = await sqlite.openConnection('a.db');
  expect(await connection.run('sql', parameters)).toEqual({ changeCount: 2 });
  expect(runAsync).toHaveBeenCalledWith('sql', expected);
});

test('deleting a missing database tries each journal and then the main file', async () => {
  const message = selectByPlatform({
    ios: 'Database /a.db not found',
    android: "Database '/a.db' not found",
  });
  jest.mocked(deleteDatabaseAsync).mockRejectedValue(new Error(message));
  await sqlite.deleteDatabase('a.db');
  expect(jest.mocked(deleteDatabaseAsync).mock.calls.flat()).toEqual([
    'a.db-journal',
    'a.db-wal',
    'a.db-shm',
    'a.db',
  ]);
});

test('deleting an open database rejects', async () => {
  jest
    .mocked(deleteDatabaseAsync)
    .mockRejectedValue(new Error('Unable to delete database that is currently open'));
  await expect(sqlite.deleteDatabase('a.db')).rejects.toThrow('currently open');
});

test('the attach path is inside the database directory', () => {
  expect(sqlite.getDatabasePath('a.db')).toBe('/data/SQLite/a.db');
});
