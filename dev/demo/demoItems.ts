import dayjs from 'dayjs';
import type { CatalogMinifig, CatalogSet } from '../../src/domain/catalog';
import { toCalendarDate } from '../../src/domain/dates';
import type { OwnedBuildState, OwnedMinifig, OwnedSet } from '../../src/domain/item';
import { buildOwnedMinifig, getCatalogSetIdentity } from '../../src/domain/ownedItemFactory';
import type { SqlExecutor } from '../../src/platform/sqlite';
import type { AppContext } from '../../src/services/AppContext';
import { prepareOwnedSet } from '../../src/services/items/ownedSetService';
import type { RandomSource } from './randomSource';

export const FEATURED_SET_NUMS = ['10281-1', '75192-1', '21325-1', '10497-1', '42115-1'];
export const WISHLIST_SET_NUMS = ['10297-1', '21318-1', '71043-1', '75301-1', '40460-1'];

const FEATURED_BUILD_STATES: readonly OwnedBuildState[] = [
  'built',
  'built',
  'built',
  'sealed',
  'disassembled',
];
const WEIGHTED_BUILD_STATES = [...FEATURED_BUILD_STATES, 'built', 'storage'] as const;
const HISTORY_DAYS = 6 * 365;

interface Demo {
  context: AppContext;
  random: RandomSource;
  collectionIds: readonly string[];
  locationIds: readonly (string | null)[];
}

function getPastTime({ context }: Demo, dayCount: number): Date {
  return dayjs(context.getCurrentTime()).subtract(dayCount, 'day').toDate();
}

/** Most items belong to the first collection, and a few have no location. */
function selectPlacement({ random, collectionIds, locationIds }: Demo) {
  return {
    collectionId: random.selectValue(random.getFraction() < 0.7 ? collectionIds.slice(0, 1) : collectionIds),
    locationId: random.getFraction() < 0.06 ? null : random.selectValue(locationIds),
  };
}

function buildDemoSet(
  demo: Demo,
  catalogSet: CatalogSet,
  ageDays: number,
  buildState: OwnedBuildState,
): OwnedSet {
  const { context, random } = demo;
  const addedTime = getPastTime(demo, ageDays);
  const retailCents = catalogSet.retailPriceCents.USD ?? catalogSet.numParts * 10;
  const scalePrice = (factor: number) => Math.round((retailCents * factor) / 100) * 100;
  return prepareOwnedSet(context, getCatalogSetIdentity(catalogSet), {
    ...selectPlacement(demo),
    buildState,
    builtAt: buildState === 'built' ? toCalendarDate(addedTime) : null,
    condition:
      buildState === 'sealed' ? 'new' : random.selectValue(['good', 'good', 'good', 'fair'] as const),
    hasBox: buildState === 'sealed' || random.getFraction() < 0.6,
    purchaseDate: toCalendarDate(addedTime),
    pricePaidCents: random.getFraction() < 0.9 ? scalePrice(0.6 + random.getFraction() * 0.4) : null,
    ownValueCents: random.getFraction() < 0.15 ? scalePrice(1.3) : null,
    currency: random.getFraction() < 0.1 ? 'EUR' : 'USD',
    notes: random.getFraction() < 0.1 ? 'Birthday present. The spare parts are in the small drawer.' : '',
    createdAt: addedTime.toISOString(),
  });
}

/** The featured sets are the newest ones of the first collection. `otherSets` repeat when they run out. */
export function buildDemoSets(
  demo: Demo,
  featuredSets: readonly CatalogSet[],
  otherSets: readonly CatalogSet[],
  setCount: number,
): OwnedSet[] {
  const { random, collectionIds, locationIds } = demo;
  const ownedSets = featuredSets.slice(0, setCount).map((catalogSet, index) => ({
    ...buildDemoSet(demo, catalogSet, index + 1, FEATURED_BUILD_STATES[index] ?? 'built'),
    collectionId: random.selectValue(collectionIds.slice(0, 1)),
    locationId: locationIds[index] ?? null,
    currency: 'USD',
  }));
  while (ownedSets.length < setCount) {
    const catalogSet = otherSets[ownedSets.length] ?? random.selectValue(otherSets);
    const ageDays = featuredSets.length + 1 + random.getInteger(HISTORY_DAYS);
    ownedSets.push(buildDemoSet(demo, catalogSet, ageDays, random.selectValue(WEIGHTED_BUILD_STATES)));
  }
  return ownedSets;
}

export function buildDemoWishlist(demo: Demo, catalogSets: readonly CatalogSet[]): OwnedSet[] {
  return catalogSets.map((catalogSet, index) =>
    prepareOwnedSet(demo.context, getCatalogSetIdentity(catalogSet), {
      collectionId: selectPlacement(demo).collectionId,
      buildState: 'wanted',
      createdAt: getPastTime(demo, index * 9).toISOString(),
    }),
  );
}

export async function buildDemoMinifigs(
  demo: Demo,
  executor: SqlExecutor,
  count: number,
): Promise<OwnedMinifig[]> {
  const { context, random } = demo;
  const catalogMinifigs = await executor.getAll<CatalogMinifig>(
    'SELECT figNum, name, imageUrl FROM catalog.minifigs ORDER BY figNum',
  );
  return random
    .shuffle(catalogMinifigs)
    .slice(0, count)
    .map((catalogMinifig) =>
      buildOwnedMinifig({
        ...catalogMinifig,
        ...selectPlacement(demo),
        id: context.createId(),
        pricePaidCents: 499,
        ownValueCents: random.getFraction() < 0.5 ? 100 * (4 + random.getInteger(12)) : null,
        currency: 'USD',
        createdAt: getPastTime(demo, 10 + random.getInteger(HISTORY_DAYS)).toISOString(),
      }),
    );
}
