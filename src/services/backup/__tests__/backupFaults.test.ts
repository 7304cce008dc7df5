import { restoreFile, saveBackup } from '../../../../test/backupFiles';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addPhoto, addSet } from '../../../../test/factories';
import { FAULT_MODES, injectEveryFault } from '../../../../test/faultInjection';
import { readSnapshot } from '../../../../test/readSnapshot';

async function readState(context: TestContext) {
  return { snapshot: await readSnapshot(context), currency: context.settings.getState().currency };
}

async function addSetWithPhoto(context: TestContext, setNum: string, currency: string) {
  await addPhoto(context, (await addSet(context, setNum)).id, `photo of ${setNum}`);
  await context.settings.updateSettings({ currency });
  return readState(context);
}

describe.each(FAULT_MODES)('with a fault of the kind "%s" at any call', (mode) => {
  test('a backup changes no data, and has a date only with a saved file', async () => {
    const callCount = await injectEveryFault(mode, {
      prepare: async (context) => ({
        fakes: context.fakes,
        state: await addSetWithPhoto(context, '21325-1', 'EUR'),
      }),
      perform: saveBackup,
      async verify(context, { fakes, state }) {
        expect(await readState(context)).toEqual(state);
        if (context.settings.getState().lastBackupAt)
          expect(fakes.documentPicker.savedDocuments).toHaveLength(1);
      },
    });

    expect(callCount).toBeGreaterThan(10);
  });

  test('a restore leaves either the old data and settings or the new ones', async () => {
    const source = await createTestContext();
    const newState = await addSetWithPhoto(source, '75192-1', 'GBP');
    const zipPath = await saveBackup(source);

    const callCount = await injectEveryFault(mode, {
      prepare: (context) => addSetWithPhoto(context, '21325-1', 'EUR'),
      perform: (context) => restoreFile(context, zipPath),
      verify: async (context, oldState) =>
        expect([oldState, newState]).toContainEqual(await readState(context)),
    });

    expect(callCount).toBeGreaterThan(30);
  });
});
