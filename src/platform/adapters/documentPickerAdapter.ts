import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker, PickedDocument } from '../files';
import { hasErrorCode } from './nativeValues';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDocument(): Promise<PickedDocument | null> {
  // Providers report unreliable MIME types for CSV, XML and zip files, so every type is offered.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  // A provider may omit the size, so it is read from the copy.
  return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
}

async function copyToFileDirectory(source: File, directory: Directory, fileName: string): Promise<boolean> {
  const destination = new File(directory, fileName);
  if (destination.exists) return false;
  await source.copy(destination);
  return true;
}

/** Before Android 8, a rename to the same name fails. */
function renameFile(file: File, name: string): void {
  if (file.name !== name) file.rename(name);
}

/** A content URI has no child paths, so the copy can only take the name of its source. */
async function copyToContentDirectory(
  source: File,
  directory: Directory,
  fileName: string,
): Promise<boolean> {
  const originalName = source.name;
  renameFile(source, fileName);
  try {
    await source.copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    throw error;
  } finally {
    renameFile(source, originalName);
  }
}

function appendCopyNumber(fileName: string, copyNumber: number): string {
  return copyNumber === 1 ? fileName : fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
}

async function saveDocument(sourceUri: string, fileName: string): Promise<'saved' | 'cancelled'> {
  const directory = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
    throw error;
  });
  if (!directory) return 'cancelled';

  const copyUnlessPresent = Platform.OS === 'android' ? copyToContentDirectory : copyToFileDirectory;
  for (let copyNumber = 1; ; copyNumber++) {
    if (await copyUnlessPresent(new File(sourceUri), directory, appendCopyNumber(fileName, copyNumber)))
      return 'saved';
  }
}

export function createDocumentPickerAdapter(): DocumentPicker {
  return { pickDocument, saveDocument };
}
