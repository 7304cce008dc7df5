import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addLocation, addSet } from '../../../../test/factories';
import { FAULT_MODES, injectEveryFault } from '../../../../test/faultInjection';
import { DETECTIVE_FIG_NUM } from '../../../../test/sampleCodes';
import { listItems } from '../../../database/itemRepository';
import { listMinifigChecks } from '../../../database/minifigCheckRepository';
import { selectOwnedSets } from '../../../database/ownedSetRepository';
import type { BatchEntry } from '../../../domain/batchScan';
import type { OwnedSet } from '../../../domain/item';
import { lookupSetNumber } from '../lookupSetNumber';
import { saveBatch, undoBatchAdditions, type Batch } from '../saveBatch';

async function buildEntry(context: TestContext, setNum: string, ownedSet?: OwnedSet): Promise<BatchEntry> {
  const result = await lookupSetNumber(context, setNum);
  if (result.kind !== 'sets' || !result.sets[0]) throw new Error(`setNum ${setNum} has no match.`);
  return {
    id: ownedSet?.id ?? context.createId(),
    product: { kind: 'set', match: result.sets[0] },
    ownedCopy: ownedSet ? { ...ownedSet, collectionName: '' } : null,
  };
}

/** Moves one set from another collection, and adds one set and one figure. */
async function prepareMixedBatch(context: TestContext): Promise<Batch> {
  const ownedSet = await addSet(context, '10281-1', { collectionId: await addCollection(context, 'Kid A') });
  const minifig = { figNum: DETECTIVE_FIG_NUM, name: 'Film Noir Detective', imageUrl: null };
  return {
    collectionId: context.collectionId,
    locationId: await addLocation(context, 'Bin 3'),
    entries: [
      await buildEntry(context, '10281-1', ownedSet),
      await buildEntry(context, '21325-1'),
      { id: context.createId(), product: { kind: 'minifig', minifig }, ownedCopy: null },
    ],
  };
}

async function describeItems({ database }: TestContext): Promise<string[]> {
  const items = await listItems(database, {}, 'name');
  return items.map(({ name, collectionName, locationName }) => `${name}, ${collectionName}, ${locationName}`);
}

const EXPECTED_ITEMS = [
  'Bonsai Tree, Kid A, Bin 3',
  'Film Noir Detective, My Collection, Bin 3',
  'Medieval Blacksmith, My Collection, Bin 3',
];

test('a moved copy keeps its collection, and new items join the chosen one', async () => {
  const context = await createTestContext();

  await saveBatch(context, await prepareMixedBatch(context));

  expect(await describeItems(context)).toEqual(EXPECTED_ITEMS);
});

test('a new set gets its minifigure checklist', async () => {
  const context = await createTestContext();
  const entry = await buildEntry(context, '21325-1');

  await saveBatch(context, { collectionId: context.collectionId, locationId: null, entries: [entry] });

  expect(await listMinifigChecks(context.database, [entry.id])).toHaveLength(4);
});

test('saving a batch twice adds nothing the second time', async () => {
  const context = await createTestContext();
  const batch = await prepareMixedBatch(context);

  await saveBatch(context, batch);
  await saveBatch(context, batch);

  expect(await describeItems(context)).toEqual(EXPECTED_ITEMS);
});

test('a wish of the chosen collection is fulfilled once, and other wishes stay', async () => {
  const context = await createTestContext();
  const { collectionId } = context;
  const wish = await addSet(context, '10281-1', { buildState: 'wanted', notes: 'Birthday' });
  const otherWish = await addSet(context, '10281-1', {
    buildState: 'wanted',
    collectionId: await addCollection(context, 'Kid A'),
  });
  const entries = [await buildEntry(context, '10281-1'), await buildEntry(context, '10281-1')];

  await saveBatch(context, { collectionId, locationId: null, entries });

  expect(await selectOwnedSets(context.database)).toMatchObject([
    { id: wish.id, buildState: 'sealed', notes: 'Birthday' },
    { id: otherWish.id, buildState: 'wanted' },
    { id: entries[1]?.id, buildState: 'sealed' },
  ]);
});

test('an undo deletes the inserted items and keeps the moved copy', async () => {
  const context = await createTestContext();
  const additions = await saveBatch(context, await prepareMixedBatch(context));

  await undoBatchAdditions(context, additions);

  expect(await describeItems(context)).toEqual(['Bonsai Tree, Kid A, Bin 3']);
});

test.each(FAULT_MODES)('a fault (%s) saves the whole batch or none of it', async (mode) => {
  await injectEveryFault(mode, {
    prepare: prepareMixedBatch,
    perform: saveBatch,
    verify: async (context) =>
      expect([['Bonsai Tree, Kid A, null'], EXPECTED_ITEMS]).toContainEqual(await describeItems(context)),
  });
});
