import { strToU8, unzipSync, zipSync } from 'fflate';
import { createTemporaryDirectory } from '../../../../test/setup/createTemporaryDirectory';
import { createNodeFileStore } from '../../../node/createNodeFileStore';
import { createFakeArchive } from '../createFakeArchive';

const PHOTO_BYTES = Uint8Array.from({ length: 700_000 }, (_, index) => (index * index) % 251);
const ENTRIES = { 'data.json': strToU8('{}'), 'photos/a 100%.jpg': PHOTO_BYTES, empty: new Uint8Array(0) };

async function createZip(zipBytes: Uint8Array) {
  const files = createNodeFileStore(createTemporaryDirectory());
  const zipUri = `${files.cacheDirectoryUri}input.zip`;
  await files.write(zipUri, zipBytes);
  return { files, archive: createFakeArchive(files), zipUri, outputUri: `${files.cacheDirectoryUri}output/` };
}

test('extracting and zipping again keeps every name and byte', async () => {
  const { files, archive, zipUri, outputUri } = await createZip(zipSync(ENTRIES));
  await archive.unzip(zipUri, outputUri);
  await archive.zipDirectory(outputUri, zipUri);
  const entries = unzipSync(await files.readBytes(zipUri));
  expect(Object.keys(entries).sort()).toEqual(Object.keys(ENTRIES).sort());
  expect(Buffer.compare(entries['photos/a 100%.jpg']!, PHOTO_BYTES)).toBe(0);
});

test('the summary counts entries and uncompressed bytes', async () => {
  const { archive, zipUri } = await createZip(zipSync(ENTRIES));
  expect(await archive.readSummary(zipUri)).toEqual({ entryCount: 3, uncompressedBytes: 700_002 });
});

test('a truncated zip has no summary', async () => {
  const { archive, zipUri } = await createZip(zipSync(ENTRIES).slice(0, -30));
  await expect(archive.readSummary(zipUri)).rejects.toThrow('no central directory');
});

test('an entry with a changed byte is rejected', async () => {
  const zipBytes = zipSync({ photo: PHOTO_BYTES }, { level: 0 }).fill(0, 1000, 1010);
  const { archive, zipUri, outputUri } = await createZip(zipBytes);
  await expect(archive.unzip(zipUri, outputUri)).rejects.toThrow('CRC');
});

test('an entry outside the destination is rejected', async () => {
  const { archive, zipUri, outputUri } = await createZip(zipSync({ '../escaped': strToU8('text') }));
  await expect(archive.unzip(zipUri, outputUri)).rejects.toThrow('outside');
});
