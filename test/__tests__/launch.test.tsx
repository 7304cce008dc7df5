import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../createTestContext';
import { renderApp } from '../renderApp';

test('the splash screen hides once the first screen is shown', async () => {
  const { device } = await renderApp();
  await waitFor(() => expect(device.isSplashScreenVisible).toBe(false));
});

test('the splash screen also hides after a failed start', async () => {
  const services = createTestServices();
  jest.spyOn(services.sqlite, 'openConnection').mockRejectedValue(new Error('disk I/O error'));
  await renderApp(services);
  await waitFor(() => expect(services.device.isSplashScreenVisible).toBe(false));
});

test('a launch excludes the data from the cloud backup', async () => {
  const { files } = await renderApp();
  await waitFor(() => expect(files.isExcludedFromCloudBackup).toBe(true));
});
