import fs from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';
import { AppDriver } from './support/AppDriver';
import { openPreview } from './support/openPreview';

test('a shared collection is a PNG with drawn content', async ({ page }, testInfo) => {
  await openPreview(page, { demo: true });
  const app = new AppDriver(page);
  await app.press('Share');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press(/^Share picture 1 of/)]);

  const picturePath = testInfo.outputPath('picture.png');
  await download.saveAs(picturePath);
  const { data } = PNG.sync.read(await fs.readFile(picturePath));
  const colors = new Set(new Uint32Array(Uint8Array.from(data).buffer));
  expect(colors.size).toBeGreaterThan(1000);
});
