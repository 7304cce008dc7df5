import { screen } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { addSet } from '../factories';
import { pressControl, renderApp } from '../renderApp';

it('shows "1 missing" when 3 of the 4 figures of a set are present', async () => {
  const context = await createTestContext();
  await addSet(context, '21325-1');
  await renderApp(context.fakes);
  await pressControl(/^Medieval Blacksmith/);
  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(4);

  await pressControl('Archer');

  expect(await screen.findByText('1 missing')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});
