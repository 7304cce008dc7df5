import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addLocation, addMinifig, addSet } from '../../../../test/factories';
import { FAULT_MODES, injectEveryFault } from '../../../../test/faultInjection';
import { getSetLocationId, listLocationPaths } from '../../../../test/locationQueries';
import { listItemIds } from '../../../database/itemRepository';
import { listLocations } from '../../../database/locationRepository';
import { deleteLocation, undoLocationDeletion } from '../deleteLocation';

let context: TestContext;
let rackId: string;

beforeEach(async () => {
  context = await createTestContext();
  rackId = await addLocation(context, 'Attic > Rack');
});

function deleteRack(replacementId: string | null = null) {
  return deleteLocation(context, { id: rackId, replacementId });
}

test('sets, figures and wishlist rows move to the replacement', async () => {
  const cellarId = await addLocation(context, 'Cellar');
  const ownedSet = await addSet(context, '10281-1', { locationId: rackId });
  const wishlistSet = await addSet(context, '75192-1', { locationId: rackId, buildState: 'wanted' });
  const minifig = await addMinifig(context, 'Pilot', { locationId: rackId });

  await deleteRack(cellarId);

  expect(await listItemIds(context.database, { locationId: cellarId })).toEqual([ownedSet.id, minifig.id]);
  expect(await getSetLocationId(context, wishlistSet)).toBe(cellarId);
});

test('children move to the parent and keep their items', async () => {
  const binId = await addLocation(context, 'Attic > Rack > Bin');
  const ownedSet = await addSet(context, '10281-1', { locationId: binId });

  await deleteRack();

  expect(await listLocationPaths(context)).toEqual(['Attic', 'Attic › Bin']);
  expect(await getSetLocationId(context, ownedSet)).toBe(binId);
});

test('a child can be the replacement', async () => {
  const binId = await addLocation(context, 'Attic > Rack > Bin');
  const ownedSet = await addSet(context, '10281-1', { locationId: rackId });

  await deleteRack(binId);

  expect(await getSetLocationId(context, ownedSet)).toBe(binId);
});

test('a child whose name is taken gets a number that no other location has', async () => {
  for (const path of ['Attic > bin', 'Attic > Rack > Bin', 'Attic > Rack > Bin (2)'])
    await addLocation(context, path);

  await deleteRack();

  expect(await listLocationPaths(context)).toEqual([
    'Attic',
    'Attic › bin',
    'Attic › Bin (2)',
    'Attic › Bin (3)',
  ]);
});

test('a child may keep the name of the deleted location', async () => {
  await addLocation(context, 'Attic > Rack > Rack');

  await deleteRack();

  expect(await listLocationPaths(context)).toEqual(['Attic', 'Attic › Rack']);
});

test('the default location of new items becomes the replacement', async () => {
  const cellarId = await addLocation(context, 'Cellar');
  await context.settings.updateSettings({ lastLocationId: rackId });

  await deleteRack(cellarId);

  expect(context.settings.getState().lastLocationId).toBe(cellarId);
});

test('an undo restores the IDs, the names and the items', async () => {
  for (const path of ['Attic > Bin', 'Attic > Rack > Bin', 'Attic > Rack > Rack'])
    await addLocation(context, path);
  const ownedSet = await addSet(context, '10281-1', { locationId: rackId });
  const expectedLocations = new Set(await listLocations(context.database));

  await undoLocationDeletion(context, await deleteRack());

  expect(new Set(await listLocations(context.database))).toEqual(expectedLocations);
  expect(await getSetLocationId(context, ownedSet)).toBe(rackId);
});

test.each(FAULT_MODES)('a deletion is complete or absent after any fault (%s)', async (mode) => {
  await injectEveryFault(mode, {
    async prepare(faultContext) {
      const id = await addLocation(faultContext, 'Rack');
      await addLocation(faultContext, 'Rack > Bin');
      return { id, ownedSet: await addSet(faultContext, '10281-1', { locationId: id }) };
    },
    perform: (faultContext, { id }) => deleteLocation(faultContext, { id, replacementId: null }),
    async verify(faultContext, { id, ownedSet }) {
      const state = [await listLocationPaths(faultContext), await getSetLocationId(faultContext, ownedSet)];
      expect([
        [['Rack', 'Rack › Bin'], id],
        [['Bin'], null],
      ]).toContainEqual(state);
    },
  });
});
