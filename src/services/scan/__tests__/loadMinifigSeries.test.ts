import { createTestContext } from '../../../../test/createTestContext';
import { addMinifig, addSet } from '../../../../test/factories';
import { DETECTIVE_FIG_NUM } from '../../../../test/sampleCodes';
import { listSetMinifigs } from '../../../database/catalog/catalogMinifigRepository';
import { loadMinifigSeries } from '../loadMinifigSeries';

test('loose figures and figures in owned sets count once each, and wishes do not', async () => {
  const context = await createTestContext();
  await addMinifig(context, 'Detective', { figNum: DETECTIVE_FIG_NUM });
  await addMinifig(context, 'Detective', { figNum: DETECTIVE_FIG_NUM });
  await addSet(context, '71045-2');
  await addSet(context, '71045-3', { buildState: 'wanted' });

  const series = await loadMinifigSeries(context, DETECTIVE_FIG_NUM);

  expect(series?.minifigs).toHaveLength(12);
  expect(series?.ownedFigNums.sort()).toEqual([DETECTIVE_FIG_NUM, 'fig-900169']);
});

test('a figure that is missing from its set is not owned', async () => {
  const context = await createTestContext();
  await addSet(context, '71045-1');
  await context.database.run('UPDATE minifig_checks SET presentCount = 0');

  expect(await loadMinifigSeries(context, DETECTIVE_FIG_NUM)).toMatchObject({ ownedFigNums: [] });
});

test('a figure of an ordinary set has no series', async () => {
  const context = await createTestContext();
  const minifigs = await listSetMinifigs(context.database, '21325-1');

  const allSeries = await Promise.all(minifigs.map(({ figNum }) => loadMinifigSeries(context, figNum)));

  expect(allSeries).toEqual([null, null, null, null]);
});
