import { createTestContext, createTestServices } from '../../../../test/createTestContext';
import { createTemporaryDirectory } from '../../../../test/setup/createTemporaryDirectory';

test.each([
  ['EUR', 'EUR'],
  ['AED', 'USD'],
])('a region with the currency %s starts with %s', async (currencyCode, expectedCurrency) => {
  const directory = createTemporaryDirectory();
  const services = createTestServices(directory);
  services.device.getLocale = () => ({ languageCodes: ['en'], regionCode: null, currencyCode });

  const { settings } = await createTestContext(directory, services);

  expect(settings.getState().currency).toBe(expectedCurrency);
});
