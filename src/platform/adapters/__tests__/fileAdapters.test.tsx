import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { listContents, unzip, zip, type ZipEntry } from 'react-native-zip-archive';
import { createArchiveAdapter } from '../archiveAdapter';
import { createDocumentPickerAdapter } from '../documentPickerAdapter';
import { createFileStoreAdapter } from '../fileStoreAdapter';
import { createCodedError, selectByPlatform } from './nativeTestSupport';

const mockExcludeDirectory = jest.fn();

jest.mock('expo-document-picker');
jest.mock('react-native-zip-archive');
jest.mock('expo', () => ({ requireNativeModule: () => ({ excludeDirectory: mockExcludeDirectory }) }));

// expo-file-system runs on the in-memory native module that it ships for tests.
const files = createFileStoreAdapter();
const ROOT_URI = `${files.cacheDirectoryUri}test/`;
const SOURCE_URI = `${ROOT_URI}source/staged.zip`;

beforeEach(async () => {
  await files.remove(ROOT_URI);
  await files.write(SOURCE_URI, 'new');
});
afterEach(() => jest.restoreAllMocks());

describe('file store', () => {
  test('getInfo distinguishes a file, a directory and a missing path', async () => {
    expect(await files.getInfo(SOURCE_URI)).toEqual({ sizeBytes: 3, isDirectory: false });
    expect(await files.getInfo(ROOT_URI)).toEqual({ sizeBytes: 0, isDirectory: true });
    expect(await files.getInfo(`${ROOT_URI}missing`)).toBeNull();
  });

  test('a missing directory lists as empty and can be removed', async () => {
    await files.remove(`${ROOT_URI}missing/`);
    expect(await files.listDirectory(`${ROOT_URI}missing/`)).toEqual([]);
  });

  test('listed names are decoded', async () => {
    await files.write(`${ROOT_URI}names/${encodeURIComponent('Küche #1.csv')}`, '');
    expect(await files.listDirectory(`${ROOT_URI}names/`)).toEqual(['Küche #1.csv']);
  });

  test('a move creates the parent directory', async () => {
    await files.move(SOURCE_URI, `${ROOT_URI}a/b/moved.zip`);
    expect(await files.readText(`${ROOT_URI}a/b/moved.zip`)).toBe('new');
    expect(await files.getInfo(SOURCE_URI)).toBeNull();
  });

  test('a copy overwrites its destination', async () => {
    await files.write(`${ROOT_URI}existing`, 'old');
    await files.copy(SOURCE_URI, `${ROOT_URI}existing`);
    expect(await files.readText(`${ROOT_URI}existing`)).toBe('new');
  });

  test('a copy from a missing source keeps its destination', async () => {
    await expect(files.copy(`${ROOT_URI}missing`, SOURCE_URI)).rejects.toThrow('does not exist');
    expect(await files.readText(SOURCE_URI)).toBe('new');
  });

  test('only iOS calls the backup exclusion module', async () => {
    await files.excludeFromCloudBackup();
    expect(mockExcludeDirectory.mock.calls).toEqual(
      selectByPlatform({ ios: [[files.documentDirectoryUri]], android: [] }),
    );
  });
});

describe('archive', () => {
  const archive = createArchiveAdapter(files);

  test('URIs reach the library as decoded paths', async () => {
    await archive.unzip('file:///cache/My%20backup.zip', 'file:///cache/output/');
    expect(unzip).toHaveBeenCalledWith('/cache/My backup.zip', '/cache/output');
  });

  test('an existing zip is removed before the library runs', async () => {
    jest.mocked(zip).mockImplementation(async () => String(new File(SOURCE_URI).exists));
    await archive.zipDirectory(`${ROOT_URI}input/`, SOURCE_URI);
    await expect(jest.mocked(zip).mock.results[0]?.value).resolves.toBe('false');
  });

  test('the summary adds up the native listing', async () => {
    jest.mocked(listContents).mockResolvedValue([{ size: 5e9 }, { size: 7 }] as ZipEntry[]);
    expect(await archive.readSummary(SOURCE_URI)).toEqual({ entryCount: 2, uncompressedBytes: 5e9 + 7 });
  });
});

describe('document picker', () => {
  const picker = createDocumentPickerAdapter();
  const TARGET_URI = `${ROOT_URI}target/`;
  const saveBackup = () => picker.saveDocument(SOURCE_URI, 'backup.zip', 'application/zip');

  beforeEach(() => {
    new Directory(TARGET_URI).create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(TARGET_URI));
  });

  test('a cancelled pick returns null', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickDocument()).toBeNull();
  });

  test('a picked document has a size although its provider reports none', async () => {
    const asset = { uri: SOURCE_URI, name: 'sets.csv', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await picker.pickDocument()).toEqual({ uri: SOURCE_URI, name: 'sets.csv', sizeBytes: 3 });
  });

  test('a saved document has the requested name, and the source stays in place', async () => {
    expect(await saveBackup()).toBe('saved');
    expect(await files.listDirectory(TARGET_URI)).toEqual(['backup.zip']);
    expect(await files.readText(SOURCE_URI)).toBe('new');
  });

  test('a name that is in use gets a number', async () => {
    await files.write(`${TARGET_URI}backup.zip`, 'old');
    // Android signals the collision only through this code, which the in-memory module omits.
    const codedError = createCodedError('ERR_DESTINATION_ALREADY_EXISTS');
    selectByPlatform<() => unknown>({
      ios: () => undefined,
      android: () => jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(codedError),
    })();
    await saveBackup();
    expect(await files.listDirectory(TARGET_URI)).toEqual(['backup.zip', 'backup (2).zip']);
    expect(await files.readText(`${TARGET_URI}backup.zip`)).toBe('old');
  });

  test('closing the directory dialog cancels the save', async () => {
    const code = selectByPlatform({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' });
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createCodedError(code));
    expect(await saveBackup()).toBe('cancelled');
  });

  test('a failed copy rejects the save', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left on device'));
    await expect(saveBackup()).rejects.toThrow('No space');
  });
});
