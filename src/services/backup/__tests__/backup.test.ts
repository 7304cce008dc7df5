import fc from 'fast-check';
import { ignoreProgress, restoreFile, saveBackup } from '../../../../test/backupFiles';
import { createTestContext, TEST_TIME, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addMinifig, addPhoto, addSet } from '../../../../test/factories';
import { readSnapshot } from '../../../../test/readSnapshot';
import { saveBarcodePairing } from '../../../database/barcodePairingRepository';
import { getUserDataCounts, USER_DATA_TABLES } from '../../../database/userDataRepository';
import { BUILD_STATES } from '../../../domain/item';
import { MAX_AMOUNT_CENTS } from '../../../domain/limits';
import { getPhotoUri } from '../../photos/photoFiles';
import { createBackup } from '../createBackup';
import { restoreBackup, stageUndoRestore } from '../restoreBackup';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function restoreOnNewPhone(source: TestContext): Promise<TestContext> {
  const newPhone = await createTestContext();
  expect(await restoreFile(newPhone, await saveBackup(source))).toBe('restored');
  return newPhone;
}

describe('backing up', () => {
  test('a saved backup sets the date and resets the count of changed items', async () => {
    await addSet(context, '10281-1');

    await saveBackup(context);

    expect(context.settings.getState().lastBackupAt).toBe(TEST_TIME.toISOString());
    expect(await getUserDataCounts(context.database)).toMatchObject({ changedItemCount: 0 });
  });

  test.each(['directory', 'shareSheet'] as const)(
    'an unconfirmed %s leaves the date unset',
    async (destination) => {
      context.fakes.documentPicker.isSaveCancelled = true;

      await createBackup(context, { destination, onProgress: ignoreProgress });

      expect(context.settings.getState().lastBackupAt).toBeNull();
    },
  );

  test('a zip that fails verification is not saved', async () => {
    jest
      .spyOn(context.archive, 'zipDirectory')
      .mockImplementation((_source, zipUri) => context.files.write(zipUri, 'PK'));

    await expect(saveBackup(context)).rejects.toThrow('Verification');

    expect(context.fakes.documentPicker.savedDocuments).toEqual([]);
  });

  test('a full disk is reported', async () => {
    context.fakes.files.freeBytes = 10;

    expect(await createBackup(context, { destination: 'directory', onProgress: ignoreProgress })).toEqual({
      status: 'diskFull',
    });
  });

  test('a photo whose file is lost does not prevent a backup', async () => {
    const photo = await addPhoto(context, (await addSet(context, '10281-1')).id);
    await context.files.remove(getPhotoUri(context, photo.filePath));

    const newPhone = await restoreOnNewPhone(context);

    expect(await getUserDataCounts(newPhone.database)).toMatchObject({ setCount: 1, photoCount: 0 });
  });

  test('every table is either in the backup or local to the installation', async () => {
    const tables = await context.database.getAll<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );

    expect(tables.map(({ name }) => name).sort()).toEqual(
      [...USER_DATA_TABLES, 'app_state', 'changed_items'].sort(),
    );
  });
});

describe('restoring', () => {
  test('arbitrary data survives a round trip', async () => {
    const text = fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
      .filter((value) => !value.includes('\0'));
    const amount = fc.option(fc.nat(MAX_AMOUNT_CENTS));
    const setFields = fc.record({
      notes: text,
      buildState: fc.constantFrom(...BUILD_STATES),
      pricePaidCents: amount,
      ownValueCents: amount,
      currency: fc.constantFrom('USD', 'EUR', 'JPY'),
      purchaseDate: fc.option(fc.constantFrom('2024-02-29', '1999-12-31')),
      hasBox: fc.boolean(),
      isFavorite: fc.boolean(),
    });
    const entries = fc.array(fc.tuple(fc.constantFrom('21325-1', '75192-1', 'MOC-1'), setFields, text), {
      maxLength: 5,
    });

    const property = fc.asyncProperty(entries, async (sets) => {
      const source = await createTestContext();
      for (const [setNum, fields, name] of sets) {
        const locationId = await addLocation(source, `Attic > Bin ${name}`);
        await addPhoto(source, (await addSet(source, setNum, { ...fields, locationId })).id, name);
        await addMinifig(source, name, { locationId });
        await saveBarcodePairing(source.database, {
          barcode: name,
          setNum,
          createdAt: TEST_TIME.toISOString(),
        });
      }
      expect(await readSnapshot(await restoreOnNewPhone(source))).toEqual(await readSnapshot(source));
    });
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test('settings return, with the time of the backup as the last backup date', async () => {
    await context.settings.updateSettings({ language: 'de', currency: 'CHF' });
    context.fakes.setCurrentTime(new Date('2026-12-02T10:00:00Z'));

    const { settings } = await restoreOnNewPhone(context);

    expect(settings.getState()).toMatchObject({
      language: 'de',
      currency: 'CHF',
      lastBackupAt: '2026-12-02T10:00:00.000Z',
    });
  });

  test('a restore never turns analytics on', async () => {
    await context.settings.updateSettings({ isAnalyticsEnabled: true });

    expect((await restoreOnNewPhone(context)).settings.getState().isAnalyticsEnabled).toBe(false);
  });

  test('the photo files of the replaced data are deleted', async () => {
    const zipPath = await saveBackup(context);
    const photo = await addPhoto(context, (await addSet(context, '10281-1')).id);

    await restoreFile(context, zipPath);

    expect(await context.files.getInfo(getPhotoUri(context, photo.filePath))).toBeNull();
  });

  test('undoing a restore returns the replaced data with its photos', async () => {
    await addPhoto(context, (await addSet(context, '10281-1')).id);
    const expectedSnapshot = await readSnapshot(context);
    await restoreFile(context, await saveBackup(await createTestContext()));

    const staged = await stageUndoRestore(context);
    if (staged.status === 'staged') await restoreBackup(context, staged, ignoreProgress);

    expect(await readSnapshot(context)).toEqual(expectedSnapshot);
  });
});
