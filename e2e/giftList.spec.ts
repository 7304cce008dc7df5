import fs from 'node:fs';
import { expect, test } from '@playwright/test';
import { AppDriver } from './support/AppDriver';
import { chooseFile, downloadFile } from './support/fileTransfers';
import { openPreview } from './support/openPreview';

/** The offsets of the width and the height in a PNG file's IHDR chunk. */
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** A chat app scales a picture's long edge to about 1,600 pixels, which leaves this ratio over 500 wide. */
const MAX_ASPECT_RATIO = 3;

/** Imports the first `setCount` sets of the sample catalog as wishes. */
async function importWishlist(app: AppDriver, setCount: number): Promise<void> {
  const rows = fs.readFileSync('dev/catalog-sample/rebrickable/sets.csv', 'utf8').split('\n');
  const items = rows
    .slice(1, setCount + 1)
    .map((row) => `<ITEM><ITEMTYPE>S</ITEMTYPE><ITEMID>${row.split(',')[0]}</ITEMID></ITEM>`);
  const buffer = Buffer.from(`<INVENTORY>${items.join('')}</INVENTORY>`);

  await app.press('Import or restore');
  await app.press(/^Import a list/);
  await chooseFile(app, 'Choose a file', { name: 'wishlist.xml', mimeType: 'text/xml', buffer });
  await app.press(/^Import \d+ items?$/);
  await app.getControl(/^Undo/).waitFor();
}

for (const { setCount, shareLabel } of [
  { setCount: 1, shareLabel: 'Share picture' },
  { setCount: 60, shareLabel: 'Share picture 1 of 6' },
]) {
  test(`shares a legible picture of a gift list of ${setCount}, offline`, async ({ page }) => {
    const app = new AppDriver(page);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openPreview(page, { offline: true });
    await importWishlist(app, setCount);
    await openPreview(page, { offline: true });

    await app.press('Wishlist');
    await app.press('Share gift list');
    await app.press('Preview');
    const picture = fs.readFileSync(await downloadFile(app, shareLabel));

    const width = picture.readUInt32BE(PNG_WIDTH_OFFSET);
    expect(width).toBeGreaterThanOrEqual(340);
    expect(picture.readUInt32BE(PNG_HEIGHT_OFFSET) / width).toBeLessThan(MAX_ASPECT_RATIO);
  });
}
