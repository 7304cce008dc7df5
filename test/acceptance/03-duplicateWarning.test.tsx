import { screen } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { addCollection, addLocation, addSet } from '../factories';
import { pressControl, renderApp } from '../renderApp';
import { submitSetNumber } from '../scanning';

test('adding a set that another collection owns names that collection and its location', async () => {
  const context = await createTestContext();
  await addSet(context, '10281-1', {
    collectionId: await addCollection(context, 'Kid A'),
    locationId: await addLocation(context, 'Playroom > Shelf B'),
  });
  await context.settings.updateSettings({ openCollectionId: await addCollection(context, 'Kid B') });
  await renderApp(context.fakes);
  await screen.findByLabelText('Switch collection: Kid B');

  await pressControl('Scan');
  await pressControl('Number');
  await submitSetNumber('10281');

  expect(await screen.findByText('Kid A · Playroom › Shelf B')).toBeOnTheScreen();
  expect(screen.getByText('You already have this one')).toBeOnTheScreen();
});
