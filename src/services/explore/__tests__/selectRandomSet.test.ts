import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { addCollection, addMinifig, addSet } from '../../../../test/factories';
import { getBuildQueueTotals } from '../../../database/buildQueueRepository';
import { selectRandomSet } from '../selectRandomSet';

async function collectSelectedNames(context: TestContext, collectionId?: string) {
  const names = new Set<string | undefined>();
  for (let index = 0; index < 20; index += 1) names.add((await selectRandomSet(context, collectionId))?.name);
  return names;
}

it('returns null for an empty queue', async () => {
  expect(await selectRandomSet(await createTestContext())).toBeNull();
});

it('selects and counts only sealed and disassembled sets', async () => {
  const context = await createTestContext();
  await addSet(context, '10281-1', { buildState: 'sealed' });
  await addSet(context, '21318-1', { buildState: 'disassembled' });
  for (const buildState of ['built', 'storage', 'wanted'] as const)
    await addSet(context, '75192-1', { buildState });
  await addMinifig(context, 'Pirate');

  expect(await collectSelectedNames(context)).toEqual(new Set(['Bonsai Tree', 'Tree House']));
  expect(await getBuildQueueTotals(context.database)).toEqual({ setCount: 2, pieceCount: 878 + 3_036 });
});

it('selects from one collection only', async () => {
  const context = await createTestContext();
  const collectionId = await addCollection(context, 'Kid A');
  await addSet(context, '10281-1', { collectionId });
  await addSet(context, '21318-1');

  expect(await collectSelectedNames(context, collectionId)).toEqual(new Set(['Bonsai Tree']));
});

it('does not repeat the previous selection after a relaunch', async () => {
  const context = await createTestContext();
  await addSet(context, '10281-1');
  await addSet(context, '21318-1');
  const getRandomNumber = () => 0;
  const firstItem = await selectRandomSet({ ...context, getRandomNumber });

  const secondItem = await selectRandomSet({
    ...(await createTestContext(context.directory)),
    getRandomNumber,
  });

  expect(new Set([firstItem?.name, secondItem?.name])).toEqual(new Set(['Bonsai Tree', 'Tree House']));
});
