import type { FileStore } from '../../src/platform/files';
import type { ImageProcessor } from '../../src/platform/media';
import type { PageSize, Printing, Sharing, ViewCapture } from '../../src/platform/output';
import { createCacheUri, getFileName } from '../fakes/StreamingFileStore';

export interface FakeSharing extends Sharing {
  /** `bytes` is the file's content at the time of the share. */
  sharedFiles: { uri: string; fileName: string; mimeType: string; bytes: Uint8Array }[];
  sharedTexts: string[];
  copiedTexts: string[];
}

export interface FakePrinting extends Printing {
  /** The file at `uri` contains the HTML. */
  documents: { uri: string; html: string; pageSize: PageSize; marginPoints: number }[];
  printedUris: string[];
}

export interface FakeImageProcessor extends ImageProcessor {
  resizeRequests: { sourceUri: string; maxEdgePixels: number }[];
}

export function createFakeSharing(files: FileStore): FakeSharing {
  const fake: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    copiedTexts: [],
    async shareFile(uri, mimeType) {
      fake.sharedFiles.push({ uri, fileName: getFileName(uri), mimeType, bytes: await files.readBytes(uri) });
    },
    shareText: async (text) => void fake.sharedTexts.push(text),
    copyText: async (text) => void fake.copiedTexts.push(text),
  };
  return fake;
}

export function createFakePrinting(files: FileStore): FakePrinting {
  const fake: FakePrinting = {
    documents: [],
    printedUris: [],
    async createPdf(html, pageSize, marginPoints) {
      const uri = createCacheUri(files, 'document.pdf');
      await files.write(uri, html);
      fake.documents.push({ uri, html, pageSize, marginPoints });
      return uri;
    },
    printPdf: async (uri) => void fake.printedUris.push(uri),
  };
  return fake;
}

export function createFakeViewCapture(files: FileStore): ViewCapture {
  return {
    async captureView(viewRef) {
      if (!viewRef.current) throw new Error('viewRef does not refer to a mounted view.');
      const uri = createCacheUri(files, 'capture.png');
      await files.write(uri, '');
      return uri;
    },
  };
}

/** Passes the source's bytes through unchanged, so that a test can identify an image by its content. */
export function createFakeImageProcessor(files: FileStore): FakeImageProcessor {
  const fake: FakeImageProcessor = {
    resizeRequests: [],
    async resizeImage(sourceUri, maxEdgePixels) {
      fake.resizeRequests.push({ sourceUri, maxEdgePixels });
      const uri = createCacheUri(files, 'resized.jpg');
      await files.copy(sourceUri, uri);
      return uri;
    },
    async createThumbnailDataUri(sourceUri) {
      if (!sourceUri.startsWith('file:') || !(await files.getInfo(sourceUri))) return null;
      return `data:image/jpeg;base64,${Buffer.from(await files.readBytes(sourceUri)).toString('base64')}`;
    },
  };
  return fake;
}
