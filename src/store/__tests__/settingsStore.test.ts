import { createTestServices } from '../../../test/createTestContext';
import { createSettingsStore, SETTINGS_STORAGE_KEY } from '../settingsStore';

async function loadStoredText(text: string) {
  const services = createTestServices();
  await services.settingsStorage.setItem(SETTINGS_STORAGE_KEY, text);
  const store = createSettingsStore(services);
  await store.loadSettings();
  return store.getState();
}

test('the defaults follow the first supported device language and the region', () => {
  const services = createTestServices();
  services.device.getLocale = () => ({
    languageCodes: ['it', 'fr', 'en'],
    regionCode: 'CH',
    currencyCode: 'CHF',
  });

  expect(createSettingsStore(services).getState()).toMatchObject({ language: 'fr', currency: 'CHF' });
});

test('an invalid stored value resets only itself', async () => {
  const settings = await loadStoredText(JSON.stringify({ themeMode: 'sepia', language: 'de' }));

  expect(settings).toMatchObject({ themeMode: 'system', language: 'de' });
});

test.each(['{"language":', 'null', '[]'])('the stored text %s gives the defaults', async (text) => {
  expect(await loadStoredText(text)).toMatchObject({ language: 'en', isAnalyticsEnabled: false });
});
