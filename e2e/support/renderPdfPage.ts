import path from 'node:path';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type * as PdfJs from 'unpdf/pdfjs';

const PDFJS_PATH = path.join(path.dirname(require.resolve('unpdf')), 'pdfjs.mjs');

/** About 150 dots per inch, which is coarser than any printer. */
const RENDER_SCALE = 2;

/** Rasterizes a page of `pdf` with PDF.js, inside `page` because Node has no canvas. `pageNumber` starts at 1. */
export async function renderPdfPage(page: Page, pdf: Uint8Array, pageNumber: number): Promise<PNG> {
  await page.route('**/pdfjs.mjs', (route) => route.fulfill({ path: PDFJS_PATH }));
  await page.route('**/blank.html', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank.html');
  const dataUrl = await page.evaluate(
    async (input) => {
      const { getDocument } = (await import(input.moduleUrl)) as typeof PdfJs;
      const pdfDocument = await getDocument({ data: input.pdf }).promise;
      const pdfPage = await pdfDocument.getPage(input.pageNumber);
      const viewport = pdfPage.getViewport({ scale: input.scale });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      await pdfPage.render({ canvas, viewport }).promise;
      return canvas.toDataURL();
    },
    { moduleUrl: '/pdfjs.mjs', pdf: new Uint8Array(pdf), pageNumber, scale: RENDER_SCALE },
  );
  return PNG.sync.read(Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'));
}
