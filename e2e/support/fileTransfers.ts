import type { FileChooser } from '@playwright/test';
import type { AppDriver } from './AppDriver';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/** Presses the control that opens a document or photo picker, and selects `file`. */
export async function chooseFile(app: AppDriver, label: string, file: ChosenFile): Promise<void> {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(label)]);
  await fileChooser.setFiles(file);
}

/** Presses the control that saves or shares a file, and returns the path of the download. */
export async function downloadFile(app: AppDriver, label: string): Promise<string> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(label)]);
  return download.path();
}
