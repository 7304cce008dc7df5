import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { selectOwnedSets } from '../../../database/ownedSetRepository';
import { createBackup } from '../../../services/backup/createBackup';

it('undoes a restore from a preview that is labeled as the undo', async () => {
  const context = await createTestContext();
  const { database, fakes } = context;
  await addSet(context, '10281-1');
  await createBackup(context, { destination: 'directory', onProgress: () => undefined });
  await addSet(context, '21318-1');
  fakes.documentPicker.nextDocument = fakes.documentPicker.savedDocuments[0]?.path ?? null;
  await renderApp(fakes);
  for (const label of ['Settings', 'Restore', 'Choose a file', 'Restore this backup'])
    await pressControl(label);

  await pressControl('Undo restore');
  await screen.findByText('Undo the last restore?');
  expect(await selectOwnedSets(database)).toHaveLength(1);
  await pressControl('Undo restore');

  await screen.findByText('Your collection is back');
  expect(await selectOwnedSets(database)).toHaveLength(2);
});
