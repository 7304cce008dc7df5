import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestContext';
import { pressControl, renderApp } from '../../../../test/renderApp';

test('the device language is preselected', async () => {
  const services = createTestServices();
  services.device.getLocale = () => ({ languageCodes: ['de'], regionCode: 'DE', currencyCode: 'EUR' });

  await renderApp(services);

  expect(await screen.findByLabelText('Deutsch')).toBeChecked();
});

test('the first collection is named in the chosen language', async () => {
  await renderApp();

  await pressControl('Français');
  await pressControl('Passer');

  expect(await screen.findByText('Ma collection')).toBeOnTheScreen();
});

test('onboarding does not return after a relaunch', async () => {
  const services = await renderApp();
  await pressControl('Skip');
  await screen.findByText('No sets yet');

  await renderApp(services);

  expect(await screen.findByText('No sets yet')).toBeOnTheScreen();
});
