import { screen } from '@testing-library/react-native';
import { saveBackup } from '../../../../test/backupFiles';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addSet } from '../../../../test/factories';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { selectOwnedSets } from '../../../database/ownedSetRepository';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function chooseBackupFile(zipPath: string): Promise<void> {
  context.fakes.documentPicker.nextDocument = zipPath;
  await renderApp(context.fakes);
  for (const label of ['Settings', 'Restore', 'Choose a file']) await pressControl(label);
}

it('undoes a restore from a preview that is labeled as the undo', async () => {
  await addSet(context, '10281-1');
  const zipPath = await saveBackup(context);
  await addSet(context, '21318-1');
  await chooseBackupFile(zipPath);
  await pressControl('Restore this backup');

  await pressControl('Undo restore');
  await screen.findByText('Undo the last restore?');
  expect(await selectOwnedSets(context.database)).toHaveLength(1);
  await pressControl('Undo restore');

  await screen.findByText('Your collection is back');
  expect(await selectOwnedSets(context.database)).toHaveLength(2);
});

it('warns before replacing locations that hold no items', async () => {
  const zipPath = await saveBackup(context);
  await addLocation(context, 'Attic');

  await chooseBackupFile(zipPath);

  expect(await screen.findByText('This replaces everything on this phone')).toBeOnTheScreen();
});

it('offers a retry when the disk is full', async () => {
  const zipPath = await saveBackup(context);
  context.fakes.files.freeBytes = 10;
  await chooseBackupFile(zipPath);
  await screen.findByText('Not enough storage');

  await pressControl('Try again');

  expect(await screen.findByText('Restore a backup')).toBeOnTheScreen();
});
