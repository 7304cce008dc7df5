import { screen, waitFor } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { addLocation, addSet } from '../factories';
import { listLocationPaths } from '../locationQueries';
import { pressControl, renderApp } from '../renderApp';

test('deleting "Bin 3" with "Shelf B" as the replacement shows both of its sets in "Shelf B"', async () => {
  const context = await createTestContext();
  const locationId = await addLocation(context, 'Bin 3');
  await addLocation(context, 'Shelf B');
  await addSet(context, '10281-1', { locationId });
  await addSet(context, '75192-1', { locationId });
  await renderApp(context.fakes);

  await pressControl('Locations');
  await pressControl('Bin 3, 2 sets');
  await pressControl('More actions');
  await pressControl('Delete location');
  await pressControl('Shelf B');

  expect(await screen.findByLabelText('Shelf B, 2 sets')).toBeOnTheScreen();
  await pressControl('Collection');
  await waitFor(() => expect(screen.getByLabelText(/^Bonsai Tree, 10281, Shelf B/)).toBeOnTheScreen());
  expect(screen.getByLabelText(/^Millennium Falcon, 75192, Shelf B/)).toBeOnTheScreen();
  expect(await listLocationPaths(context)).toEqual(['Shelf B']);
});
