import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../renderApp';
import { submitSetNumber } from '../scanning';

test('a first set is added by its number, with its name and pieces from the catalog', async () => {
  await renderApp();

  await pressControl('Add your first set');
  await pressControl('Number');
  await submitSetNumber('10281');
  await pressControl('Save');
  await pressControl('Done');

  expect(await screen.findByText('1 set')).toBeOnTheScreen();
  expect(await screen.findByText('Bonsai Tree')).toBeOnTheScreen();
  expect(screen.getByText(/878 pcs/)).toBeOnTheScreen();
});
