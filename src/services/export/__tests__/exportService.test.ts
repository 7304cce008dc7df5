import fc from 'fast-check';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addMinifig, addSet } from '../../../../test/factories';
import { importText, planImport } from '../../../../test/importFixtures';
import { listCollections } from '../../../database/collectionRepository';
import { loadLocationTree } from '../../../database/locationRepository';
import { selectOwnedMinifigs } from '../../../database/ownedMinifigRepository';
import { saveOwnedSets, selectOwnedSets } from '../../../database/ownedSetRepository';
import { toCalendarDate } from '../../../domain/dates';
import { BUILD_STATES, CONDITIONS } from '../../../domain/item';
import { MAX_AMOUNT_CENTS } from '../../../domain/limits';
import { LANGUAGES } from '../../../domain/settings';
import { resolveLocationPaths } from '../../locations/resolveLocationPaths';
import { buildExportText, deliverExport, previewExport, type ExportFormat } from '../exportService';

const exportAll = (context: TestContext, format: ExportFormat) =>
  buildExportText(context, { format, collectionId: null });

/** Returns every item without IDs, in a stable order. */
async function describeItems({ database }: TestContext): Promise<string[]> {
  const collections = await listCollections(database);
  const { nodesById } = await loadLocationTree(database);
  const items = [...(await selectOwnedSets(database)), ...(await selectOwnedMinifigs(database))];
  return items
    .map(({ id, collectionId, locationId, createdAt, ...fields }) =>
      JSON.stringify({
        ...fields,
        collectionName: collections.find((collection) => collection.id === collectionId)?.name,
        locationPath: nodesById.get(locationId ?? '')?.path,
        dateAdded: toCalendarDate(createdAt),
      }),
    )
    .sort();
}

describe('collection CSV', () => {
  const textUnits = fc.constantFrom(...'ab1 é€🧱=+-@\'",;>›\\\t\n', 'n/a', '0');
  const text = fc.string({ unit: textUnits, maxLength: 6 }).filter((value) => value.trim() !== '');
  const name = text.map((value) => value.trim());
  const cents = fc.option(fc.nat(MAX_AMOUNT_CENTS));
  const instant = fc.date({ min: new Date(1990, 0), max: new Date(2026, 11), noInvalidDate: true });
  const date = fc.option(instant.map(toCalendarDate));
  const itemFields = {
    condition: fc.constantFrom(...CONDITIONS),
    pricePaidCents: cents,
    ownValueCents: cents,
    currency: fc.constantFrom('USD', 'EUR', 'JPY'),
    notes: fc.oneof(fc.constant(''), text),
    createdAt: instant.map((value) => value.toISOString()),
  };
  const set = fc.record({
    ...itemFields,
    setNum: fc.constantFrom('10281-1', '6848-2', '71045-10', 'MOC7-1', '9999991-2'),
    buildState: fc.constantFrom(...BUILD_STATES),
    purchaseDate: date,
    builtAt: date,
    hasBox: fc.boolean(),
    hasInstructions: fc.boolean(),
  });
  const scenario = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    collectionName: name,
    locationPath: fc.array(name, { maxLength: 3 }),
    sets: fc.array(set, { maxLength: 4 }),
    minifigs: fc.array(fc.record({ ...itemFields, name }), { maxLength: 2 }),
  });

  it('imports back to the same items', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async ({ language, collectionName, locationPath, sets, minifigs }) => {
        fc.pre(sets.length + minifigs.length > 0);
        const source = await createTestContext();
        await source.settings.updateSettings({ language });
        const collectionId = await addCollection(source, collectionName);
        const { locationIds } = await resolveLocationPaths(source, source.database, [locationPath]);
        const placement = { collectionId, locationId: locationIds[0] ?? null };
        for (const fields of sets) await addSet(source, fields.setNum, { ...fields, ...placement });
        for (const fields of minifigs) await addMinifig(source, fields.name, { ...fields, ...placement });

        const target = await createTestContext();
        await importText(target, await exportAll(source, 'collectionCsv'));
        expect(await describeItems(target)).toEqual(await describeItems(source));
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('adds nothing to the collection that it came from', async () => {
    const context = await createTestContext();
    await addSet(context, '10281-1', { buildState: 'wanted' });
    await addSet(context, '9999991-1');
    await addMinifig(context, 'Wizard');
    expect((await planImport(context, await exportAll(context, 'collectionCsv'))).entries).toEqual([]);
  });

  it('marks cells that Excel would read as a formula or a date as text', async () => {
    const context = await createTestContext();
    await addSet(context, '6848-1', { notes: '=1+1' });
    expect(await exportAll(context, 'collectionCsv')).toMatch(/^\uFEFFset_number,.*\r\n'6848-1,.*,"'=1\+1",/);
  });

  it('uses semicolons and decimal commas in German', async () => {
    const context = await createTestContext();
    await context.settings.updateSettings({ language: 'de' });
    await addSet(context, '10281-1', { pricePaidCents: 4999 });
    expect(await exportAll(context, 'collectionCsv')).toContain(';49,99;');
  });

  it('lists more than one batch of sets, each once and oldest first', async () => {
    const context = await createTestContext();
    const template = await addSet(context, '10281-1', { notes: 'newest' });
    const olderSets = Array.from({ length: 600 }, (_, index) => ({
      ...template,
      id: context.createId(),
      notes: `note ${index}`,
      createdAt: new Date(2020, 0, index).toISOString(),
    }));
    await saveOwnedSets(context.database, olderSets);
    expect((await exportAll(context, 'collectionCsv')).match(/note \d+|newest/g)).toEqual(
      [...olderSets, template].map(({ notes }) => notes),
    );
  });

  it('holds only the chosen collection', async () => {
    const context = await createTestContext();
    const collectionId = await addCollection(context, 'Kid A');
    await addSet(context, '10281-1');
    await addSet(context, '21325-1', { collectionId });
    const csv = await buildExportText(context, { format: 'collectionCsv', collectionId });
    expect(csv.match(/^\d+-1/gm)).toEqual(['21325-1']);
  });
});

it('lists the owned catalog sets with their quantities', async () => {
  const context = await createTestContext();
  for (const setNum of ['10281-1', '10281-1', '6848-2', '9999991-1']) await addSet(context, setNum);
  await addSet(context, '21325-1', { buildState: 'wanted' });
  expect(await exportAll(context, 'setList')).toBe('set_num,quantity\r\n6848-2,1\r\n10281-1,2\r\n');
});

describe('want list', () => {
  async function createWishlist(): Promise<TestContext> {
    const context = await createTestContext();
    for (const setNum of ['10281-1', '71045-3', '9999991-1'])
      await addSet(context, setNum, { buildState: 'wanted' });
    await addSet(context, '21325-1');
    return context;
  }

  it('has the form that BrickLink accepts as an upload', async () => {
    expect(await exportAll(await createWishlist(), 'wantList')).toBe(
      '<INVENTORY><ITEM><ITEMTYPE>S</ITEMTYPE><ITEMID>10281-1</ITEMID><MINQTY>1</MINQTY></ITEM></INVENTORY>',
    );
  });

  it('names the series figures and custom sets that it omits', async () => {
    const preview = await previewExport(await createWishlist(), { format: 'wantList', collectionId: null });
    expect(preview).toMatchObject({
      copyCount: 1,
      omittedSets: [{ setNum: '71045-3' }, { setNum: '9999991-1' }],
    });
  });
});

it('reports a cancelled save', async () => {
  const context = await createTestContext();
  context.fakes.documentPicker.isSaveCancelled = true;
  expect(
    await deliverExport(context, { format: 'setList', collectionId: null, destination: 'directory' }),
  ).toBe('cancelled');
});
