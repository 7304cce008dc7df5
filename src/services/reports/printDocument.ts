import { html, type Html } from '../../domain/html';
import type { PageSize } from '../../platform/output';
import type { AppContext } from '../AppContext';

const A4_PAGE: PageSize = { widthPoints: 595, heightPoints: 842 };
const LETTER_PAGE: PageSize = { widthPoints: 612, heightPoints: 792 };
const LETTER_REGION_CODES = 'US CA MX PR BZ CL CO CR GT NI PA PH SV VE'.split(' ');

/** At 4 bytes a character, the name stays within a file system's limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

export interface PrintableDocument {
  /** The PDF's title and its file name. It may contain user text. */
  title: string;
  /** A `<style>` element. */
  styles: Html;
  body: Html;
  marginPoints: number;
}

export type PdfDestination = 'share' | 'print';

export function getPageSize({ device }: AppContext): PageSize {
  return LETTER_REGION_CODES.includes(device.getLocale().regionCode ?? '') ? LETTER_PAGE : A4_PAGE;
}

function createPdfFileName(title: string): string {
  const safeTitle = title.replace(/[\s\p{Cc}\p{Cs}/\\:*?"<>|%#.]+/gu, ' ');
  return `${[...safeTitle].slice(0, MAX_FILE_NAME_LENGTH).join('').trim()}.pdf`;
}

/** Renders `document` to a PDF in the region's page size, and opens the share sheet or the print dialog. */
export async function printDocument(
  context: AppContext,
  { title, styles, body, marginPoints }: PrintableDocument,
  destination: PdfDestination,
): Promise<void> {
  const { files, printing, sharing, settings } = context;
  const { markup } = html`<!doctype html>
    <html lang="${settings.getState().language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          * {
            box-sizing: border-box;
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
          }
          body {
            margin: 0;
            color: #111827;
            font-family: system-ui, sans-serif;
          }
        </style>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  const temporaryUri = await printing.createPdf(markup, getPageSize(context), marginPoints);
  // The file is not deleted afterward, because the receiving app may read it after the share sheet closes.
  const uri = `${files.cacheDirectoryUri}documents/${encodeURIComponent(createPdfFileName(title))}`;
  await files.move(temporaryUri, uri);
  await (destination === 'share' ? sharing.shareFile(uri, 'application/pdf') : printing.printPdf(uri));
}
