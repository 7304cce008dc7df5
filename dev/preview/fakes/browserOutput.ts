import { captureRef } from 'react-native-view-shot';
import type { FileStore } from '../../../src/platform/files';
import type { Printing, Sharing, ViewCapture } from '../../../src/platform/output';
import { createCacheUri, getFileName } from '../../fakes/StreamingFileStore';
import { writeFile } from './browserFileStore';
import { downloadBlob, downloadFile } from './downloads';

/** A page cannot render a PDF, so a PDF file holds HTML that prints with the same page size and margins. */
function downloadPdf(uri: string): Promise<void> {
  return downloadFile(uri, `${getFileName(uri)}.html`, 'text/html');
}

/** A share is a download. */
export function createBrowserSharing(): Sharing {
  return {
    shareFile: (uri, mimeType) =>
      mimeType === 'application/pdf' ? downloadPdf(uri) : downloadFile(uri, getFileName(uri), mimeType),
    shareText: async (text) => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared.txt'),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}

export function createBrowserPrinting(files: FileStore): Printing {
  return {
    async createPdf(html, { widthPoints, heightPoints }, marginPoints) {
      const uri = createCacheUri(files, 'document.pdf');
      const pageRule = `@page { size: ${widthPoints}pt ${heightPoints}pt; margin: ${marginPoints}pt; }`;
      await files.write(uri, `${html}<style>${pageRule}</style>`);
      return uri;
    },
    printPdf: downloadPdf,
  };
}

export function createBrowserViewCapture(files: FileStore): ViewCapture {
  return {
    async captureView(viewRef) {
      const dataUri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
      const uri = createCacheUri(files, 'capture.png');
      await writeFile(uri, await (await fetch(dataUri)).blob());
      return uri;
    },
  };
}
