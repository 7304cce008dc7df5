import { createTestContext, TEST_TIME, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addSet } from '../../../../test/factories';
import { FAULT_MODES, injectEveryFault } from '../../../../test/faultInjection';
import { importText, planImport } from '../../../../test/importFixtures';
import { listCollections } from '../../../database/collectionRepository';
import { loadLocationTree } from '../../../database/locationRepository';
import { listMinifigChecks } from '../../../database/minifigCheckRepository';
import { selectOwnedMinifigs } from '../../../database/ownedMinifigRepository';
import { selectOwnedSets } from '../../../database/ownedSetRepository';
import { toCalendarDate } from '../../../domain/dates';
import { commitImport, undoImport } from '../commitImport';

const CSV = `set_number,quantity,location,collection,price_paid,name
21325,2,Attic > Bin 3,Kid A,100,
10281,1,attic,,,
9999991,1,,kid a,,Lighthouse
fig-900001,1,Shelf,,,`;

const IMPORTED_STATE = {
  itemNames: ['Medieval Blacksmith', 'Medieval Blacksmith', 'Bonsai Tree', 'Lighthouse', 'Red Astronaut'],
  locationPaths: ['Attic', 'Attic › Bin 3', 'Shelf'],
  collectionNames: ['My Collection', 'Kid A'],
};
const EMPTY_STATE = { itemNames: [], locationPaths: [], collectionNames: ['My Collection'] };

async function readState({ database }: TestContext) {
  const items = [...(await selectOwnedSets(database)), ...(await selectOwnedMinifigs(database))];
  return {
    itemNames: items.map(({ name }) => name),
    locationPaths: (await loadLocationTree(database)).nodes.map(({ path }) => path),
    collectionNames: (await listCollections(database)).map(({ name }) => name),
  };
}

it('creates the copies, nested locations and collections of a file', async () => {
  const context = await createTestContext();
  await importText(context, CSV);
  expect(await readState(context)).toEqual(IMPORTED_STATE);
});

it('gives each copy the price and a minifigure checklist', async () => {
  const context = await createTestContext();
  const { itemIds } = await importText(context, 'set_number,quantity,price_paid\n21325,2,100');
  expect(await selectOwnedSets(context.database)).toMatchObject([
    { pricePaidCents: 10_000 },
    { pricePaidCents: 10_000 },
  ]);
  expect(await listMinifigChecks(context.database, itemIds)).toHaveLength(8);
});

it('adds nothing when a file is imported twice', async () => {
  const context = await createTestContext();
  await importText(context, CSV);
  await importText(context, CSV);
  expect(await readState(context)).toEqual(IMPORTED_STATE);
});

it('uses a past purchase date as the date added, and sets no built date', async () => {
  const context = await createTestContext();
  await importText(context, 'Number,Status,Purchase date\n10281,built,2021-01-01\n21325,built,2030-01-01');
  const sets = await selectOwnedSets(context.database);
  expect(sets.map(({ createdAt, builtAt }) => [toCalendarDate(createdAt), builtAt])).toEqual([
    ['2021-01-01', null],
    [toCalendarDate(TEST_TIME), null],
  ]);
});

it.each([
  ['wanted', ['notifications']],
  ['built', []],
])('after importing a %s set, requests the permissions %j', async (state, expectedKinds) => {
  const context = await createTestContext();
  await importText(context, `Number,State\n10281,${state}`);
  await new Promise(setImmediate);
  expect(context.fakes.permissions.requestedKinds).toEqual(expectedKinds);
});

it('rejects a plan with an unanswered question', async () => {
  const context = await createTestContext();
  const plan = await planImport(context, 'Number,Date\n10281,03/07/2025');
  await expect(commitImport(context, { plan, collectionId: context.collectionId })).rejects.toThrow(
    'unansweredQuestion',
  );
});

it('undoes everything that the import created', async () => {
  const context = await createTestContext();
  await undoImport(context, await importText(context, CSV));
  expect(await readState(context)).toEqual(EMPTY_STATE);
});

it('keeps what the import did not create, and the locations that hold it, on undo', async () => {
  const context = await createTestContext();
  await addLocation(context, 'Shelf');
  const importedIds = await importText(context, CSV);
  await addSet(context, '75192-1', { locationId: await addLocation(context, 'Attic > Bin 3') });
  await undoImport(context, importedIds);
  expect(await readState(context)).toEqual({
    ...EMPTY_STATE,
    itemNames: ['Millennium Falcon'],
    locationPaths: IMPORTED_STATE.locationPaths,
  });
});

describe.each(FAULT_MODES)('with a fault of the mode "%s"', (mode) => {
  const verify = async (context: TestContext) => {
    expect([EMPTY_STATE, IMPORTED_STATE]).toContainEqual(await readState(context));
  };

  it('imports all or nothing', async () => {
    const callCount = await injectEveryFault(mode, { prepare: async () => CSV, perform: importText, verify });
    expect(callCount).toBeGreaterThan(5);
  });

  it('undoes all or nothing', async () => {
    const callCount = await injectEveryFault(mode, {
      prepare: (context) => importText(context, CSV),
      perform: undoImport,
      verify,
    });
    expect(callCount).toBeGreaterThan(5);
  });
});
