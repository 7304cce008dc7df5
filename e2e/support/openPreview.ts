import fs from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { formatPreviewOptions, type PreviewOptions } from '../../dev/preview/previewOptions';
import { isLoopbackHost } from '../../test/setup/isLoopbackHost';
import { SAMPLE_CATALOG_PATH } from '../../test/setup/sampleCatalogPath';

export interface OpenPreviewOptions extends PreviewOptions {
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  /** The database that serves as the bundled catalog. */
  catalogPath?: string;
}

const preparedPages = new WeakSet<Page>();

async function preparePage(page: Page, catalogPath: string): Promise<void> {
  preparedPages.add(page);
  page.on('pageerror', (error) => expect.soft(error.stack ?? error.message, 'Page error').toBeUndefined());
  await page.context().route(
    (url) => url.protocol.startsWith('http') && !isLoopbackHost(url.hostname),
    (route) => route.abort(),
  );
  const headers = { 'Last-Modified': fs.statSync(catalogPath).mtime.toUTCString() };
  await page.route('**/catalog.db', (route) =>
    route.fulfill(route.request().method() === 'HEAD' ? { headers } : { headers, path: catalogPath }),
  );
}

/**
 * Starts the app and waits until its splash screen would hide. A second call on the same page is a relaunch.
 * Requests that leave loopback are blocked, and an uncaught error in the page fails the test.
 */
export async function openPreview(page: Page, options: OpenPreviewOptions = {}): Promise<void> {
  const { colorScheme, viewport, catalogPath = SAMPLE_CATALOG_PATH, ...previewOptions } = options;
  if (!preparedPages.has(page)) await preparePage(page, catalogPath);
  if (colorScheme) await page.emulateMedia({ colorScheme });
  if (viewport) await page.setViewportSize(viewport);
  await page.goto(`/?${formatPreviewOptions(previewOptions)}`);
  await page.locator('body[data-started]').waitFor();
}
