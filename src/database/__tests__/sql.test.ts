import { createNodeSqliteDriver } from '../../../dev/node/createNodeSqliteDriver';
import { createTemporaryDirectory } from '../../../test/setup/createTemporaryDirectory';
import { insertRows } from '../sql';

test.each([
  ['text with quotes and escapes', '"a\\b"\n\u0001 é 🧱', '"a\\b"\n\u0001 é 🧱'],
  ['text that resembles JSON', '[1, {"a": null}]', '[1, {"a": null}]'],
  ['text that resembles a number', '007', '007'],
  ['an integer', 999_999_999, 999_999_999],
  ['a boolean', true, 1],
  ['null', null, null],
])('insertRows stores %s', async (_description, value, expectedValue) => {
  const connection = await createNodeSqliteDriver(createTemporaryDirectory()).openConnection('test.db');
  await connection.execute('CREATE TABLE samples (id, value)');

  await insertRows(connection, 'samples', ['id', 'value'], [{ value, id: 1 }]);

  expect(await connection.getAll('SELECT * FROM samples')).toEqual([{ id: 1, value: expectedValue }]);
  await connection.close();
});
