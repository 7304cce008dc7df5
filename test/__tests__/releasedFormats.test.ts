import fs from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { MIGRATIONS } from '../../src/database/migrations/migrateDatabase';
import { COLLECTION_FILE_NAME, openCollectionDatabase } from '../../src/database/openCollectionDatabase';
import { readUserData } from '../../src/database/userDataRepository';
import { BACKUP_FORMAT_VERSION, BACKUP_JSON_NAME, type Backup } from '../../src/domain/backupFormat';
import { restoreFile } from '../backupFiles';
import { createTestContext, type TestContext } from '../createTestContext';
import { FAULT_MODES, injectEveryFault } from '../faultInjection';
import { readSnapshot } from '../readSnapshot';

// The fixtures are never regenerated. In each version, the database and the backup hold the same data.

/** A database version that only changed indexes has no backup of its own. */
const BACKUP_VERSIONS_BY_DATABASE_VERSION: Record<number, number> = { 3: 2 };

function listVersions(latestVersion: number): number[] {
  return Array.from({ length: latestVersion }, (_, index) => index + 1);
}

function getFixturePath(version: number, fileName: string): string {
  return path.join(__dirname, `../fixtures/version-${version}`, fileName);
}

function readExpectedData(version: number) {
  const entries = unzipSync(fs.readFileSync(getFixturePath(version, 'backup.zip')));
  return (JSON.parse(strFromU8(entries[BACKUP_JSON_NAME]!)) as Backup).data;
}

async function installDatabaseFixture(context: TestContext, version: number): Promise<void> {
  await context.database.close();
  fs.copyFileSync(
    getFixturePath(version, COLLECTION_FILE_NAME),
    context.sqlite.getDatabasePath(COLLECTION_FILE_NAME),
  );
}

test.each(listVersions(BACKUP_FORMAT_VERSION))('a version %d backup restores all data', async (version) => {
  const context = await createTestContext();

  await restoreFile(context, getFixturePath(version, 'backup.zip'));

  expect(await readSnapshot(context)).toMatchObject({
    ...readExpectedData(version),
    photos: [{ content: 'photo bytes' }],
  });
});

test.each(listVersions(MIGRATIONS.length))('a version %d database keeps all data', async (version) => {
  const previousContext = await createTestContext();
  await installDatabaseFixture(previousContext, version);

  const { database } = await createTestContext(previousContext.directory);

  expect(await readUserData(database)).toMatchObject(
    readExpectedData(BACKUP_VERSIONS_BY_DATABASE_VERSION[version] ?? version),
  );
});

test.each(FAULT_MODES)(
  'a migration with a fault of the kind "%s" at any call loses nothing',
  async (mode) => {
    const callCount = await injectEveryFault(mode, {
      prepare: (context) => installDatabaseFixture(context, 1),
      perform: async ({ sqlite }) => (await openCollectionDatabase(sqlite)).close(),
      verify: async ({ database }) => expect(await readUserData(database)).toMatchObject(readExpectedData(1)),
    });

    expect(callCount).toBeGreaterThan(4);
  },
);
