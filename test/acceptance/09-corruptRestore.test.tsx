import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { saveBackup } from '../backupFiles';
import { createTestContext } from '../createTestContext';
import { addPhoto, addSet } from '../factories';
import { readSnapshot } from '../readSnapshot';
import { pressControl, renderApp } from '../renderApp';

test('a truncated zip shows the error and leaves the data unchanged', async () => {
  const context = await createTestContext();
  const zipBytes = fs.readFileSync(await saveBackup(context));
  await addPhoto(context, (await addSet(context, '10281-1')).id);
  const expectedSnapshot = await readSnapshot(context);
  context.fakes.documentPicker.nextDocument = {
    name: 'backup.zip',
    content: zipBytes.subarray(0, zipBytes.length / 2),
  };
  await renderApp(context.fakes);

  await pressControl('Settings');
  await pressControl('Restore');
  await pressControl('Choose a file');

  expect(await screen.findByText('Backup unreadable')).toBeOnTheScreen();
  expect(await readSnapshot(context)).toEqual(expectedSnapshot);
});
