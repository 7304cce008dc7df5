import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { selectOwnedSets } from '../../../database/ownedSetRepository';

async function openFile(content: string): Promise<TestContext> {
  const context = await createTestContext();
  await context.settings.updateSettings({ isOnboardingComplete: false });
  context.fakes.documentPicker.nextDocument = { name: 'sets.csv', content };
  await renderApp(context.fakes);
  await pressControl('Import or restore');
  await pressControl(/^Import a list/);
  await pressControl('Choose a file');
  return context;
}

/** The button ignores a press while the plan is being computed. */
async function confirmImport(label: string): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText(label)).not.toBeBusy());
  await pressControl(label);
  await screen.findByText('Import complete');
}

it('previews a file without writing', async () => {
  const { database } = await openFile('set_number,quantity\n10281,2');
  expect(await screen.findByLabelText('2 Sets')).toBeOnTheScreen();
  expect(await selectOwnedSets(database)).toEqual([]);
});

it('lists a skipped row with its reason', async () => {
  await openFile('set_number,quantity\n10281,2\n9999991,1');
  expect(await screen.findByText('Row 3 · 9999991')).toBeOnTheScreen();
  expect(screen.getByText('9999991 isn’t in the catalog')).toBeOnTheScreen();
});

it('shows the imported sets in the collection', async () => {
  await openFile('set_number,location\n10281,Attic > Bin 3');
  await confirmImport('Import 1 item');
  await pressControl('View collection');
  expect(await screen.findByLabelText(/^Bonsai Tree, 10281, Bin 3/)).toBeOnTheScreen();
});

it('undoes an import after a confirmation', async () => {
  const { database } = await openFile('set_number,quantity\n10281,2');
  await confirmImport('Import 2 items');
  await pressControl('Undo import');
  await screen.findByText('Undo this import?');
  await pressControl('Undo import');
  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(await selectOwnedSets(database)).toEqual([]);
});

it('keeps an import whose undo is not confirmed', async () => {
  const { database } = await openFile('set_number,quantity\n10281,2');
  await confirmImport('Import 2 items');
  await pressControl('Undo import');
  await pressControl('Keep the import');
  expect(await selectOwnedSets(database)).toHaveLength(2);
});

it('imports an ambiguous date only after the user selects the date order', async () => {
  const { database } = await openFile('Number,Date\n10281,03/07/2025');
  expect(await screen.findByLabelText('Answer the question first')).toBeDisabled();
  await pressControl('July 3, 2025');
  await confirmImport('Import 1 item');
  expect(await selectOwnedSets(database)).toMatchObject([{ purchaseDate: '2025-07-03' }]);
});

it('updates an entry list that opens before the answer is applied', async () => {
  await openFile('Number,Date\n10281,03/07/2025');
  const entriesButton = await screen.findByLabelText('See what will be added');
  fireEvent.press(screen.getByLabelText('July 3, 2025'));
  fireEvent.press(entriesButton);
  expect(await screen.findByText('10281 · Built · Jul 3, 2025')).toBeOnTheScreen();
});

it('lets the user assign the number column', async () => {
  await openFile('Name,Doosnummer\nBonsai Tree,10281');
  await pressControl(/^Doosnummer/);
  await pressControl('Set number');
  expect(await screen.findByLabelText('1 Set')).toBeOnTheScreen();
});

it('explains why a file is refused', async () => {
  await openFile('Part,Color,Quantity\n3001,4,2');
  expect(await screen.findByText(/^This is a parts list/)).toBeOnTheScreen();
});
