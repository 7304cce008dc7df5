import { createTestContext, TEST_TIME, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addPhoto, addSet } from '../../../../test/factories';
import { listChecklistEntries, updatePresentCount } from '../../../database/minifigCheckRepository';
import { selectOwnedSets } from '../../../database/ownedSetRepository';
import { listAllPhotos } from '../../../database/photoRepository';
import { insertRetireNotices, listRetireNotices } from '../../../database/retireNoticeRepository';
import { setFormSchema, type SetFormValues } from '../../../domain/itemFormSchemas';
import { loadSetDraft, saveSetForm, type SetFormRequest } from '../setForm';

const BLACKSMITH = { mode: 'catalog', setNum: '21325-1' } as const;
const CUSTOM_SET = { setNum: 'MOC42', name: 'Lighthouse', year: '', themeId: null, numParts: '' };

async function requireDraft(context: TestContext, request: SetFormRequest) {
  const draft = await loadSetDraft(context, request);
  if (!draft) throw new Error(`No draft for request ${JSON.stringify(request)}.`);
  return draft;
}

/** Opens the form, applies `changes`, saves it, and returns every set row. */
async function submitForm(
  context: TestContext,
  request: SetFormRequest,
  changes: Partial<SetFormValues> = {},
) {
  const draft = await requireDraft(context, request);
  await saveSetForm(context, { draft, output: setFormSchema.parse({ ...draft.initialValues, ...changes }) });
  return selectOwnedSets(context.database);
}

describe('a new set', () => {
  it('is valid with its defaults, and gets a complete checklist', async () => {
    const context = await createTestContext();

    const [ownedSet] = await submitForm(context, BLACKSMITH);

    expect(ownedSet).toMatchObject({
      name: 'Medieval Blacksmith',
      buildState: 'sealed',
      pricePaidCents: null,
    });
    const checklist = await listChecklistEntries(context.database, ownedSet?.id ?? '');
    expect(checklist.map(({ presentCount }) => presentCount)).toEqual([1, 1, 1, 1]);
  });

  it('defaults to the open collection and the location of the previous new item', async () => {
    const context = await createTestContext();
    const collectionId = await addCollection(context, 'Kid A');
    const locationId = await addLocation(context, 'Shelf B');
    await context.settings.updateSettings({ openCollectionId: collectionId });
    await submitForm(context, BLACKSMITH, { locationId });

    expect((await requireDraft(context, BLACKSMITH)).initialValues).toMatchObject({
      collectionId,
      locationId,
    });
  });

  it('ignores a remembered location and collection that were deleted', async () => {
    const context = await createTestContext();
    await context.settings.updateSettings({ lastLocationId: 'deleted', openCollectionId: 'deleted' });

    expect(await submitForm(context, BLACKSMITH)).toMatchObject([
      { locationId: null, collectionId: context.collectionId },
    ]);
  });

  it('prefers a requested "Unassigned" to the remembered location', async () => {
    const context = await createTestContext();
    await context.settings.updateSettings({ lastLocationId: await addLocation(context, 'Shelf B') });

    expect(await submitForm(context, { ...BLACKSMITH, locationId: null })).toMatchObject([
      { locationId: null },
    ]);
  });

  it('writes one row when its draft is saved twice', async () => {
    const context = await createTestContext();
    const draft = await requireDraft(context, BLACKSMITH);
    const submission = { draft, output: setFormSchema.parse(draft.initialValues) };

    await Promise.all([saveSetForm(context, submission), saveSetForm(context, submission)]);

    expect(await selectOwnedSets(context.database)).toHaveLength(1);
  });
});

describe('a custom set', () => {
  it('stores its normalized number and optional facts', async () => {
    const customSet = { setNum: ' #MOC42 ', name: ' Lighthouse ', year: '2024', themeId: 1, numParts: '0' };

    expect(await submitForm(await createTestContext(), { mode: 'custom' }, { customSet })).toMatchObject([
      { isCustom: true, setNum: 'MOC42-1', name: 'Lighthouse', year: 2024, themeId: 1, numParts: 0 },
    ]);
  });

  it('replaces a requested catalog set that no longer exists', async () => {
    const draft = await requireDraft(await createTestContext(), { mode: 'catalog', setNum: '999999-1' });

    expect(draft.initialValues.customSet).toMatchObject({ setNum: '999999', name: '' });
  });

  it.each([
    ['custom', true],
    ['catalog', false],
  ] as const)('in %s mode copies a set that only the user’s data contains', async (mode, isCustom) => {
    const context = await createTestContext();
    const fields = { isCustom, name: 'Lighthouse', year: 2024, themeId: 1, numParts: 1_200 };
    const { setNum, name } = await addSet(context, 'MOC42-1', fields);

    expect(await submitForm(context, { mode, setNum, name })).toMatchObject([fields, fields]);
  });

  it.each([
    [{ setNum: ' ' }, 'numberRequired'],
    [{ setNum: 'my set' }, 'numberInvalid'],
    [{ setNum: '1'.repeat(121) }, 'numberTooLong'],
    [{ name: ' ' }, 'nameRequired'],
    [{ name: 'x'.repeat(121) }, 'nameTooLong'],
    [{ year: '24' }, 'yearInvalid'],
    [{ numParts: '1.5' }, 'pieceCountInvalid'],
    [{ numParts: '1000000' }, 'pieceCountInvalid'],
  ])('rejects invalid case %# with its error', async (fields, message) => {
    const { initialValues } = await requireDraft(await createTestContext(), { mode: 'custom' });

    const result = setFormSchema.safeParse({ ...initialValues, customSet: { ...CUSTOM_SET, ...fields } });

    expect(result.error?.issues).toMatchObject([{ message, path: ['customSet', ...Object.keys(fields)] }]);
  });
});

describe('an edited set', () => {
  it('is unchanged by a save without changes, in another language and currency', async () => {
    const context = await createTestContext();
    const fields = { pricePaidCents: 1_250, ownValueCents: 0, currency: 'GBP', purchaseDate: '2020-02-29' };
    const ownedSet = await addSet(context, 'MOC42-2', { ...fields, year: 2020, numParts: 0, notes: 'a\nb' });
    await context.settings.updateSettings({ language: 'de', currency: 'EUR' });

    expect(await submitForm(context, { mode: 'edit', id: ownedSet.id })).toEqual([ownedSet]);
  });

  it('takes the display currency for its first amount', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '10281-1', { currency: 'USD' });
    await context.settings.updateSettings({ currency: 'EUR' });

    expect(await submitForm(context, { mode: 'edit', id }, { pricePaidCents: '49,99' })).toMatchObject([
      { pricePaidCents: 4_999, currency: 'EUR' },
    ]);
  });

  it('keeps its checklist counts', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '21325-1');
    await updatePresentCount(context.database, { ownedSetId: id, figNum: 'fig-900076', presentCount: 0 });
    const expectedChecklist = await listChecklistEntries(context.database, id);

    await submitForm(context, { mode: 'edit', id }, { notes: 'Edited' });

    expect(await listChecklistEntries(context.database, id)).toEqual(expectedChecklist);
  });

  it('rejects notes past the limit', async () => {
    const submission = submitForm(await createTestContext(), BLACKSMITH, { notes: 'x'.repeat(5_001) });

    await expect(submission).rejects.toThrow('notesTooLong');
  });
});

describe('a wish', () => {
  function addWish(context: TestContext) {
    return addSet(context, '21325-1', {
      buildState: 'wanted',
      notes: 'For the birthday',
      isReserved: true,
      createdAt: '2020-01-01T00:00:00.000Z',
    });
  }

  it('has no location, and keeps the remembered one', async () => {
    const context = await createTestContext();
    const lastLocationId = await addLocation(context, 'Shelf B');
    await context.settings.updateSettings({ lastLocationId });

    const rows = await submitForm(context, { ...BLACKSMITH, isWish: true });

    expect(rows).toMatchObject([{ buildState: 'wanted', locationId: null }]);
    expect(context.settings.getState().lastLocationId).toBe(lastLocationId);
  });

  it('becomes the new set, with its notes and photos', async () => {
    const context = await createTestContext();
    const { id } = await addWish(context);
    const photo = await addPhoto(context, id);

    const rows = await submitForm(context, BLACKSMITH, { buildState: 'built', notes: 'On sale' });

    expect(rows).toMatchObject([
      {
        id,
        buildState: 'built',
        notes: 'On sale\nFor the birthday',
        isReserved: false,
        createdAt: TEST_TIME.toISOString(),
      },
    ]);
    expect(await listAllPhotos(context.database)).toEqual([photo]);
  });

  it('remains when the user declines the conversion', async () => {
    const context = await createTestContext();
    const wish = await addWish(context);

    expect(await submitForm(context, BLACKSMITH, { replacesWish: false })).toMatchObject([
      wish,
      { buildState: 'sealed' },
    ]);
  });

  it('remains when another collection adds the set', async () => {
    const context = await createTestContext();
    const wish = await addWish(context);
    const collectionId = await addCollection(context, 'Kid A');

    expect(await submitForm(context, { ...BLACKSMITH, collectionId })).toMatchObject([
      wish,
      { collectionId },
    ]);
  });

  it('is not duplicated by a second wish', async () => {
    const context = await createTestContext();
    const wish = await addWish(context);

    expect(await submitForm(context, { ...BLACKSMITH, isWish: true })).toEqual([wish]);
  });

  it('merges with an owned set that becomes a wish', async () => {
    const context = await createTestContext();
    await addWish(context);
    const { id } = await addSet(context, '21325-1', { notes: 'Sold' });

    expect(await submitForm(context, { mode: 'edit', id }, { isWish: true })).toMatchObject([
      { id, notes: 'Sold\nFor the birthday', isReserved: true },
    ]);
  });

  it('remains when its notes and those of the new set exceed the limit together', async () => {
    const context = await createTestContext();
    const wish = await addWish(context);
    const notes = 'x'.repeat(5_000);

    expect(await submitForm(context, BLACKSMITH, { notes })).toMatchObject([wish, { notes }]);
  });

  it('loses its retirement notice when the Wanted flag is cleared', async () => {
    const context = await createTestContext();
    const { id, setNum, createdAt } = await addWish(context);
    await insertRetireNotices(context.database, [
      { id: 'notice', setNum, retireDate: '2023-12-31', isSeen: false, createdAt },
    ]);

    await submitForm(context, { mode: 'edit', id }, { isWish: false });

    expect(await listRetireNotices(context.database)).toEqual([]);
  });
});
