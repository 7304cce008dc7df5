import { readFile } from './browserFileStore';

export function downloadBlob(blob: Blob, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = fileName;
  anchor.click();
}

/** Copies the file into memory first, because the caller may delete it before the download has read it. */
export async function downloadFile(uri: string, fileName: string, mimeType: string): Promise<void> {
  downloadBlob(new Blob([await (await readFile(uri)).bytes()], { type: mimeType }), fileName);
}
