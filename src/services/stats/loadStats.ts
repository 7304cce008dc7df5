import { countSetsByRootTheme, listItems } from '../../database/itemRepository';
import { countItemsByLocation } from '../../database/locationRepository';
import { countContainedMinifigs, countSetsByBuildState, getValueStats } from '../../database/statsRepository';
import { getItemValuation } from '../../database/valuationRepository';
import type { ItemFilter } from '../../domain/itemList';
import { accumulateValues, selectFullestLocation, type Stats } from '../../domain/stats';
import { getToday, type AppContext } from '../AppContext';

const TOP_THEME_COUNT = 5;

export function loadStats(
  context: AppContext,
  filter: Pick<ItemFilter, 'collectionId'>,
  currency: string,
): Promise<Stats> {
  const utcOffsetMinutes = -context.getCurrentTime().getTimezoneOffset();
  return context.database.runExclusive(async (executor) => {
    const { totals, monthlyValues, highlightReferences } = await getValueStats(
      executor,
      filter,
      currency,
      utcOffsetMinutes,
    );

    const highlights: Stats['highlights'] = [];
    for (const { kind, id, year } of highlightReferences) {
      const [item] = await listItems(executor, { ids: [id] }, 'name');
      const valuation = await getItemValuation(executor, id, currency);
      if (item && valuation) highlights.push({ kind, item, year, ...valuation });
    }

    return {
      totals,
      highlights,
      valueHistory: accumulateValues(monthlyValues, getToday(context).slice(0, 7)),
      containedMinifigCount: await countContainedMinifigs(executor, filter.collectionId),
      setCountByBuildState: await countSetsByBuildState(executor, filter),
      topThemes: (await countSetsByRootTheme(executor, filter)).slice(0, TOP_THEME_COUNT),
      fullestLocation: selectFullestLocation(await countItemsByLocation(executor, filter.collectionId)),
    };
  });
}
