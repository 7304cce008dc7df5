import { selectCatalogSets } from '../../src/database/catalog/catalogSetRepository';
import { listCollections, saveCollections } from '../../src/database/collectionRepository';
import { saveOwnedMinifigs } from '../../src/database/ownedMinifigRepository';
import { insertRetireNotices, listWishlistRetireDates } from '../../src/database/retireNoticeRepository';
import { ACCENT_HEXES } from '../../src/domain/settings';
import { getTimestamp, type AppContext } from '../../src/services/AppContext';
import { buildCollection } from '../../src/services/collections/collectionService';
import { completeOnboarding } from '../../src/services/collections/completeOnboarding';
import { writeOwnedSets } from '../../src/services/items/ownedSetService';
import {
  buildDemoMinifigs,
  buildDemoSets,
  buildDemoWishlist,
  FEATURED_SET_NUMS,
  WISHLIST_SET_NUMS,
} from './demoItems';
import { createDemoLocations } from './demoLocations';
import { createRandomSource } from './randomSource';

const DEFAULT_SET_COUNT = 128;
const SETS_PER_MINIFIG = 6;

/** Fills an empty installation with a plausible collection from the attached catalog. The seed fixes the result. */
export async function loadDemoCollection(
  context: AppContext,
  setCount = DEFAULT_SET_COUNT,
  seed = 1,
): Promise<void> {
  await completeOnboarding(context);
  await context.settings.updateSettings({ lastBackupAt: getTimestamp(context) });
  const random = createRandomSource(seed);

  await context.database.runTransaction(async (transaction) => {
    await saveCollections(transaction, [
      buildCollection(context, 'Kid A', ACCENT_HEXES[4]),
      buildCollection(context, 'Kid B', ACCENT_HEXES[2]),
    ]);
    const collectionIds = (await listCollections(transaction)).map(({ id }) => id);
    const locationIds = await createDemoLocations(context, transaction, setCount, random);
    const demo = { context, random, collectionIds, locationIds };

    const catalogSets = await selectCatalogSets(transaction, 'WHERE s.numParts > 40 ORDER BY s.setNum', []);
    const selectSets = (setNums: readonly string[]) =>
      setNums.flatMap((setNum) => catalogSets.filter((catalogSet) => catalogSet.setNum === setNum));
    const reservedSetNums = [...FEATURED_SET_NUMS, ...WISHLIST_SET_NUMS];
    const otherSets = random.shuffle(catalogSets.filter(({ setNum }) => !reservedSetNums.includes(setNum)));
    await writeOwnedSets(transaction, [
      ...buildDemoSets(demo, selectSets(FEATURED_SET_NUMS), otherSets, setCount),
      ...buildDemoWishlist(demo, selectSets(WISHLIST_SET_NUMS)),
    ]);
    await saveOwnedMinifigs(
      transaction,
      await buildDemoMinifigs(demo, transaction, Math.floor(setCount / SETS_PER_MINIFIG)),
    );

    const retireDates = await listWishlistRetireDates(transaction);
    await insertRetireNotices(
      transaction,
      retireDates
        .filter(({ setNum }) => WISHLIST_SET_NUMS.slice(0, 2).includes(setNum))
        .map((entry) => ({
          ...entry,
          id: context.createId(),
          isSeen: false,
          createdAt: getTimestamp(context),
        })),
    );

    // One figure is missing from the Medieval Blacksmith, and from about one checklist in twenty.
    await transaction.execute(
      `UPDATE minifig_checks SET presentCount = requiredCount - 1 WHERE (ownedSetId, figNum) IN (
         SELECT o.id, max(figNum) FROM owned_sets o JOIN minifig_checks ON ownedSetId = o.id
         WHERE o.setNum = '21325-1' OR o.rowid % 20 = 0 GROUP BY o.id
       )`,
    );
  });
}
