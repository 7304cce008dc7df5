import fs from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { restoreFile, saveBackup, writeTemporaryZip } from '../../../../test/backupFiles';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addPhoto, addSet } from '../../../../test/factories';
import { readSnapshot } from '../../../../test/readSnapshot';
import {
  BACKUP_JSON_NAME,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_JSON_BYTES,
  type Backup,
  type UserData,
} from '../../../domain/backupFormat';

let context: TestContext;
let entries: Unzipped;
let backup: Backup;

beforeEach(async () => {
  context = await createTestContext();
  const ownedSet = await addSet(context, '21325-1', {
    locationId: await addLocation(context, 'Attic > Bin 3'),
  });
  await addPhoto(context, ownedSet.id);
  entries = unzipSync(fs.readFileSync(await saveBackup(context)));
  backup = JSON.parse(strFromU8(entries[BACKUP_JSON_NAME]!)) as Backup;
});

function replaceJson(json: object): Unzipped {
  return { ...entries, [BACKUP_JSON_NAME]: strToU8(JSON.stringify(json)) };
}

async function expectRefusal(zipEntries: Unzipped, expectedStatus: string) {
  const expectedSnapshot = await readSnapshot(context);
  expect(await restoreFile(context, writeTemporaryZip(zipSync(zipEntries)))).toBe(expectedStatus);
  expect(await readSnapshot(context)).toEqual(expectedSnapshot);
}

test.each<[string, keyof UserData, object]>([
  ['a negative price', 'ownedSets', { pricePaidCents: -1 }],
  ['an impossible date', 'ownedSets', { purchaseDate: '2026-02-30' }],
  ['an unknown collection', 'ownedSets', { collectionId: 'missing' }],
  ['an unknown parent location', 'locations', { parentId: 'missing' }],
  ['duplicate keys', 'minifigChecks', { figNum: 'fig-000001' }],
  ['more figures present than required', 'minifigChecks', { presentCount: 9 }],
  ['a photo without an owner', 'photos', { ownerId: 'missing' }],
  ['a photo without a file', 'photos', { filePath: 'photos/missing.jpg' }],
  ['a photo path outside the photo directory', 'photos', { filePath: 'photos/../backup.json' }],
])('a backup with %s is unreadable', async (_description, table, changes) => {
  const rows = backup.data[table].map((row) => ({ ...row, ...changes }));

  await expectRefusal(replaceJson({ ...backup, data: { ...backup.data, [table]: rows } }), 'unreadable');
});

test('a backup whose locations form a cycle is unreadable', async () => {
  const { locations } = backup.data;
  const cyclicLocations = locations.map((location, index) => ({
    ...location,
    parentId: locations[1 - index]?.id,
  }));

  await expectRefusal(
    replaceJson({ ...backup, data: { ...backup.data, locations: cyclicLocations } }),
    'unreadable',
  );
});

test('a zip without backup.json is unreadable', () =>
  expectRefusal({ 'notes.txt': strToU8('text') }, 'unreadable'));

test('a zip with a ../ entry is unreadable', () =>
  expectRefusal({ ...entries, '../outside.txt': strToU8('text') }, 'unreadable'));

test('a newer format has its own status', () =>
  expectRefusal(replaceJson({ format: backup.format, formatVersion: 99 }), 'newerFormat'));

test('contents larger than the free disk space are refused', async () => {
  context.fakes.files.freeBytes = 100;

  await expectRefusal(entries, 'diskFull');
});

test('too many entries are refused', async () => {
  jest
    .spyOn(context.archive, 'readSummary')
    .mockResolvedValue({ entryCount: MAX_BACKUP_ENTRY_COUNT + 1, uncompressedBytes: 1 });

  await expectRefusal(entries, 'tooLarge');
});

test('an oversized backup.json is refused', async () => {
  const { getInfo } = context.files;
  context.files.getInfo = async (uri) =>
    uri.endsWith(BACKUP_JSON_NAME)
      ? { sizeBytes: MAX_BACKUP_JSON_BYTES + 1, isDirectory: false }
      : getInfo(uri);

  await expectRefusal(entries, 'tooLarge');
});
