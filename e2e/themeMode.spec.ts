import { expect, test } from '@playwright/test';
import { AppDriver } from './support/AppDriver';
import { openPreview } from './support/openPreview';

test('choosing the dark theme applies it at once', async ({ page }) => {
  const app = new AppDriver(page);
  await openPreview(page, { demo: true, colorScheme: 'light' });
  await app.press('Settings');

  await app.press('Dark');

  await expect(app.getText('Appearance')).toHaveCSS('color', 'rgb(232, 237, 246)');
});
