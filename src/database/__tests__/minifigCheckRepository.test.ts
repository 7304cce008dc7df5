import { createTestContext } from '../../../test/createTestContext';
import { addSet } from '../../../test/factories';
import { countMissingMinifigs } from '../../domain/minifigChecklist';
import {
  insertMinifigChecks,
  listChecklistEntries,
  listSetIdsByMinifig,
  updatePresentCount,
} from '../minifigCheckRepository';

/** 75192-1 requires this figure twice. */
const PORG_FIG_NUM = 'fig-900069';

describe('the minifigure checklist', () => {
  it.each([
    [-1, 2],
    [0, 2],
    [1, 1],
    [3, 0],
  ])('with a present count of %i out of 2, has %i missing', async (presentCount, missingCount) => {
    const context = await createTestContext();
    const { id } = await addSet(context, '75192-1');

    await updatePresentCount(context.database, { ownedSetId: id, figNum: PORG_FIG_NUM, presentCount });

    expect(countMissingMinifigs(await listChecklistEntries(context.database, id))).toBe(missingCount);
  });

  it('changes only the given copy', async () => {
    const context = await createTestContext();
    const firstCopy = await addSet(context, '75192-1');
    const secondCopy = await addSet(context, '75192-1');

    await updatePresentCount(context.database, {
      ownedSetId: firstCopy.id,
      figNum: PORG_FIG_NUM,
      presentCount: 0,
    });

    expect(countMissingMinifigs(await listChecklistEntries(context.database, secondCopy.id))).toBe(0);
  });

  it('names a figure that the catalog lacks by its number', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '10281-1');
    await insertMinifigChecks(context.database, [
      { ownedSetId: id, figNum: 'fig-removed', presentCount: 1, requiredCount: 1 },
    ]);

    expect(await listChecklistEntries(context.database, id)).toMatchObject([
      { name: 'fig-removed', imageUrl: null },
    ]);
  });

  it('lists the owned sets that contain a figure', async () => {
    const context = await createTestContext();
    const { id } = await addSet(context, '75192-1');
    await addSet(context, '75192-1', { buildState: 'wanted' });
    await addSet(context, '21325-1');

    expect(await listSetIdsByMinifig(context.database, PORG_FIG_NUM)).toEqual([id]);
  });
});
