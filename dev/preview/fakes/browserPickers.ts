import type { DocumentPicker, FileStore } from '../../../src/platform/files';
import type { PhotoPicker } from '../../../src/platform/media';
import { createCacheUri } from '../../fakes/StreamingFileStore';
import { writeFile } from './browserFileStore';
import { downloadFile } from './downloads';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.click();
  });
}

async function copyToCache(files: FileStore, file: File): Promise<string> {
  const uri = createCacheUri(files, file.name);
  await writeFile(uri, file);
  return uri;
}

export function createBrowserDocumentPicker(files: FileStore): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles('', 1);
      return file ? { uri: await copyToCache(files, file), name: file.name, sizeBytes: file.size } : null;
    },
    async saveDocument(sourceUri, fileName, mimeType) {
      await downloadFile(sourceUri, fileName, mimeType);
      return 'saved';
    },
  };
}

export function createBrowserPhotoPicker(files: FileStore): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      const chosenFiles = await chooseFiles('image/*', source === 'camera' ? 1 : maxCount);
      return Promise.all(chosenFiles.map((file) => copyToCache(files, file)));
    },
  };
}
