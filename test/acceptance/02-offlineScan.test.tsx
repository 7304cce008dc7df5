import { screen } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { pressControl, renderApp } from '../renderApp';
import { SAMPLE_CODES } from '../sampleCodes';
import { scanCode } from '../scanning';

test('a barcode scanned offline opens the prefilled editor with a placeholder picture', async () => {
  const { fakes } = await createTestContext();
  fakes.setOnline(false);
  await renderApp(fakes);

  await pressControl('Scan');
  await scanCode(fakes, SAMPLE_CODES.bonsaiTree, 1);

  expect(await screen.findByLabelText('Save')).toBeOnTheScreen();
  expect(screen.getByText('Bonsai Tree')).toBeOnTheScreen();
  expect(screen.getByText(/^10281 · .*2021 · 878 pieces$/)).toBeOnTheScreen();
  expect(await screen.findByTestId('item-placeholder')).toBeOnTheScreen();
});
