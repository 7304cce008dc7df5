import { createNodeSqliteDriver } from '../../../dev/node/createNodeSqliteDriver';
import { createTemporaryDirectory } from '../../../test/setup/createTemporaryDirectory';
import { createDatabase, type Database } from '../connection';

let database: Database;

beforeEach(async () => {
  database = createDatabase(
    await createNodeSqliteDriver(createTemporaryDirectory()).openConnection('test.db'),
  );
  await database.execute('CREATE TABLE entries (name TEXT)');
});

afterEach(() => database.close());

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await transaction.run("INSERT INTO entries VALUES ('rolled back')");
    throw new Error('Expected failure.');
  });
}

test('a failed transaction rolls back and rethrows its error', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('Expected failure.');

  expect(await database.getAll('SELECT name FROM entries')).toEqual([]);
});

test('a write issued during a failing transaction survives its rollback', async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.run("INSERT INTO entries VALUES ('concurrent')"),
  ]);

  expect(await database.getAll('SELECT name FROM entries')).toEqual([{ name: 'concurrent' }]);
});
