import { screen } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { addSet } from '../factories';
import { enterText, pressControl, renderApp } from '../renderApp';

it('shows +30 (+30%) for a set with price paid 100 and own value 130', async () => {
  const context = await createTestContext();
  await addSet(context, '21325-1');
  await renderApp(context.fakes);

  await pressControl(/^Medieval Blacksmith/);
  await pressControl('Edit');
  await enterText('Price paid', '100');
  await enterText('Your value', '130');
  await pressControl('Save');

  expect(await screen.findByText('+$30')).toBeOnTheScreen();
  expect(screen.getByText('+30%')).toBeOnTheScreen();
});
