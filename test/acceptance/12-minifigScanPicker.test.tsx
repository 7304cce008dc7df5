import { screen } from '@testing-library/react-native';
import { listItems } from '../../src/database/itemRepository';
import { createTestContext } from '../createTestContext';
import { pressControl, renderApp } from '../renderApp';
import { SAMPLE_CODES } from '../sampleCodes';
import { scanCode } from '../scanning';

async function openPicker() {
  const context = await createTestContext();
  await renderApp(context.fakes);
  await pressControl('Scan');
  await scanCode(context.fakes, SAMPLE_CODES.twoMinifigs);
  await screen.findByText('Which one did you get?');
  return context;
}

test('a code that maps to two figures shows both, and adds exactly the chosen one', async () => {
  const { database } = await openPicker();
  expect(screen.getByLabelText('Lantern Keeper')).toBeOnTheScreen();

  await pressControl('Kite Flyer');
  await pressControl('Save');
  await screen.findByLabelText('Done');

  expect(await listItems(database, {}, 'name')).toMatchObject([{ kind: 'minifig', name: 'Kite Flyer' }]);
});

test('a cancelled picker adds nothing', async () => {
  const { database } = await openPicker();

  await pressControl('Cancel');

  expect(await screen.findByText('Point at the barcode on the box')).toBeOnTheScreen();
  expect(await listItems(database, {}, 'name')).toEqual([]);
});
