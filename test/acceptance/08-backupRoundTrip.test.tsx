import { screen } from '@testing-library/react-native';
import { createTestContext, createTestServices } from '../createTestContext';
import { addPhoto, addSet } from '../factories';
import { readSnapshot } from '../readSnapshot';
import { pressControl, renderApp } from '../renderApp';
import { createTemporaryDirectory } from '../setup/createTemporaryDirectory';

test('a backup restores a set, its photo and the backup date on a fresh install', async () => {
  const sourceContext = await createTestContext();
  await addPhoto(sourceContext, (await addSet(sourceContext, '10281-1')).id, 'photo of the tree');
  await renderApp(sourceContext.fakes);
  await pressControl(/^Time for a backup/);
  await pressControl('Back up now');
  await screen.findByText('Backup saved');

  const directory = createTemporaryDirectory();
  const targetServices = await renderApp(createTestServices(directory));
  targetServices.documentPicker.nextDocument =
    sourceContext.fakes.documentPicker.savedDocuments[0]?.path ?? null;
  await pressControl('Import or restore');
  await pressControl(/^Restore a backup/);
  await pressControl('Choose a file');
  await pressControl('Restore this backup');
  await pressControl('Show my collection');

  expect(await screen.findByText('Bonsai Tree')).toBeOnTheScreen();
  await pressControl('Settings');
  expect(await screen.findByText('Last backup: January 10, 2027')).toBeOnTheScreen();
  expect((await readSnapshot(await createTestContext(directory))).photos).toMatchObject([
    { content: 'photo of the tree' },
  ]);
});
