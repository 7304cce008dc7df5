import fs from 'node:fs';
import { createNodeSqliteDriver } from '../../../dev/node/createNodeSqliteDriver';
import { createTestContext } from '../../../test/createTestContext';
import { addSet } from '../../../test/factories';
import { createTemporaryDirectory } from '../../../test/setup/createTemporaryDirectory';
import { createDatabase } from '../connection';
import { migrateDatabase, MIGRATIONS, NewerDatabaseError } from '../migrations/migrateDatabase';
import { COLLECTION_FILE_NAME, openCollectionDatabase } from '../openCollectionDatabase';

test('a database from a newer version is refused and left untouched', async () => {
  const sqlite = createNodeSqliteDriver(createTemporaryDirectory());
  const connection = await sqlite.openConnection(COLLECTION_FILE_NAME);
  await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await connection.close();
  const expectedBytes = fs.readFileSync(sqlite.getDatabasePath(COLLECTION_FILE_NAME));

  await expect(openCollectionDatabase(sqlite)).rejects.toThrow(NewerDatabaseError);

  expect(fs.readFileSync(sqlite.getDatabasePath(COLLECTION_FILE_NAME))).toEqual(expectedBytes);
});

test('a migration that fails midway leaves the previous version and schema', async () => {
  const database = createDatabase(
    await createNodeSqliteDriver(createTemporaryDirectory()).openConnection('test.db'),
  );
  const migrations = ['CREATE TABLE first (id)', 'CREATE TABLE second (id); INSERT INTO missing VALUES (1)'];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow('missing');

  expect(await database.getFirst('PRAGMA user_version')).toEqual({ user_version: 1 });
  expect(await database.getAll('SELECT name FROM sqlite_schema')).toEqual([{ name: 'first' }]);
  await database.close();
});

test.each([
  ['an unknown location', { locationId: 'missing' }],
  ['a negative price', { pricePaidCents: -1 }],
  ['a malformed date', { purchaseDate: '10/01/2027' }],
])('the schema rejects a set with %s', async (_description, fields) => {
  const context = await createTestContext();

  await expect(addSet(context, '10281-1', fields)).rejects.toThrow(/constraint/i);
});
