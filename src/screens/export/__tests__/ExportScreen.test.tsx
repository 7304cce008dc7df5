import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addSet } from '../../../../test/factories';
import { pressControl, renderApp } from '../../../../test/renderApp';

async function openExport(context: TestContext): Promise<void> {
  await renderApp(context.fakes);
  await pressControl('Settings');
  await pressControl('Export');
}

it('saves the collection as a dated CSV file', async () => {
  const context = await createTestContext();
  await addSet(context, '10281-1');
  await openExport(context);
  await screen.findByText('studshelf-collection-2027-01-10.csv');
  await pressControl('Save file');
  await screen.findByText('File saved');
  const savedTexts = context.fakes.documentPicker.savedDocuments.map(({ path }) =>
    fs.readFileSync(path, 'utf8'),
  );
  expect(savedTexts).toEqual([expect.stringContaining('10281-1,Bonsai Tree')]);
});

async function openWantListExport(): Promise<TestContext> {
  const context = await createTestContext();
  await addSet(context, '10281-1', { buildState: 'wanted' });
  await addSet(context, '71045-9', { buildState: 'wanted' });
  await openExport(context);
  await pressControl(/^BrickLink wanted list/);
  return context;
}

it('names a set that the want list omits', async () => {
  await openWantListExport();
  expect(await screen.findByText('71045-9 · BrickLink uses another number')).toBeOnTheScreen();
});

it('copies the want list', async () => {
  const context = await openWantListExport();
  await screen.findByText('studshelf-wanted-list-2027-01-10.xml');
  await pressControl('Copy XML');
  await screen.findByText('Copied');
  expect(context.fakes.sharing.copiedTexts).toEqual([expect.stringContaining('<ITEMID>10281-1</ITEMID>')]);
});

it('offers no file while there is nothing to export', async () => {
  await openExport(await createTestContext());
  await screen.findByText('Nothing to export');
  expect(screen.getByLabelText('Save file')).toBeDisabled();
});
