import { expect, test, type Page } from '@playwright/test';
import { AppDriver } from './support/AppDriver';
import { chooseFile, downloadFile } from './support/fileTransfers';
import { openPreview } from './support/openPreview';

async function openWithImportPreview(page: Page): Promise<AppDriver> {
  const app = new AppDriver(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, { viewport: { width: 320, height: 640 } });
  await app.press('Import or restore');
  await app.press(/^Import a list/);
  const buffer = Buffer.from('set_number\n10281');
  await chooseFile(app, 'Choose a file', { name: 'sets.csv', mimeType: 'text/csv', buffer });
  return app;
}

/** Presses a control, and then the same position again as soon as `resultTitle` is visible. */
async function pressPositionTwice(app: AppDriver, label: string, resultTitle: string): Promise<void> {
  await app.press(label);
  await app.getText(resultTitle).waitFor();
  await app.page.mouse.down();
  await app.page.mouse.up();
}

test('a double tap on the import button opens the imported collection', async ({ page }) => {
  const app = await openWithImportPreview(page);

  await pressPositionTwice(app, 'Import 1 item', 'Import complete');

  await expect(app.getText('Bonsai Tree')).toBeVisible();
});

test('a double tap on the restore button opens the restored collection', async ({ page }) => {
  const app = await openWithImportPreview(page);
  for (const label of ['Import 1 item', 'View collection', /^Time for a backup/]) await app.press(label);
  const backupPath = await downloadFile(app, 'Back up now');
  for (const label of ['Done', 'Settings', 'Restore']) await app.press(label);
  await chooseFile(app, 'Choose a file', backupPath);

  await pressPositionTwice(app, 'Restore this backup', 'Your collection is back');

  await expect(app.getText('Bonsai Tree')).toBeVisible();
});
