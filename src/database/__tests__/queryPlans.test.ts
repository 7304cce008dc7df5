import { createTestContext } from '../../../test/createTestContext';
import type { SqlExecutor, SqlParameters } from '../../platform/sqlite';
import { getBuildQueueTotals } from '../buildQueueRepository';
import { countSetsByRootTheme, listItems } from '../itemRepository';
import { listThemeProgress } from '../themeProgressRepository';
import { getValueTotals } from '../valuationRepository';
import { listWishlistEntries } from '../wishlistRepository';

type Query = (executor: SqlExecutor) => Promise<unknown>;

/** Returns the steps of the plans of every statement that `query` runs. */
async function listPlanSteps(query: Query): Promise<string[]> {
  const { database } = await createTestContext();
  const steps: string[] = [];
  async function recordPlan(sql: string, parameters?: SqlParameters): Promise<void> {
    const rows = await database.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    steps.push(...rows.map(({ detail }) => detail));
  }
  await query({
    ...database,
    getAll: (sql, parameters) => recordPlan(sql, parameters).then(() => database.getAll(sql, parameters)),
    getFirst: (sql, parameters) => recordPlan(sql, parameters).then(() => database.getFirst(sql, parameters)),
  });
  return steps;
}

const filter = { collectionId: 'collection' };

test.each<[string, string, Query]>([
  [
    'the default page',
    'SCAN owned_sets USING INDEX owned_sets_by_date_added',
    (executor) => listItems(executor, filter, 'dateAdded'),
  ],
  [
    'the theme counts',
    'SCAN owned_sets USING COVERING INDEX owned_sets_by_theme',
    (executor) => countSetsByRootTheme(executor, filter),
  ],
  ['the theme progress', 'SCAN owned_sets USING COVERING INDEX owned_sets_by_theme', listThemeProgress],
  [
    'the build queue totals',
    'SCAN owned_sets USING COVERING INDEX owned_sets_by_collection',
    getBuildQueueTotals,
  ],
  [
    'the wishlist',
    'SCAN o USING INDEX wishes_by_name',
    (executor) => listWishlistEntries(executor, null, 'USD'),
  ],
  ['the value totals', 'SCAN owned_sets', (executor) => getValueTotals(executor, filter, 'USD')],
])('the plan of %s has the step "%s"', async (_description, expectedStep, query) => {
  expect(await listPlanSteps(query)).toContain(expectedStep);
});
