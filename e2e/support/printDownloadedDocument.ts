import fs from 'node:fs/promises';
import { test } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { downloadFile } from './fileTransfers';

/** Presses the control that creates a PDF. The preview downloads its HTML, which Chromium then prints. */
export async function printDownloadedDocument(app: AppDriver, label: string): Promise<Uint8Array> {
  const htmlPath = await downloadFile(app, label);
  const printPage = await app.page.context().newPage();
  await printPage.setContent(await fs.readFile(htmlPath, 'utf8'));
  const pdf = await printPage.pdf({ preferCSSPageSize: true, path: test.info().outputPath('document.pdf') });
  await printPage.close();
  return new Uint8Array(pdf);
}
