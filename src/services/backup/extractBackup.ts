import {
  BACKUP_JSON_NAME,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_JSON_BYTES,
  type Backup,
} from '../../domain/backupFormat';
import { parseBackup } from '../../domain/parseBackup';
import type { AppContext } from '../AppContext';

export type BackupRefusal = 'unreadable' | 'newerFormat' | 'diskFull' | 'tooLarge';

type ExtractionResult = { status: 'valid'; backup: Backup } | { status: BackupRefusal };

async function readExtractedBackup({ files }: AppContext, directoryUri: string): Promise<ExtractionResult> {
  const jsonUri = directoryUri + BACKUP_JSON_NAME;
  if (((await files.getInfo(jsonUri))?.sizeBytes ?? 0) > MAX_BACKUP_JSON_BYTES) return { status: 'tooLarge' };
  const result = parseBackup(JSON.parse(await files.readText(jsonUri)));
  if (result.status !== 'valid') return result;

  for (const { filePath } of result.backup.data.photos) {
    const info = await files.getInfo(directoryUri + filePath);
    if (!info || info.isDirectory) return { status: 'unreadable' };
  }
  return result;
}

/** Extracts the zip into `directoryUri`, replacing that directory, and validates everything in it. */
export async function extractBackup(
  context: AppContext,
  zipUri: string,
  directoryUri: string,
): Promise<ExtractionResult> {
  const { archive, files } = context;
  await files.remove(directoryUri);
  try {
    const { entryCount, uncompressedBytes } = await archive.readSummary(zipUri);
    if (entryCount > MAX_BACKUP_ENTRY_COUNT) return { status: 'tooLarge' };
    if (uncompressedBytes > (await files.getFreeBytes())) return { status: 'diskFull' };
    await archive.unzip(zipUri, directoryUri);
    return await readExtractedBackup(context, directoryUri);
  } catch {
    // Not a zip, a failed checksum, an entry outside the directory, or a missing or malformed backup.json.
    return { status: 'unreadable' };
  }
}
