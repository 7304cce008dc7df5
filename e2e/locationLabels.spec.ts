import { expect, test } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { extractText } from 'unpdf';
import { AppDriver } from './support/AppDriver';
import { openPreview } from './support/openPreview';
import { printDownloadedDocument } from './support/printDownloadedDocument';
import { renderPdfPage } from './support/renderPdfPage';

/** Decodes one label of the first row. It is cropped because jsQR reads only one code from a picture. */
function decodeLabel(sheet: PNG, columnIndex: number): string {
  const label = new PNG({ width: Math.floor(sheet.width / 2), height: Math.floor(sheet.height / 4) });
  PNG.bitblt(sheet, label, columnIndex * label.width, 0, label.width, label.height);
  const qrCode = jsQR(new Uint8ClampedArray(label.data), label.width, label.height);
  if (!qrCode) throw new Error(`The first label in column ${columnIndex} has no readable QR code.`);
  return qrCode.data;
}

test('a QR code decoded from the label PDF opens its location', async ({ page, context }) => {
  const app = new AppDriver(page);
  await openPreview(page, { demo: true });
  await app.press('Locations');
  await app.press('QR labels');
  await app.press('Print labels');

  const pdf = await printDownloadedDocument(app, 'Print');
  const sheet = await renderPdfPage(await context.newPage(), pdf, 1);

  await app.press('Close');
  await app.press('QR labels');
  await app.press('Scan a label');
  await app.scanCode(decodeLabel(sheet, 1));
  await expect(page.getByRole('heading', { name: 'Bin 1', exact: true })).toBeVisible();

  await openPreview(page, { link: decodeLabel(sheet, 0) });
  await expect(page.getByRole('heading', { name: 'Attic', exact: true })).toBeVisible();
});

test('the labels of 16 bins with long names fill exactly two pages', async ({ page }) => {
  const app = new AppDriver(page);
  await openPreview(page);
  await app.press('Skip');
  await app.press('Locations');
  await app.press('Add a location');
  await app.enterText('Name', 'Very wide bin '.repeat(8));
  await app.enterText('How many', '16');
  await app.press('Create 16 locations');
  await app.press('QR labels');
  await app.press('Print labels');

  const { text } = await extractText(await printDownloadedDocument(app, 'Print'));

  expect(text.map((pageText) => pageText.match(/bin\s\d+/g)?.length)).toEqual([8, 8]);
});
