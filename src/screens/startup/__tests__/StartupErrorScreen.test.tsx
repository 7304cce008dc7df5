import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestContext';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { MIGRATIONS } from '../../../database/migrations/migrateDatabase';
import { COLLECTION_FILE_NAME } from '../../../database/openCollectionDatabase';

test('a failed start shows an error screen from which a retry recovers', async () => {
  const services = createTestServices();
  jest.spyOn(services.sqlite, 'openConnection').mockRejectedValueOnce(new Error('Disk I/O error.'));
  await renderApp(services);
  await screen.findByText('Studshelf couldn’t start');

  await pressControl('Try again');

  expect(await screen.findByLabelText('Add your first set')).toBeOnTheScreen();
});

test('a database from a newer version asks for an app update', async () => {
  const services = createTestServices();
  const connection = await services.sqlite.openConnection(COLLECTION_FILE_NAME);
  await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await connection.close();

  await renderApp(services);

  expect(await screen.findByText(/saved by a newer version of Studshelf/)).toBeOnTheScreen();
});
