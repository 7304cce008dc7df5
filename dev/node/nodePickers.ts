import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { DocumentPicker, FileStore } from '../../src/platform/files';
import type { PhotoPicker, PhotoSource } from '../../src/platform/media';
import { createCacheUri, getFileName, getFileSize } from '../fakes/StreamingFileStore';

/** The path of an existing file, or the name and content of a new one. */
type FileSelection = string | { name: string; content: string | Uint8Array };

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user chooses in the next dialog. With null, the user cancels. */
  nextDocument: FileSelection | null;
  isSaveCancelled: boolean;
  savedDocuments: { path: string; fileName: string; mimeType: string }[];
}

export interface FakePhotoPicker extends PhotoPicker {
  /** What the user chooses in the next dialog. With an empty array, the user cancels. */
  nextPhotos: FileSelection[];
  requests: { source: PhotoSource; maxCount: number }[];
}

async function copyToCache(files: FileStore, selection: FileSelection): Promise<string> {
  const isPath = typeof selection === 'string';
  const uri = createCacheUri(files, isPath ? path.basename(selection) : selection.name);
  await (isPath ? files.copy(pathToFileURL(selection).href, uri) : files.write(uri, selection.content));
  return uri;
}

export function createFakeDocumentPicker(files: FileStore, saveDirectory: string): FakeDocumentPicker {
  const fake: FakeDocumentPicker = {
    nextDocument: null,
    isSaveCancelled: false,
    savedDocuments: [],
    async pickDocument() {
      const selection = fake.nextDocument;
      fake.nextDocument = null;
      if (selection === null) return null;
      const uri = await copyToCache(files, selection);
      return { uri, name: getFileName(uri), sizeBytes: await getFileSize(files, uri) };
    },
    async saveDocument(sourceUri, fileName, mimeType) {
      if (fake.isSaveCancelled) return 'cancelled';
      const destinationUrl = pathToFileURL(path.join(saveDirectory, crypto.randomUUID(), fileName)).href;
      await files.copy(sourceUri, destinationUrl);
      fake.savedDocuments.push({ path: fileURLToPath(destinationUrl), fileName, mimeType });
      return 'saved';
    },
  };
  return fake;
}

export function createFakePhotoPicker(files: FileStore): FakePhotoPicker {
  const fake: FakePhotoPicker = {
    nextPhotos: [],
    requests: [],
    pickPhotos(source, maxCount) {
      fake.requests.push({ source, maxCount });
      const selections = fake.nextPhotos.slice(0, source === 'camera' ? 1 : maxCount);
      fake.nextPhotos = [];
      return Promise.all(selections.map((selection) => copyToCache(files, selection)));
    },
  };
  return fake;
}
