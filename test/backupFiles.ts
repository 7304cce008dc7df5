import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createBackup } from '../src/services/backup/createBackup';
import { restoreBackup, stageRestore } from '../src/services/backup/restoreBackup';
import type { TestContext } from './createTestContext';
import { createTemporaryDirectory } from './setup/createTemporaryDirectory';

export const ignoreProgress = () => undefined;

/** Returns the path of the saved zip. */
export async function saveBackup(context: TestContext): Promise<string> {
  const { status } = await createBackup(context, { destination: 'directory', onProgress: ignoreProgress });
  const document = context.fakes.documentPicker.savedDocuments.at(-1);
  if (!document) throw new Error(`createBackup saved no file and returned the status "${status}".`);
  return document.path;
}

export function writeTemporaryZip(bytes: Uint8Array): string {
  const zipPath = `${createTemporaryDirectory()}/backup.zip`;
  fs.writeFileSync(zipPath, bytes);
  return zipPath;
}

/** Stages and commits the backup, and returns the final status. */
export async function restoreFile(context: TestContext, zipPath: string): Promise<string> {
  const staged = await stageRestore(context, pathToFileURL(zipPath).href);
  return staged.status === 'staged'
    ? (await restoreBackup(context, staged, ignoreProgress)).status
    : staged.status;
}
