import { test } from '@playwright/test';
import { startFakeCatalogServer, type FakeCatalogServer } from '../../dev/catalog-server/fakeCatalogServer';
import { matchPrefix } from '../support/AppDriver';
import { defineTour } from '../support/defineTour';
import type { OpenPreviewOptions } from '../support/openPreview';

const options: OpenPreviewOptions = {};
let server: FakeCatalogServer;

test.beforeEach(async () => {
  server = await startFakeCatalogServer();
  // The launch check must fail, or it would replace the sample catalog before the first capture.
  server.behavior = 'manifestStatus500';
  options.api = server.url;
});

test.afterEach(() => server.close());

defineTour('settings', options, async ({ app, page, t, capture }) => {
  await app.press(t('onboarding.skip'));
  await app.press(t('common.settings'));
  await capture('settings');

  await app.press(matchPrefix(t('settings.language')));
  await capture('settings-language');
  await page.mouse.click(10, 10);
  await app.press(matchPrefix(t('settings.currency')));
  await capture('settings-currency');
  await page.mouse.click(10, 10);

  const aboutRow = app.getControl(matchPrefix(t('settings.about.title')));
  async function checkCatalog(expectedText: string, name: string) {
    await app.press(t('settings.catalog.checkNow'));
    await app.getText(expectedText).waitFor();
    await aboutRow.scrollIntoViewIfNeeded();
    await capture(name);
  }
  await checkCatalog(t('settings.catalog.failure.serverError'), 'settings-catalog-failed');
  server.behavior = 'slowDownload';
  await checkCatalog(t('settings.catalog.checking'), 'settings-catalog-progress');
  await app.getText(t('settings.catalog.updated')).waitFor();
  await app.press(t('settings.analytics'));
  await checkCatalog(t('settings.catalog.unchanged'), 'settings-catalog-current');

  await aboutRow.click();
  await capture('about');
});
